import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Note } from '../model/note';
import { listOf, selectNotes } from '../store/read-notes';
import { completions, tags } from '../store/schema';
import type { Db, Store } from '../store/store';
import { toRecord, type Completions } from './note-record';
import type { NoteRecord, TagRecord } from './records';

/** Notes read in one turn at the store, so that a save never waits long for an export. */
const PAGE = 200;

/** Each page brings its own tags, so a backup is whole even if the notes change meanwhile. */
export interface ContentsPage {
  readonly notes: readonly { readonly note: Note; readonly record: NoteRecord }[];
  /** Those that no earlier page had. */
  readonly tags: readonly TagRecord[];
}

async function numberFrom(db: Db, query: SQL): Promise<number> {
  return (await db.values<[number]>(query))[0]?.[0] ?? 0;
}

export const countNotes = (db: Db): Promise<number> =>
  numberFrom(db, sql`SELECT total(count) FROM note_counts WHERE shelf <> 'deleted'`);

export const countPhotos = (db: Db): Promise<number> =>
  numberFrom(
    db,
    sql`SELECT count(*) FROM photos JOIN notes ON notes.id = noteId WHERE deletedAt IS NULL`,
  );

/** It moves with every write to a note. */
export const changeCount = (db: Db): Promise<number> =>
  numberFrom(db, sql`SELECT value FROM change_counter`);

async function completionsOf(db: Db, notes: readonly Note[]): Promise<Map<string, Completions>> {
  const byNote = new Map<string, Completions>();
  const rows = await db
    .select()
    .from(completions)
    .where(inArray(completions.noteId, listOf(notes.map(({ id }) => id))))
    .orderBy(completions.noteId, completions.occurrence);
  for (const { noteId, ...tick } of rows) {
    const ticks = byNote.get(noteId) ?? [];
    ticks.push(tick);
    byNote.set(noteId, ticks);
  }
  return byNote;
}

/** Every note that is not deleted, in the order in which they came to this device. */
export async function* readContents(store: Store): AsyncGenerator<ContentsPage> {
  const seenTags = new Set<string>();
  let after = 0;

  async function readPage(db: Db): Promise<ContentsPage | null> {
    const [[last] = [null]] = await db.values<[number | null]>(sql`SELECT max(seq)
      FROM (SELECT seq FROM notes WHERE seq > ${after} ORDER BY seq LIMIT ${PAGE})`);
    if (last === null) return null;
    const notes = await selectNotes(
      db,
      sql`WHERE seq > ${after} AND seq <= ${last} AND deletedAt IS NULL ORDER BY seq`,
    );
    after = last;
    const ticks = await completionsOf(db, notes);
    const tagIds = notes.flatMap((note) => note.tags.map(({ id }) => id));
    const unseen = tagIds.filter((id) => !seenTags.has(id));
    unseen.forEach((id) => seenTags.add(id));
    return {
      notes: notes.map((note) => ({ note, record: toRecord(note, ticks.get(note.id)) })),
      tags: await db
        .select({
          id: tags.id,
          name: tags.name,
          createdAt: tags.createdAt,
          updatedAt: tags.updatedAt,
        })
        .from(tags)
        .where(inArray(tags.id, listOf(unseen))),
    };
  }

  for (let page = await store.read(readPage); page; page = await store.read(readPage)) yield page;
}
