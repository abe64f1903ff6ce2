/** `path` is relative to `root`, because the absolute location changes between launches on iOS. */
export interface FileRef {
  root: "documents" | "cache";
  path: string;
}

export interface FileInfo {
  bytes: number;
  modifiedAt: number;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

export interface DiskSpace {
  totalBytes: number;
  freeBytes: number;
}

/** Every write creates the missing parent directories. Most calls block the JavaScript thread on a phone. */
export interface FileSystem {
  /** Null if there is no such file. */
  getFileInfo(file: FileRef): Promise<FileInfo | null>;
  /** Empty if there is no such directory. It omits symbolic links to directories elsewhere. */
  listDirectory(directory: FileRef): Promise<DirectoryEntry[]>;
  readFile(file: FileRef): Promise<Uint8Array>;
  readFileRange(file: FileRef, offset: number, length: number): Promise<Uint8Array>;
  writeFile(file: FileRef, bytes: Uint8Array): Promise<void>;
  appendFile(file: FileRef, bytes: Uint8Array): Promise<void>;
  /** Rejects if `destination` exists. */
  copyFile(source: FileRef, destination: FileRef): Promise<void>;
  /** Atomic. Rejects if `destination` exists. */
  moveFile(source: FileRef, destination: FileRef): Promise<void>;
  /** Takes effect synchronously. Does nothing if there is no such file. */
  deleteFile(file: FileRef): Promise<void>;
  /** Does nothing unless `directory` exists and is empty. */
  deleteEmptyDirectory(directory: FileRef): Promise<void>;
  getDiskSpace(): Promise<DiskSpace>;
}

export function toDocumentRef(path: string): FileRef {
  return { root: "documents", path };
}

export function toCacheRef(path: string): FileRef {
  return { root: "cache", path };
}

/** The cache directories into which the Expo modules write their results. */
export const MODULE_OUTPUT_DIRECTORIES = {
  camera: "Camera",
  photoPicker: "ImagePicker",
  imageResizer: "ImageManipulator",
  printer: "Print",
} as const;
