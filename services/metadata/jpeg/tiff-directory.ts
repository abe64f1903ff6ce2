import { sortBy } from "lodash-es";
import { concatBytes } from "@/utils/bytes";
import { encodeUint16, encodeUint32 } from "./big-endian";

export const TIFF_FIELD_LENGTH = 12;

const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };
const INLINE_VALUE_LENGTH = 4;

export interface TiffField {
  tag: number;
  type: keyof typeof FIELD_TYPES;
  count: number;
  value: Uint8Array;
}

export function createAsciiField(tag: number, text: string): TiffField {
  const value = new TextEncoder().encode(`${text}\0`);
  return { tag, type: "ascii", count: value.length, value };
}

/** The field count, the fields and the next directory's offset, without the values that follow them. */
export function getDirectoryLength(fieldCount: number): number {
  return 2 + fieldCount * TIFF_FIELD_LENGTH + 4;
}

/** Encodes a big-endian directory, followed by its longer values, to be stored `offset` bytes into the TIFF data. */
export function encodeTiffDirectory(fields: readonly TiffField[], offset: number): Uint8Array {
  const directoryParts = [encodeUint16(fields.length)];
  const valueParts: Uint8Array[] = [];
  let valueOffset = offset + getDirectoryLength(fields.length);
  for (const { tag, type, count, value } of sortBy(fields, "tag")) {
    directoryParts.push(encodeUint16(tag), encodeUint16(FIELD_TYPES[type]), encodeUint32(count));
    if (value.length <= INLINE_VALUE_LENGTH) {
      directoryParts.push(value, new Uint8Array(INLINE_VALUE_LENGTH - value.length));
    } else {
      // Offsets must be even.
      const padding = new Uint8Array(value.length % 2);
      directoryParts.push(encodeUint32(valueOffset));
      valueParts.push(value, padding);
      valueOffset += value.length + padding.length;
    }
  }
  return concatBytes([...directoryParts, encodeUint32(0), ...valueParts]);
}
