import { JPEG_MARKERS } from "@/services/imaging/jpeg-segments";
import { type CaptureMetadata, encodeCaptureExif } from "./capture-exif";
import { replaceSegments, type Segment, SEGMENT_TYPES } from "./jpeg-header";
import { rewriteJpeg } from "./rewrite-jpeg";

const ADOBE_MARKER = 0xee;
/** JFIF, the ICC profile and gain map index, and Adobe's colour transform. */
const RENDERING_MARKERS = [JPEG_MARKERS.app0, JPEG_MARKERS.app2, ADOBE_MARKER];

/** Any other application segment or comment could hold a location. */
function affectsRendering({ marker }: Segment): boolean {
  return marker < JPEG_MARKERS.app0 || RENDERING_MARKERS.includes(marker);
}

/**
 * Returns a copy of a freshly encoded, upright JPEG whose only descriptive metadata is `capture`. It is not for camera
 * originals: their orientation would be reset, and data after the image, such as a motion clip, would remain.
 */
export function writeCaptureMetadata(bytes: Uint8Array, capture: CaptureMetadata): Uint8Array {
  return rewriteJpeg(bytes, (segments) =>
    replaceSegments(segments.filter(affectsRendering), SEGMENT_TYPES.exif, [encodeCaptureExif(capture)]),
  );
}
