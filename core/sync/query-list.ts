import type { SqlValue } from '../store/sql';
import type { Db } from '../store/store';

/** Binds a list as one parameter, so that its length never changes the statement. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export function queryList(
  { driver }: Db,
  statement: string,
  list: readonly (string | number)[],
): Promise<SqlValue[][]> {
  return list.length === 0 ? Promise.resolve([]) : driver.query(statement, [JSON.stringify(list)]);
}
