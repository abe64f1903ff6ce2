import rateLimit from "@fastify/rate-limit";
import { fastify, LogController, type FastifyInstance } from "fastify";
import { handleError, RateLimitError } from "@/server/api/error-handler";
import { registerRoutes } from "@/server/api/routes";
import type { ServerConfig } from "@/server/config";
import type { Queryable } from "@/server/database/create-pool";

const BODY_LIMIT_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 30_000;

type ApiConfig = Pick<ServerConfig, "logLevel" | "rateLimitPerMinute" | "trustProxy">;

export async function buildApi(database: Queryable, config: ApiConfig): Promise<FastifyInstance> {
  const api = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    logger: { level: config.logLevel },
    // A request log would link IP addresses to txRefs.
    logController: new LogController({ disableRequestLogging: true }),
  });
  api.setErrorHandler(handleError);
  await api.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: () => new RateLimitError(),
  });
  registerRoutes(api, database);
  return api;
}
