import { sumBy } from "lodash-es";
import type { FileInfo, FileRef, FileSystem } from "@/platform/file-system";
import { concatBytes } from "@/utils/bytes";
import type { Controls } from "./controls";
import type { DeviceStorage } from "./device-storage";
import { createDirectoryTree, splitPath } from "./directory-tree";
import { createFakeClock } from "./fake-clock";

/** The system, other apps and the photo library. */
const OTHER_DATA_BYTES = 21_000_000_000;

interface Chunk {
  contentKey: string;
  length: number;
}

interface StoredFile extends FileInfo {
  chunks: Chunk[];
}

export interface FakeFileSystem extends FileSystem {
  /** Deletes the whole cache directory, as the operating system may at any time. */
  purgeCache(): Promise<void>;
}

function toKey({ root, path }: FileRef): string {
  return path ? `${root}/${path}` : root;
}

export async function createFakeFileSystem(storage: DeviceStorage, controls: Controls): Promise<FakeFileSystem> {
  const fileTable = storage.openTable<StoredFile>("files");
  const contentTable = storage.openTable<Uint8Array>("contents");
  const clock = createFakeClock(controls);
  const files = await fileTable.readAll();
  const tree = createDirectoryTree();
  let usedBytes = OTHER_DATA_BYTES + sumBy([...files.values()], "bytes");
  files.forEach((_, key) => tree.addEntry(key, false));

  function requireFile(file: FileRef): StoredFile {
    const storedFile = files.get(toKey(file));
    if (!storedFile) {
      throw new Error(`ENOENT: ${toKey(file)}`);
    }
    return storedFile;
  }

  function assertAbsent(file: FileRef): void {
    if (files.has(toKey(file))) {
      throw new Error(`EEXIST: ${toKey(file)}`);
    }
  }

  function updateIndex(changes: [key: string, file: StoredFile | undefined][]): Promise<void> {
    for (const [key, file] of changes) {
      usedBytes += (file?.bytes ?? 0) - (files.get(key)?.bytes ?? 0);
      if (file) {
        files.set(key, file);
        tree.addEntry(key, false);
      } else if (files.delete(key)) {
        tree.removeEntry(key);
      }
    }
    return fileTable.writeValues(changes);
  }

  async function replaceFile(key: string, file: StoredFile | undefined): Promise<void> {
    const unusedChunks = (files.get(key)?.chunks ?? []).filter((chunk) => !file?.chunks.includes(chunk));
    await Promise.all([
      updateIndex([[key, file]]),
      contentTable.writeValues(unusedChunks.map(({ contentKey }) => [contentKey, undefined])),
    ]);
  }

  async function writeChunk(file: FileRef, bytes: Uint8Array, mode: "replace" | "append"): Promise<void> {
    if (usedBytes + bytes.length > controls.getState().diskCapacityBytes) {
      throw new Error(`ENOSPC: ${toKey(file)}`);
    }
    const chunk = { contentKey: crypto.randomUUID(), length: bytes.length };
    await contentTable.writeValues([[chunk.contentKey, new Uint8Array(bytes)]]);
    const chunks = mode === "append" ? [...(files.get(toKey(file))?.chunks ?? []), chunk] : [chunk];
    await replaceFile(toKey(file), { chunks, bytes: sumBy(chunks, "length"), modifiedAt: clock.getCurrentTime() });
  }

  async function readFileRange(file: FileRef, offset: number, length: number): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    let chunkStart = 0;
    for (const chunk of requireFile(file).chunks) {
      if (chunkStart < offset + length && chunkStart + chunk.length > offset) {
        const bytes = await contentTable.readValue(chunk.contentKey);
        if (!bytes) {
          throw new Error(`ENOENT: ${toKey(file)}`);
        }
        parts.push(bytes.subarray(Math.max(0, offset - chunkStart), offset + length - chunkStart));
      }
      chunkStart += chunk.length;
    }
    return concatBytes(parts);
  }

  return {
    readFileRange,
    async getFileInfo(file) {
      const storedFile = files.get(toKey(file));
      return storedFile ? { bytes: storedFile.bytes, modifiedAt: storedFile.modifiedAt } : null;
    },
    listDirectory: async (directory) => tree.listEntries(toKey(directory)),
    readFile: (file) => readFileRange(file, 0, Infinity),
    writeFile: (file, bytes) => writeChunk(file, bytes, "replace"),
    appendFile: (file, bytes) => writeChunk(file, bytes, "append"),
    async copyFile(source, destination) {
      assertAbsent(destination);
      await writeChunk(destination, await readFileRange(source, 0, Infinity), "replace");
    },
    async moveFile(source, destination) {
      assertAbsent(destination);
      await updateIndex([
        [toKey(destination), requireFile(source)],
        [toKey(source), undefined],
      ]);
    },
    async deleteFile(file) {
      if (splitPath(file.path).name === controls.getState().undeletableFileName) {
        throw new Error(`EPERM: ${toKey(file)}`);
      }
      // Like unlink, it returns before the change is durable.
      void replaceFile(toKey(file), undefined);
    },
    async deleteEmptyDirectory(directory) {
      if (tree.isEmptyDirectory(toKey(directory))) {
        tree.removeEntry(toKey(directory));
      }
    },
    async getDiskSpace() {
      const totalBytes = controls.getState().diskCapacityBytes;
      return { totalBytes, freeBytes: Math.max(0, totalBytes - usedBytes) };
    },
    async purgeCache() {
      tree.removeEntry("cache");
      await Promise.all(
        [...files.keys()].filter((key) => key.startsWith("cache/")).map((key) => replaceFile(key, undefined)),
      );
    },
  };
}
