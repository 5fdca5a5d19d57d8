export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional `?` parameters and returns its rows, if any. */
  query<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs several statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  isInTransaction(): Promise<boolean>;
}

/** Runs queries and transactions one at a time, in call order. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use `transaction`:
   * a call to the database itself would wait behind this transaction and deadlock.
   */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
