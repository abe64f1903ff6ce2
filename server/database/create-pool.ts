import { Pool, type ClientBase } from "pg";

/** Below the app's 10 s request timeout, so that a stalled database gives a 503. */
export const DATABASE_TIMEOUT_MS = 8_000;

export type Queryable = Pick<ClientBase, "query">;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits "error", which ends the process if nothing listens. The pool discards that client, and
  // each affected query rejects and is logged by its caller.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}
