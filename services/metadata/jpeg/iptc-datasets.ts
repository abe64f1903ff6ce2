import { AppError } from "@/models/app-error";
import { concatBytes } from "@/utils/bytes";
import { encodeUint16, encodeUint32 } from "./big-endian";
import { createBlockReader } from "./block-reader";

export const DATASET_IDS = { characterSet: 0x015a, recordVersion: 0x0200, keyword: 0x0219, caption: 0x0278 };

const TAG_MARKER = 0x1c;
/** With this bit set, the other bits give the size of the real length field, which follows. */
const EXTENDED_LENGTH_FLAG = 0x8000;

export interface IptcDataset {
  /** The record number in the high byte and the dataset number in the low byte. */
  id: number;
  value: Uint8Array;
}

export function parseIptcDatasets(block: Uint8Array): IptcDataset[] {
  const reader = createBlockReader(block, "IPTC");
  const datasets: IptcDataset[] = [];
  while (reader.hasMoreData()) {
    if (reader.readInteger(1) !== TAG_MARKER) {
      throw new AppError("metadata.errors.unwritable", `The IPTC dataset at index ${datasets.length} has no marker`);
    }
    const id = reader.readInteger(2);
    const lengthField = reader.readInteger(2);
    const isExtended = lengthField >= EXTENDED_LENGTH_FLAG;
    const length = isExtended ? reader.readInteger(lengthField - EXTENDED_LENGTH_FLAG) : lengthField;
    datasets.push({ id, value: reader.readBytes(length) });
  }
  return datasets;
}

function encodeLength(length: number): Uint8Array {
  return length < EXTENDED_LENGTH_FLAG
    ? encodeUint16(length)
    : concatBytes([encodeUint16(EXTENDED_LENGTH_FLAG + 4), encodeUint32(length)]);
}

export function encodeIptcDatasets(datasets: readonly IptcDataset[]): Uint8Array {
  return concatBytes(
    datasets.flatMap(({ id, value }) => [
      Uint8Array.of(TAG_MARKER),
      encodeUint16(id),
      encodeLength(value.length),
      value,
    ]),
  );
}
