/** `user` is included in device backups. `library` and `search` can be rebuilt and are excluded. */
export type DatabaseName = 'user' | 'library' | 'search';

export type SqlValue = string | number | null;

/** One open SQLite connection, as each platform adapter provides it. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  /** Runs one statement with `?` parameters and returns its rows, if any. */
  runQuery<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Either a `Database` or an open transaction, for functions that only read. */
export type SqlReader = Pick<SqlConnection, 'runQuery'>;
