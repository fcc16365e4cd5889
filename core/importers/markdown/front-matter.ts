import { FAILSAFE_SCHEMA, YAMLException } from 'js-yaml';
import { loadYaml } from '../../backup/markdown/load-yaml';

/** Longer than this, what stands between two rules is text. */
const MAX_LENGTH = 64 * 1024;
const OPENING = /^---+[ \t]*\n/;
const CLOSING = /^(?:---+|\.\.\.)[ \t]*$/m;

export interface FrontMatter {
  /** By key in lower case. Every scalar is a string, so a title of `007` stays as it is. */
  readonly fields: Map<string, unknown>;
  readonly body: string;
  readonly problem?: string;
}

function parseYaml(yaml: string): unknown {
  try {
    // With `json`, a key that occurs twice takes its last value.
    return loadYaml(yaml, { schema: FAILSAFE_SCHEMA, json: true });
  } catch (error) {
    if (error instanceof YAMLException) return error;
    throw error;
  }
}

const alignLists = (yaml: string): string => yaml.replace(/^[ \t]*- /gm, '  - ');

/** Mends what people and lax exporters write: ragged lists, and colons in a title. */
function mend(yaml: string): string {
  return alignLists(yaml).replace(
    /^(title: +)([^\s"'|>].*)$/gim,
    (_, key: string, title: string) => key + JSON.stringify(title),
  );
}

/** YAML would take `#work` for a comment, and an item indented further for more of the last. */
function withPlainTags(yaml: string): string {
  return yaml.replace(/^(?:tags?|keywords):.*(?:\n[ \t]*- .*)*/gim, (tags) =>
    alignLists(tags).replace(/([ [,])#(?=\S)/g, '$1'),
  );
}

export const hasFrontMatter = (text: string): boolean => /^---\r?\n[\w?"' -]+:/.test(text);

/** Only the first fenced block counts. One that is not a YAML mapping stays in the body. */
export function splitFrontMatter(text: string): FrontMatter {
  const none = { fields: new Map<string, unknown>(), body: text };
  const start = OPENING.exec(text)?.[0].length;
  const closing = start && CLOSING.exec(text.slice(start, start + MAX_LENGTH));
  const unread = { ...none, problem: 'Front matter that could not be read is kept as text' };
  if (!closing) return hasFrontMatter(text) ? unread : none;

  const written = text.slice(start, start + closing.index);
  const body = text.slice(start + closing.index + closing[0].length);
  if (written.trim() === '') return { ...none, body };
  const yaml = withPlainTags(written);
  const first = parseYaml(yaml);
  const value = first instanceof YAMLException ? parseYaml(mend(yaml)) : first;
  if (value instanceof YAMLException) return unread;
  if (!value || typeof value !== 'object' || Array.isArray(value)) return none;
  const entries = Object.entries(value).map(([key, field]) => [key.toLowerCase(), field] as const);
  return { fields: new Map(entries), body };
}

/** The strings in a field, however it nests them. */
export function stringsIn(field: unknown): string[] {
  if (typeof field === 'string') return field.trim() ? [field.trim()] : [];
  return field && typeof field === 'object' ? Object.values(field).flatMap(stringsIn) : [];
}
