import type { Sql, SqlValue } from '@notesort/core';
import { createStatementCache } from '@notesort/core/store/statement-cache';
import type { Database } from '@sqlite.org/sqlite-wasm';

/** The port over an open database of SQLite's WebAssembly build. */
export function wasmSql(database: Database): Sql {
  const statements = createStatementCache(
    (statement) => database.prepare(statement),
    (prepared) => prepared.finalize(),
  );

  function run(statement: string, params: readonly SqlValue[]): SqlValue[][] {
    const prepared = statements.get(statement);
    try {
      if (params.length > 0) prepared.bind([...params]);
      const rows: SqlValue[][] = [];
      while (prepared.step()) rows.push(prepared.get([]) as SqlValue[]);
      prepared.reset();
      return rows;
    } catch (failure) {
      // Resetting a failed statement would throw its error a second time.
      statements.clear();
      throw failure;
    }
  }

  return {
    query: async (statement, params) => run(statement, params),
    runEach: async (statement, paramLists) => paramLists.forEach((row) => run(statement, row)),
    async exec(script) {
      database.exec(script);
    },
    async close() {
      statements.clear();
      database.close();
    },
  };
}
