/** At four bytes each, this many characters fit the 255 bytes that file systems allow. */
const MAX_TITLE_LENGTH = 50;

/** What Windows, macOS or Obsidian's links do not allow, and what cannot be seen. */
const UNSAFE = /[\s\p{Cc}\p{Cf}\p{Cs}\p{Cn}\\/:*?"<>|#^[\]]+/gu;
const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|conin\$|conout\$|com[\d¹²³]|lpt[\d¹²³]) *(?:\.|$)/i;

function titleOf(text: string): string {
  const firstLine = /\S.{0,300}/.exec(text)?.[0] ?? '';
  const words = firstLine
    .normalize('NFC')
    .replace(/https?:\/\//gi, '')
    .replace(UNSAFE, ' ');
  // A character is one or two units, so this is enough to see whether there are too many.
  const characters = [...words.replace(/^[ .-]+/, '').slice(0, 2 * MAX_TITLE_LENGTH + 1)];
  const short = characters.slice(0, MAX_TITLE_LENGTH).join('');
  const whole = characters.length > MAX_TITLE_LENGTH ? short.replace(/ \S{0,15}$/, '') : short;
  const title = whole.replace(/[ .]+$/, '') || 'Note';
  return WINDOWS_DEVICE.test(title) ? `Note ${title}` : title;
}

/** Names files after their first words, distinct even where case and accents' form are ignored. */
export function fileNamer(): (text: string) => string {
  const nextNumber = new Map<string, number>();
  const keyOf = (name: string): string => name.toUpperCase().toLowerCase();
  return (text) => {
    const title = titleOf(text);
    const key = keyOf(title);
    let [name, number] = [title, nextNumber.get(key) ?? 2];
    while (nextNumber.has(keyOf(name))) name = `${title} ${number++}`;
    nextNumber.set(keyOf(name), 2).set(key, number);
    return `${name}.md`;
  };
}
