import type { Database } from './database';

/** Applies each migration after the database's `user_version`, in order, each in its own transaction. */
export async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const [row] = await database.runQuery<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > migrations.length) {
    throw new Error(`Database version ${currentVersion} is newer than the supported version ${migrations.length}`);
  }

  for (const [index, sql] of migrations.entries()) {
    const version = index + 1;
    if (version <= currentVersion) continue;
    await database.runTransaction([], (transaction) =>
      transaction.runScript(`${sql}\nPRAGMA user_version = ${version};`),
    );
  }
}
