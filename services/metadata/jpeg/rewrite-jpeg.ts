import { sumBy } from "lodash-es";
import { AppError } from "@/models/app-error";
import { detectImageFormat } from "@/services/imaging/image-format";
import { isCompleteImage } from "@/services/imaging/image-integrity";
import { parseJpegSegments } from "@/services/imaging/jpeg-segments";
import { concatBytes } from "@/utils/bytes";
import { encodeJpegHeader, getEncodedLength, hasSegmentType, type Segment, SEGMENT_TYPES } from "./jpeg-header";
import { adjustMpfIndex } from "./mpf-index";

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];

/**
 * Returns a copy of a JPEG with the header segments that `editSegments` returns. The scan and any data after it are
 * copied as they are. `editSegments` must return the segments that it keeps by reference.
 */
export function rewriteJpeg(bytes: Uint8Array, editSegments: (segments: readonly Segment[]) => Segment[]): Uint8Array {
  const segments = (detectImageFormat(bytes) === "jpeg" && parseJpegSegments(bytes)) || [];
  const scanStart = segments.at(-1)?.end;
  const hasFrame = segments.some(({ marker }) => FRAME_MARKERS.includes(marker));
  if (scanStart === undefined || !hasFrame || !isCompleteImage(bytes, "jpeg")) {
    throw new AppError("photos.errors.damaged", "bytes is not a complete JPEG file");
  }

  const editedSegments = editSegments(segments);
  const mpfSegment = segments.find((segment) => hasSegmentType(segment, SEGMENT_TYPES.mpf));
  if (mpfSegment && editedSegments.includes(mpfSegment)) {
    const index = editedSegments.indexOf(mpfSegment);
    editedSegments[index] = adjustMpfIndex(mpfSegment, {
      sizeDelta: encodeJpegHeader(editedSegments).length - scanStart,
      offsetDelta: sumBy(editedSegments.slice(index), getEncodedLength) - (scanStart - mpfSegment.start),
    });
  }
  return concatBytes([encodeJpegHeader(editedSegments), bytes.subarray(scanStart)]);
}
