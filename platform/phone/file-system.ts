import { type File, FileMode, Paths } from "expo-file-system";
import type { FileRef, FileSystem } from "@/platform/file-system";
import { toExpoDirectory, toExpoFile } from "./file-uris";
import { listDirectory } from "./list-directory";

function prepareDestination(destination: FileRef): File {
  const file = toExpoFile(destination);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileSystem: FileSystem = {
  async getFileInfo(fileRef) {
    const file = toExpoFile(fileRef);
    return file.exists ? { bytes: file.size, modifiedAt: file.lastModified ?? 0 } : null;
  },
  listDirectory: async (directory) => listDirectory(toExpoDirectory(directory)),
  readFile: async (file) => toExpoFile(file).bytes(),
  async readFileRange(file, offset, length) {
    const handle = toExpoFile(file).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  writeFile: async (file, bytes) => prepareDestination(file).write(bytes),
  appendFile: async (file, bytes) => prepareDestination(file).write(bytes, { append: true }),
  copyFile: async (source, destination) => toExpoFile(source).copy(prepareDestination(destination)),
  moveFile: async (source, destination) => toExpoFile(source).move(prepareDestination(destination)),
  async deleteFile(fileRef) {
    const file = toExpoFile(fileRef);
    if (file.exists) {
      file.delete();
    }
  },
  async deleteEmptyDirectory(directoryRef) {
    const directory = toExpoDirectory(directoryRef);
    // delete() is recursive and follows links on Android, so the check must be synchronous and include links.
    if (directory.exists && directory.list().length === 0) {
      directory.delete();
    }
  },
  getDiskSpace: async () => ({ totalBytes: Paths.totalDiskSpace, freeBytes: Paths.availableDiskSpace }),
};
