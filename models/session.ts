import { z } from "zod";

export const sessionSchema = z.object({
  id: z.string(),
  folderId: z.string(),
  pattern: z.string(),
  nextSeq: z.int(),
  status: z.enum(["active", "ended"]),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  photoCount: z.int(),
});

/** Exists from the shutter press until the image is in the photo library, so that a relaunch can finish the save. */
export const pendingCaptureSchema = z.object({
  /** Also the id of the resulting photo. */
  id: z.string(),
  sessionId: z.string(),
  takenAt: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  hasPhotoRecord: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;
