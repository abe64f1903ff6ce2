import { ANVIL_CHAIN_ID, ANVIL_PRIVATE_KEY, startAnvil } from "@/dev/server/anvil";
import { allowLoopbackOrigins } from "@/dev/server/loopback-cors";
import { readServerConfig, type Environment } from "@/server/config";
import { clearBatchTransaction, findUnconfirmedBatch } from "@/server/database/batch-queries";
import { createPool } from "@/server/database/create-pool";
import { runMigrations } from "@/server/database/run-migrations";
import { startServer, type RunningServer } from "@/server/start-server";

interface DevServerOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
}

interface DevServer extends RunningServer {
  chainRpcUrl: string;
}

/** Settings under which a stamp confirms within a second or two on anvil, which mines one block per transaction. */
export function buildDevEnvironment(databaseUrl: string, chainRpcUrl: string, port = 0): Environment {
  return {
    DATABASE_URL: databaseUrl,
    CHAIN_RPC_URL: chainRpcUrl,
    CHAIN_PRIVATE_KEY: ANVIL_PRIVATE_KEY,
    HOST: "127.0.0.1",
    PORT: String(port),
    BATCH_INTERVAL_SECONDS: "0.2",
    CONFIRMATION_DEPTH: "1",
    LOG_LEVEL: "warn",
  };
}

/** Each anvil starts at nonce 0, so a transaction signed for the previous one could block the worker forever. */
async function discardStaleTransaction(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    const batch = await findUnconfirmedBatch(pool);
    if (batch?.transaction?.chainId === ANVIL_CHAIN_ID) {
      await clearBatchTransaction(pool, batch.id);
    }
  } finally {
    await pool.end();
  }
}

/** Starts a local chain, and the API and the anchor worker against it. */
export async function startDevServer({ databaseUrl, port }: DevServerOptions): Promise<DevServer> {
  await runMigrations(databaseUrl);
  await discardStaleTransaction(databaseUrl);
  const anvil = await startAnvil();
  try {
    const config = readServerConfig(buildDevEnvironment(databaseUrl, anvil.url, port));
    const server = await startServer(config, allowLoopbackOrigins);
    return {
      url: server.url,
      chainRpcUrl: anvil.url,
      async stop() {
        await server.stop();
        await anvil.stop();
      },
    };
  } catch (error) {
    await anvil.stop();
    throw error;
  }
}
