import { z } from "zod";

export const WATERMARK_POSITIONS = ["tl", "tr", "center", "bl", "br"] as const;
export const WATERMARK_RANGES = { opacity: { min: 0.1, max: 1 }, scale: { min: 0.05, max: 0.5 } };
export const WATERMARK_TEXT_LIMIT = { maxLength: 120 };

export const watermarkPresetSchema = z.object({
  id: z.string(),
  kind: z.enum(["text", "logo"]),
  text: z.string().nullable(),
  /** A PNG, relative to the documents directory. */
  logoUri: z.string().nullable(),
  position: z.enum(WATERMARK_POSITIONS),
  opacity: z.number().min(WATERMARK_RANGES.opacity.min).max(WATERMARK_RANGES.opacity.max),
  scale: z.number().min(WATERMARK_RANGES.scale.min).max(WATERMARK_RANGES.scale.max),
});

export type WatermarkPreset = z.infer<typeof watermarkPresetSchema>;

export const DEFAULT_WATERMARK_PRESET: WatermarkPreset = {
  id: "last-used",
  kind: "text",
  text: null,
  logoUri: null,
  position: "br",
  opacity: 0.8,
  scale: 0.25,
};
