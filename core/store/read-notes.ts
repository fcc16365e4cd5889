import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { Note } from '../model/note';
import { notes } from './schema';
import type { Db } from './store';

const FIELDS: readonly (readonly [string, Column])[] = Object.entries(
  getTableColumns(notes),
).filter(([name]) => !['seq', 'change', 'confidence'].includes(name));

/** Most notes have no tags or photos, and asking is cheaper than sorting nothing. */
function ownList(table: string, fields: string, order: string, joined = ''): string {
  return `json(iif(EXISTS (SELECT 1 FROM ${table} WHERE noteId = notes.id),
    (SELECT json_group_array(json_object(${fields}) ORDER BY ${order})
      FROM ${table} ${joined} WHERE noteId = notes.id), '[]'))`;
}

const TAGS = ownList(
  'note_tags',
  `'id', id, 'name', name`,
  'note_tags.rowid',
  'JOIN tags ON tags.id = tagId',
);
const PHOTOS = ownList(
  'photos',
  `'id', id, 'localPath', localPath, 'width', width, 'height', height, 'createdAt', createdAt`,
  'createdAt, rowid',
);

/** SQLite parses a JSON column, so that a garbled one is its error, and known as damage. */
function asElement([name, { dataType }]: readonly [string, Column]): string {
  return dataType === 'json' ? `json(notes.${name})` : `notes.${name}`;
}

// Spelled out once, with a row as one JSON array: the query builder, and a driver's call for each
// of 35 columns, cost several times the query itself. JSON would round `confidence`.
const SELECT_NOTES = sql.raw(
  `SELECT json_array(${TAGS}, ${PHOTOS}, ${FIELDS.map(asElement).join(', ')}),
    notes.confidence FROM notes`,
);

// An object that gains so many keys one by one becomes a slow dictionary.
const BLANK = Object.fromEntries(
  [...FIELDS.map(([name]) => name), 'confidence', 'tags', 'photos'].map((name) => [name, null]),
);

function toNote([json, confidence]: readonly unknown[]): Note {
  const values = JSON.parse(json as string) as readonly unknown[];
  const note: Record<string, unknown> = { ...BLANK };
  note.confidence = confidence;
  note.tags = values[0];
  note.photos = values[1];
  let at = 2;
  for (const [name, column] of FIELDS) {
    const value = values[at++];
    if (value === null) continue;
    note[name] = column.dataType === 'json' ? value : column.mapFromDriverValue(value);
  }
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
