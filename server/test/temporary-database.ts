import { randomBytes } from "node:crypto";
import { Client, escapeIdentifier } from "pg";

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export const DATABASE_SKIP_MESSAGE =
  "Server tests skipped: DATABASE_URL is not set. To run them, set it to a PostgreSQL role that can create " +
  "databases, e.g. DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres npm test";

/** Returns undefined if the tests that need PostgreSQL should be skipped. Throws if REQUIRE_DATABASE=1 forbids that. */
export function getTestDatabaseUrl(): string | undefined {
  const databaseUrl = process.env.DATABASE_URL || undefined;
  if (!databaseUrl && process.env.REQUIRE_DATABASE === "1") {
    throw new Error("REQUIRE_DATABASE=1, but DATABASE_URL is not set");
  }
  return databaseUrl;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server of `databaseUrl`. */
export async function createTemporaryDatabase(databaseUrl: string): Promise<TemporaryDatabase> {
  const name = `shotdocket_test_${randomBytes(8).toString("hex")}`;
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  await executeStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  return {
    url: url.href,
    drop: () => executeStatement(databaseUrl, `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`),
  };
}
