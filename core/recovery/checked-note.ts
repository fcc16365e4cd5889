import { getTableColumns } from 'drizzle-orm';
import * as z from 'zod/mini';
import { fromRecord, toRecord } from '../backup/note-record';
import { noteRecord } from '../backup/records';
import { isMediaName } from '../media';
import type { Note, NoteFields } from '../model/note';
import { notes } from '../store/schema';
import type { SqlValue } from '../store/sql';
import type { Clock } from '../time/clock';

const COLUMNS = Object.entries(getTableColumns(notes)).filter(([name]) => name !== 'shelf');

/** What `checkedNote` takes a row to hold. */
export const NOTE_COLUMNS = COLUMNS.map(([name]) => name);

export const mediaName = z.string().check(z.refine(isMediaName));

const storedNote = z.extend(noteRecord, {
  deletedAt: z.nullish(z.iso.datetime()),
  editedFrom: z.nullish(z.string()),
  linkThumbPath: z.nullish(mediaName),
});

/** No schema takes this for a value. */
const GARBLED = Symbol('garbled');

function toValues(row: readonly SqlValue[]): Note {
  const fields = COLUMNS.map(([name, column], at) => {
    try {
      return [name, row[at] === null ? null : column.mapFromDriverValue(row[at])];
    } catch {
      return [name, GARBLED];
    }
  });
  return { ...Object.fromEntries(fields), tags: [], photos: [] } as Note;
}

export interface CheckedNote {
  readonly fields: NoteFields;
  /** No field was left out. */
  readonly isWhole: boolean;
}

/**
 * SQLite does not notice garbled values, so a note is checked like one from a file. A field that
 * makes no sense is left out. Null if that is its id, its text or one of its two times.
 */
export function checkedNote(row: readonly SqlValue[], clock: Clock): CheckedNote | null {
  const note = toValues(row);
  const read = { ...note, ...toRecord(note, undefined) };
  const first = storedNote.safeParse(read);
  const garbled = first.error?.issues.map(({ path }) => [path[0], undefined] as const) ?? [];
  const record =
    first.data ?? storedNote.safeParse({ ...read, ...Object.fromEntries(garbled) }).data;
  if (!record) return null;
  const { deletedAt = null, editedFrom = null, linkThumbPath = null } = record;
  const fields = { ...fromRecord(record, clock), deletedAt, editedFrom, linkThumbPath };
  return { fields, isWhole: first.success };
}
