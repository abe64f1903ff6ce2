import { z } from "zod";

export const CACHE_KINDS = ["thumbnails", "reportWork", "shareCopies", "captureLeftovers", "editingLeftovers"] as const;

const fileTotalsSchema = z.object({ fileCount: z.int(), bytes: z.number() });

const clearResultSchema = z.object({
  finishedAt: z.string(),
  kinds: z.array(z.enum(CACHE_KINDS)),
  isAutomatic: z.boolean(),
  wasCancelled: z.boolean(),
  freed: fileTotalsSchema,
  inUse: fileTotalsSchema,
  failed: fileTotalsSchema,
});

export const cacheStateSchema = z.object({
  /** Null turns the limit off. */
  maxAgeDays: z.number().nullable(),
  maxBytes: z.number().nullable(),
  lastResult: clearResultSchema.nullable(),
});

export type CacheKind = (typeof CACHE_KINDS)[number];
export type FileTotals = z.infer<typeof fileTotalsSchema>;
export type ClearResult = z.infer<typeof clearResultSchema>;
export type CacheState = z.infer<typeof cacheStateSchema>;
export type CacheLimits = Pick<CacheState, "maxAgeDays" | "maxBytes">;

export const DEFAULT_CACHE_STATE: CacheState = { maxAgeDays: 7, maxBytes: 500_000_000, lastResult: null };
