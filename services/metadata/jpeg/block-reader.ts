import { AppError } from "@/models/app-error";

interface BlockReader {
  /** False once only zero padding remains. */
  hasMoreData(): boolean;
  readBytes(length: number): Uint8Array;
  /** Reads a big-endian unsigned integer of `length` bytes. */
  readInteger(length: number): number;
  /** May pass the end, because writers often omit a block's last padding byte. */
  skipPadding(length: number): void;
}

/** Reads an existing metadata block in sequence. `blockName` is for the error that a truncated block causes. */
export function createBlockReader(block: Uint8Array, blockName: string): BlockReader {
  let offset = 0;

  function readBytes(length: number): Uint8Array {
    if (offset + length > block.length) {
      throw new AppError("metadata.errors.unwritable", `The ${blockName} block is truncated at offset ${offset}`);
    }
    offset += length;
    return block.subarray(offset - length, offset);
  }

  return {
    hasMoreData: () => block.subarray(offset).some((byte) => byte !== 0),
    readBytes,
    readInteger: (length) => readBytes(length).reduce((value, byte) => value * 256 + byte, 0),
    skipPadding(length) {
      offset += length;
    },
  };
}
