import { createStatementCache, type Sql, type SqlValue } from '@notesort/core';
import Database from 'better-sqlite3';

/** How long a command waits for another one that is writing to the same notes. */
const LOCK_WAIT_MS = 30_000;

export function openNodeSql(file: string): Sql {
  const database = new Database(file, { timeout: LOCK_WAIT_MS });
  const statements = createStatementCache(
    (statement) => database.prepare<[readonly SqlValue[]], SqlValue[]>(statement),
    () => undefined,
  );
  return {
    async query(statement, params) {
      const prepared = statements.get(statement);
      if (prepared.reader) return prepared.raw().all(params);
      prepared.run(params);
      return [];
    },
    async runEach(statement, paramLists) {
      const prepared = statements.get(statement);
      for (const params of paramLists) prepared.run(params);
    },
    async exec(script) {
      database.exec(script);
    },
    async close() {
      database.close();
    },
  };
}
