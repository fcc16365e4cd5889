import type { Db } from '../store/store';
import { IN_LIST, queryList } from './query-list';
import type { RecordKind } from './remote';

// `sync_outbox` names the records that triggers saw change since they were last sent.

export function enqueue({ driver }: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  return driver.runEach(
    'REPLACE INTO sync_outbox (kind, id) VALUES (?, ?)',
    ids.map((id) => [kind, id]),
  );
}

export async function dequeue(tx: Db, kind: RecordKind, ids: readonly string[]): Promise<void> {
  await queryList(tx, `DELETE FROM sync_outbox WHERE kind = '${kind}' AND id ${IN_LIST}`, ids);
}

/** Triggers rest while sync is off. Whatever turns out unchanged leaves without a request. */
export function enqueueEverything({ driver }: Db): Promise<void> {
  return driver.exec(`INSERT OR IGNORE INTO sync_outbox (kind, id)
    SELECT 'tag', key FROM tags UNION ALL SELECT 'note', id FROM notes
    UNION ALL SELECT kind, id FROM tombstones WHERE kind = 'note'`);
}

async function readNumber({ driver }: Db, statement: string): Promise<number> {
  return Number((await driver.query(statement, []))[0]?.[0] ?? 0);
}

export function countWaiting(db: Db): Promise<number> {
  return readNumber(db, 'SELECT count(*) FROM sync_outbox');
}

/** The number of the latest change that waits, or zero. */
export function lastWaiting(db: Db): Promise<number> {
  return readNumber(db, 'SELECT max(seq) FROM sync_outbox');
}
