import { z } from "zod";
import { stampProofFileSchema } from "./stamp-api";

export const stampSchema = z.object({
  id: z.string(),
  photoId: z.string(),
  sha256: z.string(),
  takenAt: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  status: z.enum(["pending", "confirmed", "failed"]),
  txRef: z.string().nullable(),
  submittedAt: z.string(),
  /** Failed submissions since the stamp was queued or retried. */
  failureCount: z.int(),
  proof: stampProofFileSchema.nullable(),
});

export type Stamp = z.infer<typeof stampSchema>;
