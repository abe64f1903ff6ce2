import type { Pool } from "pg";
import type { Queryable } from "@/server/database/create-pool";

async function tryAcquireLock(database: Queryable, lockKey: number): Promise<boolean> {
  // If this host disappears, PostgreSQL frees the lock in minutes rather than after the usual two hours.
  await database.query("SET tcp_keepalives_idle = 60");
  const { rows } = await database.query<{ acquired: boolean }>("SELECT pg_try_advisory_lock($1) AS acquired", [
    lockKey,
  ]);
  return rows[0]?.acquired === true;
}

/**
 * Returns the result of `task`, or undefined if another session holds `lockKey`. `task` gets the connection that
 * holds the lock, so it cannot write once the lock is lost.
 */
export async function runWithAdvisoryLock<Result>(
  pool: Pool,
  lockKey: number,
  task: (database: Queryable) => Promise<Result>,
): Promise<Result | undefined> {
  const client = await pool.connect();
  let result: Result | undefined;
  try {
    if (await tryAcquireLock(client, lockKey)) {
      result = await task(client);
      await client.query("SELECT pg_advisory_unlock($1)", [lockKey]);
    }
  } catch (error) {
    // Destroying the connection frees the lock, whichever call failed.
    client.release(true);
    throw error;
  }
  client.release();
  return result;
}
