import { z } from "zod";

export const businessProfileSchema = z.object({
  name: z.string(),
  contact: z.string(),
  /** A JPEG, relative to the documents directory. */
  logoPath: z.string().nullable(),
});

export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export const EMPTY_BUSINESS_PROFILE: BusinessProfile = { name: "", contact: "", logoPath: null };
