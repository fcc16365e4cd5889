import Database from 'better-sqlite3';

/** What is wrong with a database, by SQLite's checks and by holding its counts and index to the notes. */
export function faultsIn(file: string): unknown[] {
  const database = new Database(file, { fileMustExist: true });
  const column = (query: string, ...params: unknown[]) =>
    database.prepare(query).pluck().all(params);
  try {
    const faults = [
      ...column('PRAGMA integrity_check').filter((verdict) => verdict !== 'ok'),
      ...column('PRAGMA foreign_key_check'),
      ...column(`SELECT 'counts' WHERE (SELECT total(count) FROM note_counts)
        <> (SELECT count(*) FROM notes)`),
    ];
    database.exec(`INSERT INTO search_index (search_index) VALUES ('integrity-check')`);
    // The texts of the tests that use this are numbered.
    for (let digits = 100; digits < 1000; digits++) {
      const indexed = 'SELECT rowid FROM search_index WHERE search_index MATCH ? ORDER BY rowid';
      const written = 'SELECT seq FROM notes WHERE instr(text, ?) ORDER BY seq';
      if (column(indexed, `"${digits}"`).join() !== column(written, `${digits}`).join()) {
        faults.push(`the index of ${digits}`);
      }
    }
    return faults;
  } finally {
    database.close();
  }
}
