import { Mutex } from 'async-mutex';

import type { SqlConnection } from './sqlConnection';

/** A group of tables that change together. It is also the first element of the query keys that read them. */
export type Resource =
  | 'catalog'
  | 'catalogInfo'
  | 'downloads'
  | 'searchIndex'
  | 'recentSearches'
  | 'readingStates'
  | 'bookmarks'
  | 'notes'
  | 'favorites'
  | 'annotatedBooks';

type ChangeListener = (resource: Resource) => void;

/** A connection whose operations run one at a time, so that none joins another's transaction. */
export interface Database extends SqlConnection {
  /**
   * Runs `operation` atomically, then reports `changedResources` to subscribers.
   * `operation` must use `transaction`: a call to the database itself would wait for it forever.
   */
  runTransaction<Result>(
    changedResources: Resource[],
    operation: (transaction: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
  /** Returns a function that removes the listener. */
  subscribe(listener: ChangeListener): () => void;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. The savepoint reopens a transaction, so ROLLBACK cannot hide `error`.
    await connection.runScript('SAVEPOINT failure; ROLLBACK');
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();

  return {
    runScript: (sql) => mutex.runExclusive(() => connection.runScript(sql)),
    runQuery: (sql, parameters) => mutex.runExclusive(() => connection.runQuery(sql, parameters)),
    async runTransaction(changedResources, operation) {
      const result = await mutex.runExclusive(() => runInTransaction(connection, operation));
      for (const resource of changedResources) listeners.forEach((listener) => listener(resource));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
