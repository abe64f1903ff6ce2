import type { SkImage } from "@shopify/react-native-skia";
import { range } from "lodash-es";
import { RGBA_PIXEL_FORMAT } from "@/services/imaging/skia-image";

const COLUMN_COUNT = 9;
const ROW_COUNT = 8;
/** On a scale of 255. Without a margin, compression noise would decide the bits of a plain sky or wall. */
const BRIGHTNESS_MARGIN = 0.5;

/** A 64-bit dHash: each bit tells whether a cell of a 9 x 8 grid is brighter than its right neighbor. */
export function computeDifferenceHash(image: SkImage): string {
  const width = image.width();
  const height = image.height();
  const pixels = image.readPixels(0, 0, { width, height, ...RGBA_PIXEL_FORMAT });
  if (!pixels) {
    throw new Error(`Skia failed to read ${width} x ${height} pixels`);
  }

  const getCellBrightness = (column: number, row: number): number => {
    const [left, right] = [
      Math.floor((column * width) / COLUMN_COUNT),
      Math.ceil(((column + 1) * width) / COLUMN_COUNT),
    ];
    const [top, bottom] = [Math.floor((row * height) / ROW_COUNT), Math.ceil(((row + 1) * height) / ROW_COUNT)];
    let sum = 0;
    for (let y = top; y < bottom; y++) {
      for (let offset = (y * width + left) * 4; offset < (y * width + right) * 4; offset += 4) {
        sum += 0.299 * (pixels[offset] ?? 0) + 0.587 * (pixels[offset + 1] ?? 0) + 0.114 * (pixels[offset + 2] ?? 0);
      }
    }
    return sum / ((right - left) * (bottom - top));
  };

  const rowHashes = range(ROW_COUNT).map((row) => {
    const cells = range(COLUMN_COUNT).map((column) => getCellBrightness(column, row));
    const bits = cells
      .slice(1)
      .map((rightCell, column) => Number((cells[column] ?? 0) > rightCell + BRIGHTNESS_MARGIN));
    return parseInt(bits.join(""), 2).toString(16).padStart(2, "0");
  });
  return rowHashes.join("");
}
