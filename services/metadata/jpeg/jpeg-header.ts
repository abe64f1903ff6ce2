import { findLastIndex } from "lodash-es";
import { AppError } from "@/models/app-error";
import { JPEG_MARKERS, type JpegSegment } from "@/services/imaging/jpeg-segments";
import { concatBytes, readAscii } from "@/utils/bytes";
import { encodeUint16 } from "./big-endian";

/** The 16-bit length field counts its own two bytes. */
export const MAX_PAYLOAD_LENGTH = 0xffff - 2;

const START_OF_IMAGE = Uint8Array.of(0xff, 0xd8);

export type Segment = Pick<JpegSegment, "marker" | "payload">;

/** Several formats share a marker, so a payload starts with an ASCII identifier. */
export interface SegmentType {
  marker: number;
  identifier: string;
}

export const SEGMENT_TYPES = {
  exif: { marker: JPEG_MARKERS.app1, identifier: "Exif\0\0" },
  xmp: { marker: JPEG_MARKERS.app1, identifier: "http://ns.adobe.com/xap/1.0/\0" },
  extendedXmp: { marker: JPEG_MARKERS.app1, identifier: "http://ns.adobe.com/xmp/extension/\0" },
  icc: { marker: JPEG_MARKERS.app2, identifier: "ICC_PROFILE\0" },
  mpf: { marker: JPEG_MARKERS.app2, identifier: "MPF\0" },
  photoshop: { marker: JPEG_MARKERS.app13, identifier: "Photoshop 3.0\0" },
} satisfies Record<string, SegmentType>;

export function hasSegmentType({ marker, payload }: Segment, type: SegmentType): boolean {
  return marker === type.marker && readAscii(payload, 0, type.identifier.length) === type.identifier;
}

export function createSegment(type: SegmentType, body: Uint8Array): Segment {
  return { marker: type.marker, payload: concatBytes([new TextEncoder().encode(type.identifier), body]) };
}

/** A body is a payload without its identifier. */
export function getSegmentBodies(segments: readonly Segment[], type: SegmentType): Uint8Array[] {
  return segments
    .filter((segment) => hasSegmentType(segment, type))
    .map((segment) => segment.payload.subarray(type.identifier.length));
}

/** Puts `bodies` where the first segment of `type` was, or else in marker order among the application segments. */
export function replaceSegments(
  segments: readonly Segment[],
  type: SegmentType,
  bodies: readonly Uint8Array[],
): Segment[] {
  const existingIndex = segments.findIndex((segment) => hasSegmentType(segment, type));
  const precedingIndex = findLastIndex(segments, ({ marker }) => marker >= JPEG_MARKERS.app0 && marker <= type.marker);
  const index = existingIndex >= 0 ? existingIndex : precedingIndex + 1;
  return [
    ...segments.slice(0, index),
    ...bodies.map((body) => createSegment(type, body)),
    ...segments.slice(index).filter((segment) => !hasSegmentType(segment, type)),
  ];
}

export function getEncodedLength(segment: Segment): number {
  return 4 + segment.payload.length;
}

export function encodeJpegHeader(segments: readonly Segment[]): Uint8Array {
  const parts = segments.flatMap(({ marker, payload }) => {
    if (payload.length > MAX_PAYLOAD_LENGTH) {
      throw new AppError(
        "metadata.errors.unwritable",
        `A payload of ${payload.length} bytes exceeds the segment limit of ${MAX_PAYLOAD_LENGTH}`,
      );
    }
    return [Uint8Array.of(0xff, marker), encodeUint16(payload.length + 2), payload];
  });
  return concatBytes([START_OF_IMAGE, ...parts]);
}
