import { isBlank } from '../../model/note-text';

/** Simplenote turns a line that already ends in CR LF into CR CR LF. */
export function withLineFeeds(text: string): string {
  return text.replace(/\r\r\n|\r\n?/g, '\n');
}

/** Keeps the indent of the first line, which is code in Markdown. */
function withoutBlankEnds(text: string): string {
  const indented = text.length - text.trimStart().length;
  return text.slice(text.lastIndexOf('\n', indented) + 1).trimEnd();
}

/** The parts that say something, with a blank line between them. */
export function paragraphs(parts: readonly (string | false | null | undefined)[]): string {
  return parts
    .flatMap((part) => (part && !isBlank(part) ? [withoutBlankEnds(withLineFeeds(part))] : []))
    .join('\n\n');
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Far more than a tag holds. */
const LONGEST_LABEL = 200;

/** A folder's or a section's name, which is repeated on every note in it. */
export function asLabel(name: string): string {
  return name.slice(0, LONGEST_LABEL);
}

export function checkbox(isChecked: boolean): string {
  return isChecked ? '- [x] ' : '- [ ] ';
}
