import { createDataView } from "@/utils/bytes";
import type { Size } from "@/utils/size";

export const JPEG_MARKERS = { startOfScan: 0xda, endOfImage: 0xd9, app0: 0xe0, app1: 0xe1, app2: 0xe2, app13: 0xed };

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const MIN_FRAME_LENGTH = 6;

export interface JpegSegment {
  marker: number;
  /** The offset of the marker's 0xFF byte. */
  start: number;
  end: number;
  /** The bytes after the length field. */
  payload: Uint8Array;
}

interface JpegFrame extends Size {
  /** Identifies the coding process. */
  marker: number;
  componentCount: number;
}

/** Lists the header segments up to and including the first start-of-scan. Null if the header is malformed. */
export function parseJpegSegments(bytes: Uint8Array): JpegSegment[] | null {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  // Searching for each marker skips stray bytes between segments, as decoders do.
  let start = bytes.indexOf(0xff, 2);
  while (start >= 0 && start + 4 <= bytes.length) {
    const marker = view.getUint8(start + 1);
    if (marker === 0xff || marker === 0x00) {
      start = bytes.indexOf(0xff, start + 1);
      continue;
    }
    const end = start + 2 + view.getUint16(start + 2);
    if (end < start + 4 || end > bytes.length) {
      return null;
    }
    segments.push({ marker, start, end, payload: bytes.subarray(start + 4, end) });
    if (marker === JPEG_MARKERS.startOfScan) {
      return segments;
    }
    start = bytes.indexOf(0xff, end);
  }
  return null;
}

/** The size as stored, before any EXIF orientation. Null without a complete frame header. */
export function readJpegFrame(segments: readonly JpegSegment[]): JpegFrame | null {
  const segment = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!segment || segment.payload.length < MIN_FRAME_LENGTH) {
    return null;
  }
  const view = createDataView(segment.payload);
  return {
    marker: segment.marker,
    height: view.getUint16(1),
    width: view.getUint16(3),
    componentCount: view.getUint8(5),
  };
}
