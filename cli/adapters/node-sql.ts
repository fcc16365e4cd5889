/// <reference lib="es2024.string" />
import { createStatementCache, type DatabaseConnection, type SqlValue } from '@notesort/core';
import Database from 'better-sqlite3';

/** How long a command waits for another one that is writing to the same notes. */
const LOCK_WAIT_MS = 30_000;

/** The driver would store half an emoji as invalid UTF-8, which reads back as three characters. */
const wellFormed = (params: readonly SqlValue[]): SqlValue[] =>
  params.map((value) => (typeof value === 'string' ? value.toWellFormed() : value));

/**
 * The last connection to close empties the log into the database, unless it is read-only. So one
 * that is read-only holds the file meanwhile, which it does even if its read fails.
 */
function closeUnchanged(database: Database.Database): void {
  const reader = new Database(database.name, { readonly: true });
  try {
    reader.pragma('user_version');
  } catch (failure) {
    if (!(failure instanceof Database.SqliteError)) throw failure;
  } finally {
    database.close();
    reader.close();
  }
}

export function openNodeSql(file: string, { toRescue } = { toRescue: false }): DatabaseConnection {
  const database = new Database(file, { timeout: LOCK_WAIT_MS }).unsafeMode(toRescue);
  const statements = createStatementCache(
    (statement) => database.prepare<[readonly SqlValue[]], SqlValue[]>(statement),
    () => undefined,
  );
  return {
    async query(statement, params) {
      const prepared = statements.get(statement);
      if (prepared.reader) return prepared.raw().all(wellFormed(params));
      prepared.run(wellFormed(params));
      return [];
    },
    async runEach(statement, paramLists) {
      const prepared = statements.get(statement);
      for (const params of paramLists) prepared.run(wellFormed(params));
    },
    async exec(script) {
      database.exec(script);
    },
    async close() {
      database.close();
    },
    abandon: async () => closeUnchanged(database),
  };
}
