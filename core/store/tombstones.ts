import type { Instant } from '../model/time';
import type { Db } from './store';

interface Erased {
  readonly id: string;
  readonly deletedAt: Instant;
}

/** Removes records, and their synced copies, leaving only the id and time of each. */
export async function eraseRecords(
  { driver }: Db,
  kind: 'note' | 'tag',
  erased: readonly Erased[],
): Promise<void> {
  const ids = erased.map(({ id }) => [id]);
  await driver.runEach(`DELETE FROM ${kind}s WHERE id = ?`, ids);
  await driver.runEach('DELETE FROM sync_bases WHERE id = ?', ids);
  await driver.runEach(
    'REPLACE INTO tombstones (id, kind, deletedAt) VALUES (?, ?, ?)',
    erased.map(({ id, deletedAt }) => [id, kind, deletedAt]),
  );
}
