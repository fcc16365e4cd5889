import { splitOffHashtags } from '../tags/closing-hashtags';
import { EMPTY_ITEM, itemsOf } from './checklist-lines';

/** What is offered as a list without being asked: several entries, each a few words. */
const LIKE_A_LIST = { entries: 3, words: 4, characters: 2000 };

const BULLET = /^(?:[-*+•–]|\d{1,3}[.)])\s+/;
const HEADING = /^([^,;:]{1,60}:)\s+(.*)$/;
/** A comma inside a number or an address has no space after it. */
const SEPARATOR = /[,;](?:\s|$)|[，、；]/;
const BARE_COMMAS = /^[\p{L}\p{M} ]+(?:,[\p{L}\p{M} ]+)+$/u;

interface List {
  readonly heading: readonly string[];
  readonly entries: readonly string[];
  readonly hashtags: readonly string[];
}

/** Splits at commas that are outside brackets, and at the "and" before the last entry. */
function splitLine(line: string): string[] {
  const entries: string[] = [];
  let isInBrackets = false;
  for (const part of line.split(BARE_COMMAS.test(line) ? ',' : SEPARATOR)) {
    if (isInBrackets) entries[entries.length - 1] += `, ${part}`;
    else if (part.trim() !== '') entries.push(part.trim());
    if (/[()]/.test(part)) isInBrackets = part.lastIndexOf('(') > part.lastIndexOf(')');
  }
  if (entries.length < 2) return [line];
  const last = (entries.pop() ?? '').replace(/([^.])\.$/, '$1');
  if (/^(?:and|&) /i.test(last)) return [...entries, last.replace(/^\S+ +/, '')];
  const pair = /^([^(]+?) (?:and|&) (.+)$/i.exec(last);
  return [...entries, ...(pair ? pair.slice(1) : [last])];
}

function readList(text: string): List {
  // Hashtags at the end are about the whole note, so they stay out of the last entry.
  const [body, hashtags] = splitOffHashtags(text);
  const lines = body.split('\n').flatMap((line) => line.trim() || []);
  const [first = '', ...rest] = lines;
  if (rest.length === 0) {
    const [, heading, after = ''] = HEADING.exec(first) ?? [];
    const headed = splitLine(after);
    if (heading && headed.length > 1) return { heading: [heading], entries: headed, hashtags };
    return { heading: [], entries: splitLine(first.replace(BULLET, '')), hashtags };
  }
  const titled = !BULLET.test(first) && (first.endsWith(':') || BULLET.test(rest[0] ?? ''));
  const entries = (titled ? rest : lines).map((line) => line.replace(BULLET, ''));
  return { heading: titled ? [first] : [], entries, hashtags };
}

/** The text as a Markdown checklist: an item for each line, or for each entry of a single line. */
export function asChecklist(text: string): string {
  if (itemsOf(text).length > 0) return text;
  const { heading, entries, hashtags } = readList(text);
  const tags = hashtags.length > 0 ? ['', hashtags.join(' ')] : [];
  return [...heading, ...entries.map((entry) => EMPTY_ITEM + entry), ...tags].join('\n');
}

/** Whether the text reads like "milk, eggs, bread", and is not a checklist yet. */
export function looksLikeList(text: string): boolean {
  if (text.length > LIKE_A_LIST.characters || itemsOf(text).length > 0) return false;
  const { entries } = readList(text);
  return (
    entries.length >= LIKE_A_LIST.entries &&
    entries.every((entry) => entry.split(/\s+/).length <= LIKE_A_LIST.words)
  );
}
