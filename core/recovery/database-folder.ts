import type { PickedFile } from '../backup/import-source';
import type { Sql } from '../store/sql';

export interface DatabaseConnection extends Sql {
  /** Ends its use with no file changed. Closing would empty the log into the database. */
  abandon(): Promise<void>;
}

/** The folder that holds the database, and those that were damaged. The core chooses every name. */
export interface DatabaseFolder {
  list(): Promise<string[]>;
  /** Makes the database if it is not there. `toRescue` allows `PRAGMA writable_schema`. */
  open(name: string, options?: { readonly toRescue: boolean }): Promise<DatabaseConnection>;
  /** The bytes of a file that is not in use. */
  file(name: string): Promise<PickedFile>;
  remove(name: string): Promise<void>;
}

// A recovery makes the next database and leaves the damaged one where it is. So it needs no room
// for a copy, and no crash can part a database from its log. The highest number is the one in use.

const FILE = /^notes(?:-([1-9]\d{0,5}))?\.db(?:-wal|-shm|-journal)?$/;

export const databaseName = (number: number): string =>
  number === 1 ? 'notes.db' : `notes-${number}.db`;

function numberOf(name: string): number | null {
  const match = FILE.exec(name);
  return match && Number(match[1] ?? 1);
}

export function latestNumber(names: readonly string[]): number {
  return Math.max(1, ...names.map((name) => numberOf(name) ?? 1));
}

/** The files, logs included, of the databases with a lower number. */
export function filesBefore(names: readonly string[], number: number): string[] {
  return names.filter((name) => (numberOf(name) ?? number) < number).sort();
}
