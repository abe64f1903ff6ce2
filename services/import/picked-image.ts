import { AppError } from "@/models/app-error";
import type { FileSystem } from "@/platform/file-system";
import type { PickedImage } from "@/platform/photo-picker";
import { type ImageMetadata, readImageMetadata } from "@/services/imaging/image-metadata";

const MAX_FILE_MEGABYTES = 200;

export function getPickedFileName(image: PickedImage): string {
  return image.fileName || image.file.path.replace(/^.*\//, "");
}

/** Throws an AppError for a file that is too large, damaged or not an image. */
export async function readPickedImage(
  fileSystem: FileSystem,
  image: PickedImage,
): Promise<{ bytes: Uint8Array; metadata: ImageMetadata }> {
  const fileInfo = await fileSystem.getFileInfo(image.file);
  if (!fileInfo) {
    throw new AppError("import.errors.copyLost", `The picker's copy ${image.file.path} does not exist`);
  }
  if (fileInfo.bytes > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new AppError("import.errors.tooLarge", `The file has ${fileInfo.bytes} bytes`, {
      values: { max: MAX_FILE_MEGABYTES },
    });
  }
  const bytes = await fileSystem.readFile(image.file);
  return { bytes, metadata: readImageMetadata(bytes, image) };
}
