import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";
import { describeError } from "@/server/describe-error";

const RETRY_AFTER_SECONDS = 5;

export class RateLimitError extends Error {}

/** The app treats every 4xx as final, so each failure that a retry can fix is a 503. No response echoes its input. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof ZodError) {
    const messages = error.issues.map(({ path, message }) => `${path.join(".") || "body"}: ${message}`);
    return reply.code(400).send({ error: messages.join("; ") });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: `body: ${error.message}` });
  }
  if (error instanceof RateLimitError) {
    // The rate limit plugin has already set Retry-After.
    return reply.code(503).send({ error: "Rate limit exceeded" });
  }
  request.log.error({ route: request.routeOptions.url, cause: describeError(error) }, "Request failed");
  return reply.code(503).header("retry-after", RETRY_AFTER_SECONDS).send({ error: "Service unavailable" });
}
