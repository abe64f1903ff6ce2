import { minBy } from "lodash-es";
import { type FileRef, type FileSystem, MODULE_OUTPUT_DIRECTORIES, toCacheRef } from "@/platform/file-system";
import { isCompleteImage } from "@/services/imaging/image-integrity";

/** File systems may round a modification time down to whole seconds. */
const TIMESTAMP_TOLERANCE_MS = 1000;

/** Finds the first complete image that the camera wrote after `shutterTime` and that is still in the cache. */
export async function findCameraOutput(fileSystem: FileSystem, shutterTime: number): Promise<FileRef | null> {
  const candidates: { file: FileRef; modifiedAt: number }[] = [];
  for (const { name } of await fileSystem.listDirectory(toCacheRef(MODULE_OUTPUT_DIRECTORIES.camera))) {
    const file = toCacheRef(`${MODULE_OUTPUT_DIRECTORIES.camera}/${name}`);
    const modifiedAt = (await fileSystem.getFileInfo(file))?.modifiedAt ?? 0;
    if (
      modifiedAt >= shutterTime - TIMESTAMP_TOLERANCE_MS &&
      isCompleteImage(await fileSystem.readFile(file), "jpeg")
    ) {
      candidates.push({ file, modifiedAt });
    }
  }
  return minBy(candidates, "modifiedAt")?.file ?? null;
}
