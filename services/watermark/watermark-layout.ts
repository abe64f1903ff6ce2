import type { SkCanvas } from "@shopify/react-native-skia";
import type { WatermarkPreset } from "@/models/watermark";
import type { Size } from "@/utils/size";

/** A fraction of the photo's short edge. */
const MARGIN_RATIO = 0.03;

/** Fractions of the space that the mark leaves free. */
const ALIGNMENTS: Record<WatermarkPreset["position"], { x: number; y: number }> = {
  tl: { x: 0, y: 0 },
  tr: { x: 1, y: 0 },
  center: { x: 0.5, y: 0.5 },
  bl: { x: 0, y: 1 },
  br: { x: 1, y: 1 },
};

export interface Watermark {
  drawMark(canvas: SkCanvas, photoSize: Size): void;
  /** Frees the Skia objects that are kept between photos. */
  dispose(): void;
}

export function getLayout(photoSize: Size): { shortEdge: number; margin: number; area: Size } {
  const shortEdge = Math.min(photoSize.width, photoSize.height);
  const margin = shortEdge * MARGIN_RATIO;
  return { shortEdge, margin, area: { width: photoSize.width - 2 * margin, height: photoSize.height - 2 * margin } };
}

/** In whole pixels, so that Skia copies an image instead of resampling it. */
export function getOrigin(markSize: Size, photoSize: Size, preset: WatermarkPreset): { x: number; y: number } {
  const { margin, area } = getLayout(photoSize);
  const { x, y } = ALIGNMENTS[preset.position];
  return {
    x: Math.round(margin + x * (area.width - markSize.width)),
    y: Math.round(margin + y * (area.height - markSize.height)),
  };
}
