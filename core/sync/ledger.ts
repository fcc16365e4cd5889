import type { SqlValue } from '../store/sql';
import type { Db } from '../store/store';
import type { RecordKind, RemoteRecord } from './remote';

// What this device knows of the cloud. `sync_bases` has each record as it was last synced,
// `sync_outbox` what triggers saw change since, and `sync_held` what could not be applied yet.

/** Binds a list as one parameter, so that its length never changes the statement. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export function queryList(
  { driver }: Db,
  statement: string,
  list: readonly (string | number)[],
): Promise<SqlValue[][]> {
  return list.length === 0 ? Promise.resolve([]) : driver.query(statement, [JSON.stringify(list)]);
}

export interface Base<Body> {
  /** Null if the cloud is not known to have the record. */
  readonly version: string | null;
  /** The cloud lacks `record`, so it is sent even if nothing has changed here. */
  readonly behind: boolean;
  readonly record: Body | null;
  /** A push whose answer never came. It may or may not have been saved. */
  readonly sent: Body | null;
  readonly sentStamp: number | null;
}

export const NO_BASE = { version: null, behind: true, record: null, sent: null, sentStamp: null };

export async function readBases<Body>(db: Db, ids: string[]): Promise<Map<string, Base<Body>>> {
  const rows = await queryList(
    db,
    `SELECT id, version, behind, sentStamp, record, sent FROM sync_bases WHERE id ${IN_LIST}`,
    ids,
  );
  const parse = (json: unknown): Body | null => JSON.parse(json as string) as Body | null;
  return new Map(
    rows.map(([id, version, behind, sentStamp, record, sent]) => [
      id as string,
      {
        version: version as string | null,
        behind: behind === 1,
        sentStamp: sentStamp as number | null,
        record: parse(record),
        sent: parse(sent),
      },
    ]),
  );
}

export interface NewBase {
  readonly id: string;
  readonly version: string;
  readonly behind: boolean;
  readonly record: object;
}

export function writeBases({ driver }: Db, bases: readonly NewBase[]): Promise<void> {
  return driver.runEach(
    'REPLACE INTO sync_bases (id, version, behind, record) VALUES (?, ?, ?, ?)',
    bases.map(({ id, version, behind, record }) => [id, version, +behind, JSON.stringify(record)]),
  );
}

/** The cloud has something else, or nothing, in place of these records: ours go over it. */
export function markBehind(
  { driver }: Db,
  records: readonly { id: string; version: string | null }[],
): Promise<void> {
  return driver.runEach(
    'UPDATE sync_bases SET version = ?, behind = 1 WHERE id = ?',
    records.map(({ id, version }) => [version, id]),
  );
}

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

/** The bases stay, since other devices' versions may still descend from them. */
export async function forgetCloud(tx: Db): Promise<void> {
  await tx.driver.exec(`UPDATE sync_bases SET version = NULL, behind = 1;
    DELETE FROM sync_held;
    DELETE FROM device_values WHERE key = 'sync-token';
    UPDATE sync_files SET state = 'upload' WHERE state = 'done'`);
  await enqueueEverything(tx);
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
