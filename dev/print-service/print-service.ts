import path from "node:path";
import fastifyCors from "@fastify/cors";
import fastifyStatic from "@fastify/static";
import Fastify, { type FastifyInstance } from "fastify";
import decodeHeic from "heic-decode";
import sharp from "sharp";
import { z } from "zod";
import { launchChromiumPrinter } from "./chromium-printer";

const MAX_BODY_BYTES = 250_000_000;
const pageSizeSchema = z.object({ width: z.coerce.number().positive(), height: z.coerce.number().positive() });

/** Does for the browser what a phone's system does: it prints HTML, decodes HEIC, and provides Skia and fonts. */
export async function startPrintService(appPort: number): Promise<FastifyInstance> {
  const appOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];
  const printer = await launchChromiumPrinter();
  const server = Fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });

  server.addHook("onClose", () => printer.close());
  server.addHook("onRequest", async (request, reply) => {
    if (!appOrigins.includes(request.headers.origin ?? "")) {
      return reply.code(403).send(`Origin must be one of ${appOrigins.join(", ")}`);
    }
  });
  await server.register(fastifyCors, { origin: appOrigins });
  await server.register(fastifyStatic, {
    prefix: "/canvaskit",
    root: path.resolve("node_modules/canvaskit-wasm/bin/full"),
  });
  await server.register(fastifyStatic, {
    prefix: "/fonts",
    root: path.resolve("node_modules/@fontsource"),
    decorateReply: false,
  });
  // The client labels every body text/plain, which needs no CORS preflight.
  server.addContentTypeParser("text/plain", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  server.post<{ Body: Buffer }>("/print", (request) =>
    printer.printHtml(request.body.toString(), pageSizeSchema.parse(request.query)),
  );
  server.post<{ Body: Buffer }>("/decode-heic", async (request) => {
    const { data, width, height } = await decodeHeic({ buffer: request.body });
    return sharp(data, { raw: { width, height, channels: 4 } })
      .jpeg({ quality: 95 })
      .toBuffer();
  });

  await server.listen({ host: "127.0.0.1", port: appPort + 1 });
  return server;
}
