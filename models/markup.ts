import { z } from "zod";

export const MARKUP_KINDS = ["arrow", "ellipse", "box"] as const;
export const MARKUP_COLORS = ["red", "yellow", "blue", "white"] as const;

/** Fractions of the upright photo's width and height. */
const pointSchema = z.object({ x: z.number(), y: z.number() });

export const markupShapeSchema = z.object({
  kind: z.enum(MARKUP_KINDS),
  color: z.enum(MARKUP_COLORS),
  start: pointSchema,
  end: pointSchema,
});

export type MarkupPoint = z.infer<typeof pointSchema>;
export type MarkupShape = z.infer<typeof markupShapeSchema>;
