import { z } from "zod";

const PROOF_FORMAT = "shotdocket-stamp-v1";

const bytes32Schema = z.templateLiteral(["0x", z.string().regex(/^[0-9a-f]{64}$/)], {
  error: "Expected 0x and 64 lower-case hex digits",
});

/** The body of `POST /stamps`. */
export const stampRequestSchema = z
  .object({
    sha256: z.hash("sha256", { error: "Expected 64 hex digits" }).toLowerCase(),
    // Hashed as text, so it must reach the proof file exactly as it was submitted.
    takenAt: z.iso.datetime({ offset: true, local: true }).nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
  })
  .superRefine(({ lat, lon }, context) => {
    if ((lat === null) !== (lon === null)) {
      context.addIssue({
        code: "custom",
        path: [lat === null ? "lat" : "lon"],
        message: "lat and lon must both be numbers or both be null",
      });
    }
  });

const anchorShape = {
  chainId: z.int().positive(),
  txHash: bytes32Schema,
  proof: z.object({ salt: bytes32Schema, path: z.array(bytes32Schema) }),
};

const txRefSchema = z.string().min(1);

/** The body of a successful response to `POST /stamps` or `GET /stamps/{txRef}`. */
export const stampResponseSchema = z.discriminatedUnion("status", [
  z.object({ txRef: txRefSchema, status: z.literal("pending") }),
  z.object({ txRef: txRefSchema, status: z.literal("confirmed"), ...anchorShape }),
]);

/** The shareable JSON file that `npm run verify` checks against the chain. */
export const stampProofFileSchema = stampRequestSchema.safeExtend({ format: z.literal(PROOF_FORMAT), ...anchorShape });

export type StampRequest = z.infer<typeof stampRequestSchema>;
export type StampResponse = z.infer<typeof stampResponseSchema>;
export type ConfirmedStampResponse = Extract<StampResponse, { status: "confirmed" }>;
export type StampProofFile = z.infer<typeof stampProofFileSchema>;

/** Responses never hold the hash, time or coordinates, so the proof file takes them from `request`. */
export function buildStampProofFile(request: StampRequest, response: ConfirmedStampResponse): StampProofFile {
  const { sha256, takenAt, lat, lon } = request;
  const { chainId, txHash, proof } = response;
  return { format: PROOF_FORMAT, sha256, takenAt, lat, lon, chainId, txHash, proof };
}
