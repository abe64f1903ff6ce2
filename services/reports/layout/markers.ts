import { fromByteArray } from "base64-js";
import { createDataView } from "@/utils/bytes";
import type { Size } from "@/utils/size";

/** 200 slots need at most 17 x 15 pixels, which is smaller than any emoji bitmap in the PDF. */
const MIN_EDGE = 2;
const SLOTS_PER_HEIGHT = 16;

const BMP_PALETTE_OFFSET = 54;
const BMP_PIXEL_OFFSET = 62;
const BMP_ROW_BYTES = 4;

/** A marker is a tiny placeholder image whose pixel size identifies its slot in the printed PDF. */
export function getMarkerSize(slotIndex: number): Size {
  return {
    width: MIN_EDGE + (slotIndex % SLOTS_PER_HEIGHT),
    height: MIN_EDGE + 1 + Math.floor(slotIndex / SLOTS_PER_HEIGHT),
  };
}

/** A two-color BMP, the simplest format that both web views decode. */
export function createMarkerUri(slotIndex: number): string {
  const { width, height } = getMarkerSize(slotIndex);
  const bytes = new Uint8Array(BMP_PIXEL_OFFSET + height * BMP_ROW_BYTES);
  const view = createDataView(bytes);
  bytes.set([0x42, 0x4d]);
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, BMP_PIXEL_OFFSET, true);
  view.setUint32(14, 40, true); // header size
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  view.setUint16(26, 1, true); // plane count
  view.setUint16(28, 1, true); // bits per pixel
  bytes.set([0xff, 0x00, 0xff, 0, 0xf0, 0x00, 0xf0, 0], BMP_PALETTE_OFFSET);
  // An engine may replace an image of one color with a filled rectangle.
  bytes.fill(0b10101010, BMP_PIXEL_OFFSET);
  return `data:image/bmp;base64,${fromByteArray(bytes)}`;
}
