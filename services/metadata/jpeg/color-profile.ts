import { parseJpegSegments } from "@/services/imaging/jpeg-segments";
import { readAscii } from "@/utils/bytes";
import { getSegmentBodies, hasSegmentType, replaceSegments, SEGMENT_TYPES } from "./jpeg-header";
import { rewriteJpeg } from "./rewrite-jpeg";

/** The chunk's number and the chunk count precede the profile's header, which names the color space at offset 16. */
const COLOR_SPACE_OFFSET = 2 + 16;

/** The chunks of a JPEG's ICC profile. Empty if it has none, or a gray or CMYK one. */
export function readRgbProfile(bytes: Uint8Array): Uint8Array[] {
  const chunks = getSegmentBodies(parseJpegSegments(bytes) ?? [], SEGMENT_TYPES.icc);
  return chunks[0] && readAscii(chunks[0], COLOR_SPACE_OFFSET, 3) === "RGB" ? chunks : [];
}

/** Returns a copy of a JPEG without its EXIF and RGB profile, so that a decoder neither rotates nor converts it. */
export function removeRenderingHints(bytes: Uint8Array): Uint8Array {
  const types = readRgbProfile(bytes).length > 0 ? [SEGMENT_TYPES.exif, SEGMENT_TYPES.icc] : [SEGMENT_TYPES.exif];
  return rewriteJpeg(bytes, (segments) =>
    segments.filter((segment) => !types.some((type) => hasSegmentType(segment, type))),
  );
}

/** Returns a copy of a JPEG with `chunks` as its ICC profile. An empty list removes the profile. */
export function writeColorProfile(bytes: Uint8Array, chunks: readonly Uint8Array[]): Uint8Array {
  return rewriteJpeg(bytes, (segments) => replaceSegments(segments, SEGMENT_TYPES.icc, chunks));
}
