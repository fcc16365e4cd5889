/** Queries differ by filter and word count, so their number needs a bound. */
const MAX_STATEMENTS = 200;

export interface StatementCache<Statement> {
  get(statement: string): Statement;
  clear(): void;
}

/** Keeps a driver's prepared statements, and releases the oldest when there are too many. */
export function createStatementCache<Statement>(
  prepare: (statement: string) => Statement,
  release: (prepared: Statement) => void,
): StatementCache<Statement> {
  const kept = new Map<string, Statement>();
  const shrinkTo = (size: number): void => {
    for (const [statement, prepared] of kept) {
      if (kept.size <= size) return;
      kept.delete(statement);
      release(prepared);
    }
  };
  return {
    get(statement) {
      let prepared = kept.get(statement);
      if (prepared === undefined) {
        shrinkTo(MAX_STATEMENTS - 1);
        prepared = prepare(statement);
        kept.set(statement, prepared);
      }
      return prepared;
    },
    clear: () => shrinkTo(0),
  };
}
