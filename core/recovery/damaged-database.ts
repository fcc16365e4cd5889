import { UserError } from '../model/user-error';
import type { Sql, SqlValue } from '../store/sql';
import { explainStorageError, isDamage } from '../store/storage-error';

const PAGE = 200;
/** The step over unreadable rows doubles after this many misses, so at most 1% too much is skipped. */
const MISSES_PER_STEP = 100;
const MOST_MISSES = 21 * MISSES_PER_STEP;

/** Reads what SQLite still can. A locked file or a full disk is no answer, and is thrown. */
export interface DamagedDatabase {
  /** Null if it cannot be read. */
  rows(statement: string, params?: readonly SqlValue[]): Promise<SqlValue[][] | null>;
  /** Goes through the table itself, since its indexes may be what is damaged. */
  scan(table: string, columns: readonly string[]): AsyncGenerator<SqlValue[][]>;
  /** For a row that was read, and makes no sense. */
  noteLoss(): void;
  /** How often something that was asked for has been missed. */
  losses(): number;
}

export async function readDamaged(sql: Sql): Promise<DamagedDatabase> {
  let losses = 0;

  async function attempt(
    statement: string,
    params: readonly SqlValue[] = [],
  ): Promise<SqlValue[][] | null> {
    return sql.query(statement, params).catch((failure: unknown) => {
      const explained = explainStorageError(failure);
      if (explained instanceof UserError && !isDamage(explained)) throw explained;
      losses++;
      return null;
    });
  }

  async function* scan(table: string, columns: readonly string[]): AsyncGenerator<SqlValue[][]> {
    const select = `SELECT ${columns.join(', ')}, rowid FROM ${table}
      WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
    if (!(await attempt(select, [0, 0]))) return;
    let [from, size, misses] = [0, PAGE, 0];
    while (misses < MOST_MISSES) {
      const rows = await attempt(select, [from, size]);
      if (rows?.length === 0) return;
      if (rows) {
        yield rows;
        from = Math.max(from, Number(rows.at(-1)?.at(-1))) + 1;
        [size, misses] = [Math.min(PAGE, size * 2), 0];
      } else if (size > 1) size = 1;
      else from += 2 ** Math.floor(misses++ / MISSES_PER_STEP);
    }
  }

  await attempt('PRAGMA query_only = ON');
  // With this SQLite reads on in a file that was cut short, or whose schema is partly lost.
  await attempt('PRAGMA writable_schema = ON');
  return { rows: attempt, scan, noteLoss: () => losses++, losses: () => losses };
}
