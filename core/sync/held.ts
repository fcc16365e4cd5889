import type { Db } from '../store/store';
import { IN_LIST, queryList } from './query-list';
import type { RemoteRecord } from './remote';

// `sync_held` keeps the records that were pulled and could not be applied yet.

export function hold({ driver }: Db, records: readonly RemoteRecord[]): Promise<void> {
  return driver.runEach(
    'REPLACE INTO sync_held (id, kind, version, body) VALUES (?, ?, ?, ?)',
    records.map(({ id, kind, version, body }) => [id, kind, version, body]),
  );
}

export async function heldAmong(db: Db, ids: readonly string[]): Promise<Set<unknown>> {
  return new Set((await queryList(db, `SELECT id FROM sync_held WHERE id ${IN_LIST}`, ids)).flat());
}

export async function readHeld(db: Db, after: string, limit: number): Promise<RemoteRecord[]> {
  const rows = await db.driver.query(
    'SELECT id, kind, version, body FROM sync_held WHERE id > ? ORDER BY id LIMIT ?',
    [after, limit],
  );
  return rows.map(([id, kind, version, body]) => ({ id, kind, version, body }) as RemoteRecord);
}
