export interface Size {
  width: number;
  height: number;
}

export function getPixelCount(size: Size): number {
  return size.width * size.height;
}

export function getLongEdge(size: Size): number {
  return Math.max(size.width, size.height);
}

export function scaleSize(size: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

/** Scales `size` up or down until it touches `bounds`. */
export function scaleToFit(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Like scaleToFit, but never enlarges. */
export function shrinkToFit(size: Size, bounds: Size): Size {
  return scaleToFit(size, { width: Math.min(size.width, bounds.width), height: Math.min(size.height, bounds.height) });
}

/** Tolerates the rounding that a resize applies to each edge. */
export function hasSameAspectRatio(first: Size, second: Size): boolean {
  const tolerance = 2 * Math.max(getLongEdge(first), getLongEdge(second));
  return Math.abs(first.width * second.height - second.width * first.height) <= tolerance;
}
