import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { stampRequestSchema } from "@/models/stamp-api";
import type { Queryable } from "@/server/database/create-pool";
import { findOrCreateStamp, findStamp } from "@/server/database/stamp-queries";
import { computeSubmissionDigest } from "@/server/proof/submission-digest";

const stampParamsSchema = z.object({ txRef: z.uuid() });

export function registerRoutes(api: FastifyInstance, database: Queryable): void {
  api.post("/stamps", async (request) => {
    const submissionDigest = computeSubmissionDigest(stampRequestSchema.parse(request.body));
    return findOrCreateStamp(database, submissionDigest);
  });

  api.get("/stamps/:txRef", async (request, reply) => {
    const { txRef } = stampParamsSchema.parse(request.params);
    const stamp = await findStamp(database, txRef);
    return stamp ?? reply.code(404).send({ error: "txRef: No such stamp" });
  });

  api.get("/health", async () => {
    await database.query("SELECT 1");
    return { status: "ok" };
  });

  // The default handler echoes and logs the URL.
  api.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: "No such route" }));
}
