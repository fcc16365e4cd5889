import * as z from 'zod/mini';
import { CATEGORIES } from '../model/category';
import { FREQUENCIES } from '../model/due';
import { PRIORITIES } from '../model/note';
import { isBlank } from '../model/note-text';
import type { RemoteRecord } from './remote';

// What a record's body holds. A change that an older app could not read needs a new format.

export const FORMAT = 1;

const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const day = z.iso.date();
const instant = z.iso.datetime({ precision: 3 });
const category = z.enum(CATEGORIES);
const size = z.int().check(z.gte(1));
const tagName = z.string().check(z.refine((name) => !isBlank(name)));

const dueTime = z.nullable(z.iso.time({ precision: -1 }));
const repeat = z.nullable(
  z.object({
    freq: z.enum(FREQUENCIES),
    weekdays: z.readonly(z.array(z.int().check(z.gte(0), z.lte(6)))),
    interval: z.int().check(z.gte(1), z.lte(10_000)),
    anchor: day,
    until: z.optional(day),
  }),
);

const photo = z.object({
  id,
  width: size,
  height: size,
  createdAt: instant,
  /** The name of its file in the cloud. */
  file: z.string().check(z.regex(/^[a-z0-9][\w-]{0,63}$/i)),
});

const note = z.object({
  text: z.string(),
  createdAt: instant,
  createdOn: day,
  updatedAt: instant,
  archivedAt: z.nullable(instant),
  pinned: z.boolean(),
  category: z.nullable(category),
  categorySource: z.enum(['model', 'user', 'none']),
  confidence: z.nullable(z.number().check(z.gte(0), z.lte(1))),
  guesses: z.nullable(z.readonly(z.array(category))),
  priority: z.nullable(z.enum(PRIORITIES)),
  done: z.boolean(),
  doneAt: z.nullable(instant),
  dueDate: z.nullable(day),
  dueTime,
  repeat,
  dueSource: z.enum(['none', 'text', 'user']),
  dueReading: z.nullable(
    z.object({
      dueDate: day,
      dueTime,
      repeat,
      phrase: z.string(),
      writtenAt: z.iso.datetime({ local: true }),
    }),
  ),
  postponedFrom: z.nullable(day),
  snoozedUntil: z.nullable(instant),
  url: z.nullable(z.string().check(z.regex(/^https?:\/\//i))),
  linkTitle: z.nullable(z.string()),
  linkTitleEdited: z.boolean(),
  linkThumbUrl: z.nullable(z.string()),
  /** A visit that is under way or has failed is one device's business. */
  linkState: z.enum(['none', 'ok']),
  tags: z.array(tagName),
  ticks: z.array(z.object({ occurrence: day, doneAt: instant })),
  photos: z.array(photo),
});

const noteRecord = z
  .object({
    format: z.literal(FORMAT),
    /** For each device, the stamp of its last push that this version descends from. */
    seen: z.record(id, z.int()),
    deletedAt: z.nullable(instant),
    /** `updatedAt` as of the last edit of this very note, which renaming a tag is not. */
    editedAt: instant,
    /** The stamp of the push that last changed the text. */
    textStamp: z.int(),
    /** Null once the note has been erased. */
    note: z.nullable(note),
  })
  .check(z.refine((record) => record.note !== null || record.deletedAt !== null));

/** Notes name their tags, so a tag's own record only settles its spelling. Null once it is gone. */
const tagRecord = z.object({
  format: z.literal(FORMAT),
  name: z.nullable(tagName),
  updatedAt: instant,
});

export type SyncedPhoto = z.infer<typeof photo>;
export type SyncedNote = z.infer<typeof note>;
export type NoteRecord = z.infer<typeof noteRecord>;
export type TagRecord = z.infer<typeof tagRecord>;
export type Seen = NoteRecord['seen'];

/** A record as it was last synced. Erasing a note takes `note` out of it. */
export type NoteBase = Omit<NoteRecord, 'note'> & { readonly note?: SyncedNote | null };

export type Pulled<Body> = RemoteRecord & { readonly record: Body };

const pulled = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('note'), id, record: noteRecord }),
  z.object({ kind: z.literal('tag'), id, record: tagRecord }),
]);
const newer = z.object({ format: z.number().check(z.gt(FORMAT)) });

export function parsePulled({
  kind,
  id,
  body,
}: RemoteRecord): z.infer<typeof pulled> | 'newer' | 'damaged' {
  let record: unknown;
  try {
    record = JSON.parse(body);
  } catch {
    return 'damaged';
  }
  const { data } = pulled.safeParse({ kind, id, record });
  return data ?? (newer.safeParse(record).success ? 'newer' : 'damaged');
}
