import { sumBy } from "lodash-es";
import { AppError } from "@/models/app-error";
import { detectImageFormat } from "@/services/imaging/image-format";
import { isCompleteImage } from "@/services/imaging/image-integrity";
import { parseJpegSegments, readJpegFrame } from "@/services/imaging/jpeg-segments";
import { concatBytes } from "@/utils/bytes";
import { encodeJpegHeader, getEncodedLength, hasSegmentType, type Segment, SEGMENT_TYPES } from "./jpeg-header";
import { adjustMpfIndex } from "./mpf-index";

/**
 * Returns a copy of a JPEG with the header segments that `editSegments` returns. The scan and any data after it are
 * copied as they are. `editSegments` must return the segments that it keeps by reference.
 */
export function rewriteJpeg(bytes: Uint8Array, editSegments: (segments: readonly Segment[]) => Segment[]): Uint8Array {
  const segments = (detectImageFormat(bytes) === "jpeg" && parseJpegSegments(bytes)) || [];
  const scanStart = segments.at(-1)?.end;
  if (scanStart === undefined || !readJpegFrame(segments) || !isCompleteImage(bytes, "jpeg")) {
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
