import { sql, type SQL } from 'drizzle-orm';
import type { Note } from '../model/note';
import { UserError } from '../model/user-error';
import type { Context } from '../store/context';
import {
  matchesFilter,
  NEWEST_FIRST,
  PAGE_SIZE,
  toPage,
  type NoteFilter,
  type NotePage,
  type PageRequest,
} from '../store/note-pages';
import { listOf, selectNotes } from '../store/read-notes';
import type { Db } from '../store/store';
import { queryWords } from './fold';

const MAX_QUERY_LENGTH = 1000;

/** A common word fills a page from the newest notes sooner than the index can list its matches. */
const SCANNED_FIRST = 1000;

/** With more hits than this, walking the notes by age finds a page sooner than sorting the hits. */
const MOST_HITS_SORTED = 500;

export type SearchOptions = NoteFilter & PageRequest;

export interface Search {
  /** Notes, newest first, in whose text, link or tags every word of the query occurs. */
  find(query: string, options?: SearchOptions): Promise<NotePage>;
}

function isIndexed(word: string): boolean {
  return [...word].length >= 3;
}

function containsAll(words: readonly string[]): SQL {
  const folded = sql`coalesce((SELECT folded FROM search_folds WHERE seq = notes.seq), lower(text))`;
  return sql.join([sql`1`, ...words.map((word) => sql`instr(${folded}, ${word})`)], sql` AND `);
}

/** The notes that hold all the longer words or, if there are none, the longest short one. */
function candidates(words: readonly string[]): SQL {
  const phrases = words.filter(isIndexed).map((word) => `"${word.replaceAll('"', '""')}"`);
  if (phrases.length > 0) {
    return sql`SELECT rowid AS hit FROM search_index WHERE search_index MATCH ${phrases.join(' ')}`;
  }
  const word = words.reduce((best, next) => (next.length >= best.length ? next : best));
  return sql`SELECT DISTINCT doc AS hit FROM search_trigrams
    WHERE term >= ${word} AND term <= ${word + '\u{10ffff}\u{10ffff}'}`;
}

async function findNotes(
  db: Db,
  words: readonly string[],
  { after, ...filter }: SearchOptions,
  count: number,
): Promise<Note[]> {
  const listed = sql`deletedAt IS NULL AND ${NEWEST_FIRST.after(after)}`;
  const wanted = matchesFilter(filter);
  const byAge = sql`notes INDEXED BY notes_by_age`;

  // The subquery yields its rows in order, so the scan stops as soon as the page is full.
  let found = await db.values<[number]>(
    sql`SELECT seq FROM (SELECT seq AS recent FROM ${byAge} WHERE ${listed}
        ${NEWEST_FIRST.by} LIMIT ${SCANNED_FIRST})
      CROSS JOIN notes ON seq = recent WHERE ${wanted} AND ${containsAll(words)} LIMIT ${count}`,
  );
  if (found.length < count) {
    const [hitCount, hits] = await db.get<[number, string]>(
      sql`SELECT count(*), json_group_array(hit) FROM (${candidates(words)})`,
    );
    const source =
      hitCount > MOST_HITS_SORTED ? sql`${byAge} WHERE +seq` : sql`notes NOT INDEXED WHERE seq`;
    const short = words.filter((word) => !isIndexed(word));
    found = await db.values<[number]>(
      sql`SELECT seq FROM ${source} IN (SELECT value FROM json_each(${hits}))
        AND ${listed} AND ${wanted} AND ${containsAll(short)} ${NEWEST_FIRST.by} LIMIT ${count}`,
    );
  }
  return selectNotes(db, sql`WHERE seq IN ${listOf(found.flat())} ${NEWEST_FIRST.by}`);
}

export function createSearch({ store }: Context): Search {
  return {
    async find(query, { limit = PAGE_SIZE, ...options } = {}) {
      if (query.length > MAX_QUERY_LENGTH) {
        throw new UserError('bad-input', 'A search can have up to 1,000 characters.');
      }
      const words = queryWords(query);
      if (words.length === 0) return toPage([], limit);
      return toPage(await store.read((db) => findNotes(db, words, options, limit + 1)), limit);
    },
  };
}
