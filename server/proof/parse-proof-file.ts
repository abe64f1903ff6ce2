import { z } from "zod";
import { stampProofFileSchema, type StampProofFile } from "@/models/stamp-api";
import { describeError } from "@/server/describe-error";

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder drops the byte order mark that some editors add.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`The proof file is not UTF-8 JSON: ${describeError(error)}`, { cause: error });
  }
}

export function parseProofFile(bytes: Uint8Array): StampProofFile {
  const result = stampProofFileSchema.safeParse(parseJson(bytes));
  if (!result.success) {
    throw new Error(`The proof file has invalid fields:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
