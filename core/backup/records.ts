import * as z from 'zod/mini';
import { FREQUENCIES } from '../model/due';
import {
  category,
  categorySource,
  confidence,
  day,
  dueDay,
  dueSource,
  guesses,
  id,
  interval,
  localTime,
  webAddress,
  weekday,
} from '../model/field-schemas';
import { PRIORITIES } from '../model/note';
import { UserError } from '../model/user-error';
import { notABackup } from './not-a-backup';

// What a backup holds, in either format. docs/backup.md describes it for people.

export const BACKUP_VERSION = 1;

/** ISO 8601 with a zone, also as databases and scripts spell it: `2027-01-06 10:00:00+0100`. */
const CLOCK = '(?:[01]\\d|2[0-3]):?[0-5]\\d';
const INSTANT = new RegExp(
  `${z.regexes.date.source.slice(0, -1)}[T ](?=..:)${CLOCK}(?::[0-5]\\d(?:\\.\\d+)?)?(?:Z|[+-]${CLOCK})$`,
);

const instant = z.string().check(z.regex(INSTANT));
const timeOfDay = z.iso.time();
const pixels = z.int().check(z.gte(1), z.lte(1e6));

const repeat = z.object({
  freq: z.enum(FREQUENCIES),
  weekdays: z.nullish(z.readonly(z.array(weekday))),
  interval: z.nullish(interval),
  anchor: z.nullish(dueDay),
  until: z.nullish(dueDay),
});

export const dueRecord = z.object({
  dueDate: dueDay,
  dueTime: z.nullish(timeOfDay),
  repeat: z.nullish(repeat),
});

/** Only the first four fields are required. Unknown fields are ignored. */
export const noteRecord = z.object({
  id,
  text: z.string(),
  createdAt: instant,
  updatedAt: instant,
  createdOn: z.nullish(day),
  deletedAt: z.nullish(instant),
  archivedAt: z.nullish(instant),
  pinned: z.nullish(z.boolean()),
  category: z.nullish(category),
  categorySource: z.nullish(categorySource),
  classifyState: z.nullish(z.enum(['pending', 'done', 'unavailable', 'failed'])),
  confidence: z.nullish(confidence),
  guesses: z.nullish(guesses),
  priority: z.nullish(z.enum(PRIORITIES)),
  done: z.nullish(z.boolean()),
  doneAt: z.nullish(instant),
  dueDate: z.nullish(dueDay),
  dueTime: z.nullish(timeOfDay),
  repeat: z.nullish(repeat),
  dueSource: z.nullish(dueSource),
  dueReading: z.nullish(z.extend(dueRecord, { phrase: z.string(), writtenAt: localTime })),
  dueUnreadAt: z.nullish(localTime),
  postponedFrom: z.nullish(dueDay),
  snoozedUntil: z.nullish(instant),
  url: z.nullish(webAddress),
  linkTitle: z.nullish(z.string()),
  linkTitleEdited: z.nullish(z.boolean()),
  linkThumbUrl: z.nullish(z.string()),
  linkState: z.nullish(z.enum(['none', 'fetching', 'ok', 'failed'])),
  completions: z.nullish(z.array(z.object({ occurrence: day, doneAt: instant }))),
  tagIds: z.nullish(z.array(id)),
  /** By name, in place of `tagIds`. */
  tags: z.nullish(z.array(z.string())),
  photoIds: z.nullish(z.array(id)),
});

export const tagRecord = z.object({
  id,
  name: z.string(),
  createdAt: z.nullish(instant),
  updatedAt: z.nullish(instant),
});

export const photoRecord = z.object({
  id,
  width: pixels,
  height: pixels,
  createdAt: instant,
});

export type NoteRecord = z.infer<typeof noteRecord>;
export type TagRecord = z.infer<typeof tagRecord>;
export type PhotoRecord = z.infer<typeof photoRecord>;
export type DueRecord = z.infer<typeof dueRecord>;

/** `where` names the record in the message: "note 3". */
export function parseRecord<Shape>(
  schema: z.ZodMiniType<Shape>,
  value: unknown,
  where: string,
): Shape {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw notABackup(field ? `${where} has no valid “${field}”` : `${where} is not a record`);
}

export function checkVersion(version: unknown): void {
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw notABackup('it has no valid “version”');
  }
  if (version > BACKUP_VERSION) {
    throw new UserError(
      'database-too-new',
      'Update the app to import this backup. It was made by a newer version of Notesort.',
    );
  }
}
