import path from "node:path";
import fastifyStatic from "@fastify/static";
import Fastify, { type FastifyInstance } from "fastify";
import { startPrintService } from "@/dev/print-service/print-service";
import { runExpoCli } from "./expo-cli";

const OUTPUT_DIRECTORY = path.resolve("dev/dist/web");

export function exportWebBuild(): Promise<void> {
  return runExpoCli(["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY, "dev"]);
}

/** Serves the exported dev build on `appPort` and the print service on the next port. */
export async function serveWebBuild(appPort: number): Promise<FastifyInstance> {
  const printService = await startPrintService(appPort);
  const server = Fastify({ forceCloseConnections: true });
  server.addHook("onClose", () => printService.close());
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  await server.listen({ host: "127.0.0.1", port: appPort });
  return server;
}
