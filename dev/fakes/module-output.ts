import { type FileRef, type FileSystem, MODULE_OUTPUT_DIRECTORIES, toCacheRef } from "@/platform/file-system";

/** Writes a result where the real Expo module would. */
export async function writeModuleOutput(
  fileSystem: FileSystem,
  moduleName: keyof typeof MODULE_OUTPUT_DIRECTORIES,
  extension: string,
  bytes: Uint8Array,
): Promise<FileRef> {
  const file = toCacheRef(`${MODULE_OUTPUT_DIRECTORIES[moduleName]}/${crypto.randomUUID()}.${extension}`);
  await fileSystem.writeFile(file, bytes);
  return file;
}
