import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { Note } from '../model/note';
import { notes } from './schema';
import type { Db } from './store';

const FIELDS: readonly (readonly [string, Column])[] = Object.entries(
  getTableColumns(notes),
).filter(([name]) => name !== 'seq' && name !== 'change');

const TAGS = `SELECT json_group_array(json_object('id', id, 'name', name) ORDER BY note_tags.rowid)
  FROM note_tags JOIN tags ON tags.id = tagId WHERE noteId = notes.id`;
const PHOTOS = `SELECT json_group_array(json_object('id', id, 'localPath', localPath,
  'width', width, 'height', height, 'createdAt', createdAt) ORDER BY createdAt, rowid)
  FROM photos WHERE noteId = notes.id`;

// Spelled out once: building and mapping 35 columns through the query builder on every call
// costs several times the query itself.
const SELECT_NOTES = sql.raw(
  `SELECT ${FIELDS.map(([name]) => `notes.${name}`).join(', ')}, (${TAGS}), (${PHOTOS}) FROM notes`,
);

function toNote(row: readonly unknown[]): Note {
  const note: Record<string, unknown> = {};
  let at = 0;
  for (const [name, column] of FIELDS) {
    const value = row[at++];
    note[name] = value === null ? null : column.mapFromDriverValue(value);
  }
  note.tags = JSON.parse(row[at++] as string);
  note.photos = JSON.parse(row[at] as string);
  return note as unknown as Note;
}

/** Whole notes, with tags and photos. `clauses` is whatever follows `FROM notes`. */
export async function selectNotes(db: Db, clauses: SQL): Promise<Note[]> {
  return (await db.values(sql`${SELECT_NOTES} ${clauses}`)).map(toNote);
}

/** A list for `IN`, bound as one parameter, so that its length never changes the statement. */
export function listOf(values: readonly (string | number)[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** The notes with these ids, in the order given. Unknown ids are left out. */
export async function notesById(db: Db, ids: readonly string[]): Promise<Note[]> {
  const found = await selectNotes(db, sql`WHERE id IN ${listOf(ids)}`);
  const byId = new Map(found.map((note) => [note.id, note]));
  return [...new Set(ids)].flatMap((id) => byId.get(id) ?? []);
}
