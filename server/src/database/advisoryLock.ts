import type { Database } from './connection';

interface LockOptions {
  name: string;
  /** Called before waiting for another process to release the lock. */
  onWait?: () => void;
}

/** Runs `runExclusively` under a session lock, which PostgreSQL also releases if this process is killed. */
export async function runWithAdvisoryLock<Result>(
  database: Database,
  { name, onWait }: LockOptions,
  runExclusively: () => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const attempt = await client.query('select 1 where pg_try_advisory_lock(hashtext($1))', [name]);
    if (attempt.rowCount === 0) {
      onWait?.();
      await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    }
    return await runExclusively();
  } finally {
    // Destroying the client ends its session, and with it the lock.
    client.release(true);
  }
}
