import { z } from "zod";
import { folderSchema } from "./folder";
import { photoSchema } from "./photo";

export const vaultConfigSchema = z.object({
  pinHash: z.string(),
  salt: z.string(),
  failedAttempts: z.int(),
  lockedUntil: z.string().nullable(),
  isBiometricsEnabled: z.boolean(),
});

/** Stored beside the photo's file, so that the vault does not depend on the key-value store. */
export const vaultEntrySchema = z.object({
  formatVersion: z.literal(1),
  /** The record as it was before the move. */
  photo: photoSchema,
  /** Null for Unfiled. `inVault` is true if the whole folder was to move. */
  folder: folderSchema.nullable(),
  sha256: z.string(),
});

export type VaultConfig = z.infer<typeof vaultConfigSchema>;
export type VaultEntry = z.infer<typeof vaultEntrySchema>;
