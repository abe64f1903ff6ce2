import { AppError } from "@/models/app-error";
import { createDataView, readAscii } from "@/utils/bytes";
import { createSegment, type Segment, SEGMENT_TYPES } from "./jpeg-header";
import { TIFF_FIELD_LENGTH } from "./tiff-directory";

const IMAGE_LIST_TAG = 0xb002;
const IMAGE_ENTRY_LENGTH = 16;

interface HeaderChange {
  /** The change in the primary image's length. */
  sizeDelta: number;
  /** The change in the distance from the MPF segment, to which offsets are relative, to the images that follow. */
  offsetDelta: number;
}

function adjustImageEntries(tiff: Uint8Array, { sizeDelta, offsetDelta }: HeaderChange): void {
  const view = createDataView(tiff);
  const isLittleEndian = readAscii(tiff, 0, 2) === "II";
  const directoryStart = view.getUint32(4, isLittleEndian);
  const fieldCount = view.getUint16(directoryStart, isLittleEndian);
  for (let index = 0; index < fieldCount; index++) {
    const fieldStart = directoryStart + 2 + index * TIFF_FIELD_LENGTH;
    if (view.getUint16(fieldStart, isLittleEndian) !== IMAGE_LIST_TAG) {
      continue;
    }
    const listStart = view.getUint32(fieldStart + 8, isLittleEndian);
    const listEnd = listStart + view.getUint32(fieldStart + 4, isLittleEndian);
    for (let entryStart = listStart; entryStart < listEnd; entryStart += IMAGE_ENTRY_LENGTH) {
      const imageSize = view.getUint32(entryStart + 4, isLittleEndian);
      const imageOffset = view.getUint32(entryStart + 8, isLittleEndian);
      // An offset of 0 denotes the primary image.
      if (imageOffset === 0) {
        view.setUint32(entryStart + 4, imageSize + sizeDelta, isLittleEndian);
      } else {
        view.setUint32(entryStart + 8, imageOffset + offsetDelta, isLittleEndian);
      }
    }
    return;
  }
}

/** Keeps the Multi-Picture Format index, which locates gain maps and previews, valid after the header changes. */
export function adjustMpfIndex(segment: Segment, change: HeaderChange): Segment {
  const tiff = Uint8Array.from(segment.payload.subarray(SEGMENT_TYPES.mpf.identifier.length));
  try {
    adjustImageEntries(tiff, change);
  } catch (cause) {
    throw new AppError("metadata.errors.unwritable", "The MPF index points outside its segment", { cause });
  }
  return createSegment(SEGMENT_TYPES.mpf, tiff);
}
