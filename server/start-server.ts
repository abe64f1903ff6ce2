import type { FastifyInstance } from "fastify";
import { createAnchorChain } from "@/server/anchor/anchor-chain";
import { startAnchorWorker } from "@/server/anchor/anchor-worker";
import { buildApi } from "@/server/api/build-api";
import type { ServerConfig } from "@/server/config";
import { createPool } from "@/server/database/create-pool";
import { runMigrations } from "@/server/database/run-migrations";

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Migrates the database, then starts the API and the anchor worker. The chain may be unreachable at this point. */
export async function startServer(
  config: ServerConfig,
  extendApi?: (api: FastifyInstance) => void,
): Promise<RunningServer> {
  const chain = createAnchorChain(config);
  await runMigrations(config.databaseUrl);
  const pool = createPool(config.databaseUrl);
  const api = await buildApi(pool, config);
  extendApi?.(api);
  const url = await api.listen({ host: config.host, port: config.port });
  const worker = startAnchorWorker(pool, chain, config.batchIntervalMs, api.log);
  return {
    url,
    async stop() {
      await Promise.all([api.close(), worker.stop()]);
      await pool.end();
    },
  };
}
