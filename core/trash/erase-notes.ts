import { sql, type SQL } from 'drizzle-orm';
import { wokenBy, type Job } from '../jobs/job';
import type { Context } from '../store/context';
import { readDeviceValue, writeDeviceValue } from '../store/device-values';
import { listOf } from '../store/read-notes';
import type { Db } from '../store/store';
import { eraseRecords } from '../store/tombstones';
import { expiredBy } from './retention';

/** True from an erase until its words have left the search index and the log too. */
const TRACES_REMAIN = 'erased-traces-remain';

/** Small enough that a save never waits long for its turn at the store. */
const NOTES_PER_RUN = 200;
const INDEX_PAGES_PER_RUN = 200;

/** Erases the deleted notes that `which` selects, and the tags that only they carried. */
export async function eraseDeleted(tx: Db, which: SQL, now: Date): Promise<void> {
  const rows = await tx.values<[string, string]>(
    sql`SELECT id, deletedAt FROM notes WHERE deletedAt IS NOT NULL AND ${which}`,
  );
  if (rows.length === 0) return;
  const ids = listOf(rows.map(([id]) => id));
  const lastCarried = await tx.values<[string]>(
    sql`SELECT id FROM tags WHERE id IN (SELECT tagId FROM note_tags WHERE noteId IN ${ids})
      AND NOT EXISTS (SELECT 1 FROM note_tags WHERE tagId = tags.id AND noteId NOT IN ${ids})`,
  );
  const notes = rows.map(([id, deletedAt]) => ({ id, deletedAt }));
  const tags = lastCarried.map(([id]) => ({ id, deletedAt: now.toISOString() }));
  await eraseRecords(tx, 'note', notes);
  await eraseRecords(tx, 'tag', tags);
  await writeDeviceValue(tx, TRACES_REMAIN, true);
}

/** FTS5 tells whether a merge did anything by changing two rows or more. */
async function merge({ driver }: Db, pages: number): Promise<boolean> {
  const changes = async (): Promise<number> =>
    Number((await driver.query('SELECT total_changes()', []))[0]?.[0]);
  const before = await changes();
  await driver.query(
    `INSERT INTO search_index (search_index, rank) VALUES ('merge', ${pages})`,
    [],
  );
  return (await changes()) - before >= 2;
}

/**
 * The index only marks a row as deleted: its pieces stay until their segment is rewritten. A
 * negative merge starts rewriting every segment, and a positive one carries on with it.
 */
async function rewriteSomeIndex(tx: Db): Promise<boolean> {
  const more = (await merge(tx, INDEX_PAGES_PER_RUN)) || (await merge(tx, -INDEX_PAGES_PER_RUN));
  if (!more) await writeDeviceValue(tx, TRACES_REMAIN, false);
  return more;
}

/** Erases notes whose 30 days are up, then clears away what is left of any erased note. */
export function eraseExpired({ store, clock }: Context): Job {
  return async (run) => {
    const expired = sql`deletedAt <= ${expiredBy(clock.now())}`;
    if (wokenBy(run, 'launch', 'foreground', 'midnight', 'timer')) {
      const due = await store.read((db) =>
        db.values(sql`SELECT 1 FROM notes WHERE ${expired} LIMIT 1`),
      );
      if (due.length > 0) {
        const share = sql`${expired} LIMIT ${NOTES_PER_RUN}`;
        await store.write((tx) => eraseDeleted(tx, share, clock.now()));
        return run.again();
      }
    }
    if ((await store.read((db) => readDeviceValue(db, TRACES_REMAIN))) !== true) return;
    if (await store.write(rewriteSomeIndex, { quiet: true })) return run.again();
    // The write-ahead log still holds the pages as they were.
    await store.read(({ driver }) => driver.query('PRAGMA wal_checkpoint(TRUNCATE)', []));
  };
}
