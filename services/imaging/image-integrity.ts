import type { ImageFormat } from "@/models/photo";
import { createDataView, readAscii } from "@/utils/bytes";
import { JPEG_MARKERS, parseJpegSegments } from "./jpeg-segments";

function isCompleteJpeg(bytes: Uint8Array): boolean {
  const scanStart = parseJpegSegments(bytes)?.at(-1)?.end ?? Infinity;
  // The end marker need not be last: motion photos and vendor trailers follow it.
  let offset = bytes.lastIndexOf(JPEG_MARKERS.endOfImage);
  while (offset > scanStart && bytes[offset - 1] !== 0xff) {
    offset = bytes.lastIndexOf(JPEG_MARKERS.endOfImage, offset - 1);
  }
  return offset > scanStart;
}

function isCompletePng(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  for (let offset = 8; offset + 12 <= bytes.length; offset += 12 + view.getUint32(offset)) {
    if (readAscii(bytes, offset + 4, 4) === "IEND") {
      return true;
    }
  }
  return false;
}

function isCompleteHeif(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  for (let offset = 0; offset + 16 <= bytes.length;) {
    // A size of 1 means that a 64-bit size follows the type. A size of 0 means "to the end of the file".
    const declaredSize = view.getUint32(offset);
    const boxSize = declaredSize === 1 ? view.getUint32(offset + 12) : declaredSize;
    if (readAscii(bytes, offset + 4, 4) === "mdat") {
      return offset + boxSize <= bytes.length;
    }
    offset += boxSize || bytes.length;
  }
  return false;
}

/** Detects a truncated file from its container structure, without decoding it. */
export function isCompleteImage(bytes: Uint8Array, format: ImageFormat): boolean {
  switch (format) {
    case "jpeg":
      return isCompleteJpeg(bytes);
    case "png":
      return isCompletePng(bytes);
    case "webp":
      return createDataView(bytes).getUint32(4, true) + 8 <= bytes.length;
    case "gif":
      return bytes.subarray(-16).includes(0x3b);
    case "heic":
    case "avif":
      return isCompleteHeif(bytes);
  }
}
