import { round } from "lodash-es";
import type { MarkupPoint, MarkupShape } from "@/models/markup";
import { getLongEdge, type Size } from "@/utils/size";

const STROKE_WIDTH_RATIO = 0.008;
const ARROWHEAD_LENGTH_RATIO = 0.045;
const ARROWHEAD_ANGLE = Math.PI / 6;

/** The outline keeps a shape visible on a photo of its own color. */
export const MARKUP_PALETTE: Record<MarkupShape["color"], { stroke: string; outline: string }> = {
  red: { stroke: "#f02b2b", outline: "#ffffff" },
  yellow: { stroke: "#ffd60a", outline: "#1a1a1a" },
  blue: { stroke: "#1477ff", outline: "#ffffff" },
  white: { stroke: "#ffffff", outline: "#1a1a1a" },
};

export interface MarkupStroke {
  pathData: string;
  color: string;
  width: number;
}

function formatPoint({ x, y }: MarkupPoint): string {
  return `${round(x, 2)} ${round(y, 2)}`;
}

function buildPathData(shape: MarkupShape, size: Size): string {
  const start = { x: shape.start.x * size.width, y: shape.start.y * size.height };
  const end = { x: shape.end.x * size.width, y: shape.end.y * size.height };
  switch (shape.kind) {
    case "box":
      return `M${[start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }].map(formatPoint).join("L")}Z`;
    case "ellipse": {
      const y = (start.y + end.y) / 2;
      const arc = `A${formatPoint({ x: Math.abs(end.x - start.x) / 2, y: Math.abs(end.y - start.y) / 2 })} 0 1 0 `;
      return `M${[start.x, end.x, start.x].map((x) => formatPoint({ x, y })).join(arc)}Z`;
    }
    case "arrow": {
      const shaftAngle = Math.atan2(start.y - end.y, start.x - end.x);
      const length = getLongEdge(size) * ARROWHEAD_LENGTH_RATIO;
      const getBarb = (angle: number): MarkupPoint => ({
        x: end.x + length * Math.cos(angle),
        y: end.y + length * Math.sin(angle),
      });
      const head = [getBarb(shaftAngle - ARROWHEAD_ANGLE), end, getBarb(shaftAngle + ARROWHEAD_ANGLE)];
      return `M${formatPoint(start)}L${formatPoint(end)}M${head.map(formatPoint).join("L")}`;
    }
  }
}

/** SVG strokes in the coordinates of `size`. The editor and the PDF both draw these. */
export function buildMarkupStrokes(shapes: readonly MarkupShape[], size: Size): MarkupStroke[] {
  const width = round(getLongEdge(size) * STROKE_WIDTH_RATIO, 3);
  return shapes.flatMap((shape) => {
    const pathData = buildPathData(shape, size);
    const { stroke, outline } = MARKUP_PALETTE[shape.color];
    return [
      { pathData, color: outline, width: width * 1.5 },
      { pathData, color: stroke, width },
    ];
  });
}
