import { readdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";

export function readDirectoryAsync(uri) {
  return readdir(fileURLToPath(uri));
}
