import { sql, type SQL } from 'drizzle-orm';
import { CATEGORIES, type Category } from '../model/category';
import type { Note, Shelf } from '../model/note';
import type { Context } from '../store/context';
import {
  matchesFilter,
  NEWEST_FIRST,
  PAGE_SIZE,
  PINNED_FIRST,
  toPage,
  type NoteFilter,
  type NotePage,
  type PageRequest,
} from '../store/note-pages';
import { notesById, selectNotes } from '../store/read-notes';
import type { Db } from '../store/store';

/** `all` also counts the notes that are still waiting for a category. */
export type NoteCounts = Readonly<Record<Category | 'all', number>>;

export interface NoteLists {
  /** Null if there is no such note. A deleted one is still returned. */
  get(id: string): Promise<Note | null>;
  getMany(ids: readonly string[]): Promise<Note[]>;
  /** Up to two notes, not deleted, whose ids start like this: enough to tell if it is unique. */
  withIdStart(start: string): Promise<Note[]>;
  /** Newest first. On a shelf, pinned notes come before the others. */
  list(filter?: NoteFilter, page?: PageRequest): Promise<NotePage>;
  /** Of one shelf or, without one, of every note that is not deleted. */
  counts(shelf?: Shelf, narrowed?: Pick<NoteFilter, 'tagId' | 'has'>): Promise<NoteCounts>;
  /** Every note that the filter lets through, to select them all. */
  ids(filter: NoteFilter): Promise<string[]>;
}

type CountRow = [category: Category | '', count: number];

/** With more carriers than this, walking a shelf finds a page sooner than sorting them all. */
const MOST_CARRIERS_SORTED = 1000;

/** The index that SQLite makes for `id`, which leads from a tag or a photo to its notes. */
const BY_ID = sql`INDEXED BY sqlite_autoindex_notes_1`;

/** A row for each note that has the filter's tag, or for each photo. */
function carriersOf({ tagId, has }: NoteFilter): SQL | null {
  if (tagId !== undefined) return sql`SELECT 1 FROM note_tags WHERE tagId = ${tagId}`;
  return has === 'photo' ? sql`SELECT 1 FROM photos` : null;
}

/** Left to itself, SQLite walks a whole shelf to find the few notes with a tag, photo or link. */
function narrowestIndex(filter: NoteFilter): SQL {
  if (carriersOf(filter)) return BY_ID;
  return filter.shelf && filter.has === 'link' ? sql`INDEXED BY notes_shelved_with_link` : sql``;
}

async function indexForPage(db: Db, filter: NoteFilter): Promise<SQL> {
  const carriers = carriersOf(filter);
  const beyond =
    carriers && (await db.values(sql`${carriers} LIMIT 1 OFFSET ${MOST_CARRIERS_SORTED}`));
  return beyond?.length ? sql`` : narrowestIndex(filter);
}

/** Whole shelves are counted by triggers; only a narrower filter goes through its notes. */
function countsQuery(filter: NoteFilter): SQL {
  if (filter.tagId !== undefined || filter.has) {
    return sql`SELECT coalesce(category, ''), count(*) FROM notes ${narrowestIndex(filter)}
      WHERE ${matchesFilter(filter)} GROUP BY 1`;
  }
  const shelves = filter.shelf ? sql`shelf = ${filter.shelf}` : sql`shelf <> 'deleted'`;
  return sql`SELECT category, count FROM note_counts WHERE ${shelves}`;
}

export function createNoteLists({ store }: Context): NoteLists {
  const getMany: NoteLists['getMany'] = (ids) => store.read((db) => notesById(db, ids));
  return {
    getMany,
    get: async (id) => (await getMany([id]))[0] ?? null,
    withIdStart: (start) =>
      store.read((db) =>
        selectNotes(
          db,
          sql`WHERE id >= ${start} AND id < ${start + '\u{10ffff}'} AND deletedAt IS NULL
            ORDER BY id LIMIT 2`,
        ),
      ),
    list: (filter = {}, { after, limit = PAGE_SIZE } = {}) =>
      store.read(async (db) => {
        const order = filter.shelf ? PINNED_FIRST : NEWEST_FIRST;
        // Only numbers are sorted, so that no note is put together and then left off the page.
        const onPage = sql`SELECT seq FROM notes ${await indexForPage(db, filter)}
          WHERE ${matchesFilter(filter)} AND ${order.after(after)} ${order.by} LIMIT ${limit + 1}`;
        return toPage(await selectNotes(db, sql`WHERE seq IN (${onPage}) ${order.by}`), limit);
      }),
    async ids(filter) {
      const query = sql`SELECT id FROM notes ${narrowestIndex(filter)} WHERE ${matchesFilter(filter)}`;
      return (await store.read((db) => db.values<[string]>(query))).flat();
    },
    async counts(shelf, narrowed) {
      const rows = await store.read((db) =>
        db.values<CountRow>(countsQuery({ ...narrowed, shelf })),
      );
      const counts = Object.fromEntries(['all', ...CATEGORIES].map((key) => [key, 0])) as Record<
        keyof NoteCounts,
        number
      >;
      for (const [category, count] of rows) {
        counts.all += count;
        if (category !== '') counts[category] += count;
      }
      return counts;
    },
  };
}
