import type { Sql } from './sql';

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.query('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await sql.query('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself and refuses a second time.
    await sql.query('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
