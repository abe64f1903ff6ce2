import { AppError } from "@/models/app-error";
import type { FileSystem } from "@/platform/file-system";

/** Checking first is the only reliable test: the systems' own out-of-space errors are localized text. */
export async function assertFreeSpace(
  fileSystem: Pick<FileSystem, "getDiskSpace">,
  requiredBytes: number,
): Promise<void> {
  const { freeBytes } = await fileSystem.getDiskSpace();
  if (freeBytes < requiredBytes) {
    throw new AppError("storage.errors.diskFull", `freeBytes ${freeBytes} is less than requiredBytes ${requiredBytes}`);
  }
}
