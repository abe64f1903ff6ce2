import type { FastifyInstance } from "fastify";

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Lets the browser dev build, which is served from another loopback port, call `api`. */
export function allowLoopbackOrigins(api: FastifyInstance): void {
  api.addHook("onRequest", async (request, reply) => {
    const { origin } = request.headers;
    reply.header("vary", "origin");
    if (origin && LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      reply.headers({
        "access-control-allow-origin": origin,
        "access-control-allow-headers": "content-type",
        "access-control-expose-headers": "retry-after",
      });
    }
  });
  api.options("/*", (_request, reply) => reply.code(204).send());
}
