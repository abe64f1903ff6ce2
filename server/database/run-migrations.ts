import path from "node:path";
import { runner } from "node-pg-migrate";
import { DATABASE_TIMEOUT_MS } from "@/server/database/create-pool";
import { describeError } from "@/server/describe-error";

export async function runMigrations(databaseUrl: string): Promise<void> {
  try {
    await runner({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
      dir: path.join(__dirname, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      // Instances that start together wait for the first one instead of failing.
      advisoryLockMode: "wait",
      log: () => undefined,
    });
  } catch (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${describeError(error)}`, { cause: error });
  }
}
