import { sql } from 'drizzle-orm';
import { listOf } from '../store/read-notes';
import type { Db } from '../store/store';

/** Which of these notes are here, or were until they were erased. */
export async function knownIds(db: Db, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.values<[string]>(sql`
    SELECT id FROM notes WHERE id IN ${listOf(ids)}
    UNION SELECT id FROM tombstones WHERE id IN ${listOf(ids)}`);
  return new Set(rows.flat());
}
