import type { Db } from '../store/store';
import { IN_LIST, queryList } from './query-list';

// `sync_bases` has each record as it was last synced, which merges start from.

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
    `SELECT id, version, behind, sentStamp, json(record), json(sent)
      FROM sync_bases WHERE id ${IN_LIST}`,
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
