import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { createNativeError, getPhonePath, IS_IOS, phone, readFileUri } from "../phone";

export const FileMode = { ReadOnly: "r" };

class FileSystemEntry {
  constructor(uri) {
    // On Android, java.net.URI parses it.
    if (!IS_IOS && /[[\]|^\s]/.test(uri)) {
      throw new Error(`Illegal character in path: ${uri}`);
    }
    this.uri = uri;
    this.path = path.resolve(fileURLToPath(uri));
    this.name = path.basename(this.path);
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  get parentDirectory() {
    return new Directory(pathToFileURL(path.dirname(this.path)).href);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends FileSystemEntry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get lastModified() {
    return this.stats ? Math.floor(this.stats.mtimeMs) : null;
  }

  async bytes() {
    return readFileUri(this.uri);
  }

  /** It does not create the parent directory. */
  write(bytes, { append = false } = {}) {
    fs.writeFileSync(this.path, bytes, { flag: append ? "a" : "w" });
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    if (destination.exists) {
      throw createNativeError("ERR_DESTINATION_ALREADY_EXISTS");
    }
    fs.renameSync(this.path, destination.path);
  }
}

export class Directory extends FileSystemEntry {
  constructor(uri) {
    super(uri.replace(/\/?$/, "/"));
  }

  static async pickDirectoryAsync() {
    if (phone.cancelledDialog === "directory") {
      throw createNativeError("ERR_PICKER_CANCELLED");
    }
    return {
      createFile: (fileName, mimeType) => ({
        write: (bytes) => void phone.host.systemUi.deliverFile({ channel: "save", fileName, mimeType, bytes }),
      }),
    };
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw createNativeError("ERR_UNABLE_TO_CREATE");
    }
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  /** Android's version, which compares canonical paths and accepts an existing directory. */
  createDirectory(name) {
    const childPath = path.join(this.path, name);
    fs.mkdirSync(childPath, { recursive: true });
    if (path.dirname(fs.realpathSync(childPath)) !== fs.realpathSync(this.path)) {
      throw createNativeError("ERR_UNABLE_TO_CREATE");
    }
  }

  /** Only Android follows a symbolic link. */
  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = this.uri + encodeURIComponent(entry.name);
      const isDirectory = IS_IOS ? entry.isDirectory() : new Directory(uri).exists;
      return isDirectory ? new Directory(uri) : new File(uri);
    });
  }
}

export const Paths = {
  cache: new Directory(pathToFileURL(getPhonePath("cache")).href),
  document: new Directory(pathToFileURL(getPhonePath("documents")).href),
  totalDiskSpace: 64_000_000_000,
  availableDiskSpace: 40_000_000_000,
  info(uri) {
    const { stats } = new FileSystemEntry(uri);
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};
