import { UserError } from '../model/user-error';
import { INITIAL_SCHEMA } from './initial-schema';
import type { Sql } from './sql';
import { inTransaction } from './transaction';

/** A database at version N has had the first N. Once released, an entry never changes. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Zero for a new database. It does not read the schema, which a newer SQLite may have written. */
export async function formatVersion(sql: Sql): Promise<number> {
  const version = Number((await sql.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new UserError(
      'database-too-new',
      'These notes were saved by a newer version. Update the app to open them.',
    );
  }
  return version;
}

async function missingMigrations(sql: Sql): Promise<readonly string[]> {
  return MIGRATIONS.slice(await formatVersion(sql));
}

/** Brings the database up to date, whole or not at all. */
export async function migrate(sql: Sql): Promise<void> {
  if ((await missingMigrations(sql)).length === 0) return;
  await inTransaction(sql, async () => {
    // Asked again under the lock: another process may have been first.
    for (const migration of await missingMigrations(sql)) await sql.exec(migration);
    await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
