import type { ForeignNote } from '../../backup/foreign-note';
import type { ImportMoment } from '../../backup/import-source';
import type { Due } from '../../model/due';
import { PRIORITIES } from '../../model/note';
import type { Instant } from '../../model/time';
import { oneLine } from '../reading/compose-text';
import { toDue } from '../reading/moments';
import { readTimestamp, readWrittenDate } from '../reading/written-date';
import { stringsIn } from './front-matter';

// The names that Joplin, Obsidian, Notesnook, Pandoc, Jekyll and Hugo use.
const CREATED = ['created', 'created_at', 'createdat', 'date created', 'creation date', 'date'];
const UPDATED = ['updated', 'updated_at', 'updatedat', 'modified', 'date modified', 'lastmod'];
const TAGS = ['tags', 'tag', 'keywords', 'categories'];
const LOCATION = ['latitude', 'longitude', 'altitude'];
/** These mean something only to the app that wrote them. */
const INTERNAL = ['id', 'layout', 'cssclass', 'cssclasses'];

export interface Fields {
  readonly title: string;
  readonly source: string | undefined;
  /** A `key: value` line for each field that has no other place. */
  readonly others: readonly string[];
  readonly problems: readonly (string | false | undefined)[];
  readonly note: Omit<ForeignNote, 'kind' | 'key' | 'text'>;
}

function readFlag(value: string): boolean | undefined {
  if (/^(?:true|yes|1)$/i.test(value)) return true;
  return /^(?:false|no|0)$/i.test(value) ? false : undefined;
}

/** In a list an item may hold spaces. In one string, commas part the tags, or else spaces do. */
function tagsIn(field: unknown): string[] {
  const tags =
    typeof field === 'string' ? field.split(field.includes(',') ? ',' : /\s+/) : stringsIn(field);
  return tags.map((tag) => tag.trim().replace(/^#/, '')).filter(Boolean);
}

/** What a note's front matter says. */
export function readFields(fields: ReadonlyMap<string, unknown>, moment: ImportMoment): Fields {
  const rest = new Map(fields);
  const problems: (string | false | undefined)[] = [];

  /** The first of these fields that `read` understands, which is then no longer left over. */
  function take<Value>(
    keys: readonly string[],
    read: (value: string) => Value | undefined,
  ): Value | undefined {
    for (const key of keys) {
      const written = stringsIn(rest.get(key)).join(' ');
      const value = written ? read(written) : undefined;
      if (value === undefined) continue;
      rest.delete(key);
      return value;
    }
    return undefined;
  }

  function readMoment(value: string): Instant | undefined {
    const { at, problem } = readTimestamp(value, moment);
    problems.push(problem);
    return at;
  }

  function readDue(value: string): Due | undefined {
    const { written, problem } = readWrittenDate(value);
    problems.push(problem);
    const due = written && toDue(written, moment);
    // Joplin has no due day without a time, and writes midnight.
    return due?.dueTime === '00:00' ? { ...due, dueTime: null } : due;
  }

  const title = take(['title'], oneLine) ?? '';
  const source = take(['source', 'url'], (value) => (/^https?:/i.test(value) ? value : undefined));
  const done = take(['completed?', 'completed', 'done'], readFlag);
  const note = {
    createdAt: take(CREATED, readMoment),
    updatedAt: take(UPDATED, readMoment),
    due: take(['due', 'due_date', 'deadline'], readDue),
    isTask: done !== undefined,
    done,
    pinned: take(['pinned'], readFlag),
    archived: take(['archived'], readFlag),
    priority: take(['priority'], (value) =>
      PRIORITIES.find((name) => name === value.toLowerCase()),
    ),
    tags: TAGS.flatMap((key) => tagsIn(rest.get(key))),
  };
  problems.push(LOCATION.some((key) => rest.has(key)) && 'A note’s location is not kept');
  for (const key of [...TAGS, ...LOCATION, ...INTERNAL]) rest.delete(key);
  const others = [...rest].flatMap(([key, field]) => {
    const values = stringsIn(field);
    return values.length > 0 ? [`${key}: ${values.join(', ')}`] : [];
  });
  return { title, source, others, problems, note };
}
