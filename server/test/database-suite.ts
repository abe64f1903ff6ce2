import { describe, onTestFinished } from "vitest";
import { createPool } from "@/server/database/create-pool";
import { runMigrations } from "@/server/database/run-migrations";
import { createTemporaryDatabase, DATABASE_SKIP_MESSAGE, getTestDatabaseUrl } from "@/server/test/temporary-database";

/** Like `describe`, but skips the suite with an explanation when DATABASE_URL is not set. */
export function describeWithDatabase(name, defineTests) {
  const isSkipped = !getTestDatabaseUrl();
  if (isSkipped) {
    // Not console.warn: reporters can hide the console output of tests that did not fail.
    process.stderr.write(`${name}: ${DATABASE_SKIP_MESSAGE}\n`);
  }
  describe.skipIf(isSkipped)(name, defineTests);
}

/** Creates a database that is dropped when the current test finishes. */
export async function createEmptyDatabase() {
  const database = await createTemporaryDatabase(getTestDatabaseUrl());
  onTestFinished(database.drop);
  return database.url;
}

export async function createMigratedDatabase() {
  const databaseUrl = await createEmptyDatabase();
  await runMigrations(databaseUrl);
  const pool = createPool(databaseUrl);
  onTestFinished(() => pool.end());
  return { databaseUrl, pool };
}
