import type { ExpandedTags } from "exifreader";
import { get } from "lodash-es";
import { createDataView, readAscii } from "@/utils/bytes";

const APPLE_BURST_TAG = 0x000b;
const APPLE_DIRECTORY_OFFSET = 14;
const ENTRY_LENGTH = 12;
const UUID_LENGTH = 36;

/** Apple's maker note is a big-endian TIFF directory whose offsets are relative to the note. */
function readAppleBurstId(makerNote: Uint8Array): string | null {
  if (makerNote.length < APPLE_DIRECTORY_OFFSET + 2 || readAscii(makerNote, 0, 9) !== "Apple iOS") {
    return null;
  }
  const view = createDataView(makerNote);
  const start = APPLE_DIRECTORY_OFFSET + 2;
  const end = Math.min(makerNote.length, start + view.getUint16(APPLE_DIRECTORY_OFFSET) * ENTRY_LENGTH);
  for (let offset = start; offset + ENTRY_LENGTH <= end; offset += ENTRY_LENGTH) {
    if (view.getUint16(offset) === APPLE_BURST_TAG) {
      const burstId = readAscii(makerNote, view.getUint32(offset + 8), UUID_LENGTH);
      return /^[\dA-F-]{36}$/i.test(burstId) ? burstId : null;
    }
  }
  return null;
}

/** Neither photo library exposes a burst identifier, so it comes from Google's XMP or Apple's maker note. */
export function readBurstId(tags: ExpandedTags): string | null {
  const makerNote = get(tags.exif, "MakerNote.value");
  const appleBurstId = Array.isArray(makerNote) ? readAppleBurstId(Uint8Array.from(makerNote)) : null;
  return tags.xmp?.BurstID?.description.slice(0, 2 * UUID_LENGTH) || appleBurstId;
}
