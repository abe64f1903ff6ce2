import { noop } from "lodash-es";
import { type FileRef, MODULE_OUTPUT_DIRECTORIES, toCacheRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import { createTimeSlicer } from "@/utils/time-slicing";
import {
  getDerivedDirectory,
  parseOwnerId,
  TEMP_DIRECTORIES,
  TEMP_FILE_KINDS,
  type TempFileKind,
} from "./cache-layout";

/** An Android receiver can read a shared file long after the share sheet closes. */
export const SHARED_FILE_LEASE_MS = 60 * 60 * 1000;

/** Protects a job's files from the cache cleaner. Leases exist only in memory, so they end with the process. */
export interface TempFileLease {
  /** A unique location whose file is deleted when the lease ends. */
  createTempFile(kind: TempFileKind, fileName: string): FileRef;
  /** A stable location for a reusable file derived from the record `ownerId`. It outlives the lease. */
  getDerivedFile(kind: TempFileKind, ownerId: string, fileName: string): FileRef;
  /** Call before a module writes: the file's name is unknown until the module returns. */
  retainModuleOutput(moduleName: keyof typeof MODULE_OUTPUT_DIRECTORIES): void;
  releaseFiles(): Promise<void>;
}

export interface TempFileService {
  acquireLease(): TempFileLease;
  runWithLease<Result>(job: (lease: TempFileLease) => Promise<Result>): Promise<Result>;
  /** A location for a copy of the record `ownerId` that another app will read. It is leased for an hour. */
  createSharedFile(ownerId: string, fileName: string): FileRef;
  /** Deletes the derived and shared files of these records, leased or not. */
  deleteOwnedFiles(ownerIds: readonly string[]): Promise<void>;
  isLeased(cachePath: string): boolean;
  hasActiveLease(): boolean;
}

export function createTempFileService({
  fileSystem,
  cryptography,
  clock,
}: Pick<Platform, "fileSystem" | "cryptography" | "clock">): TempFileService {
  /** The paths of each active lease. A directory's lease covers everything in it. */
  const activeLeases = new Set<Set<string>>();
  const expiryTimeBySharedPath = new Map<string, number>();

  async function deleteJobDirectory(path: string): Promise<void> {
    for (const entry of await fileSystem.listDirectory(toCacheRef(path))) {
      await fileSystem.deleteFile(toCacheRef(`${path}/${entry.name}`));
    }
    await fileSystem.deleteEmptyDirectory(toCacheRef(path));
  }

  function acquireLease(): TempFileLease {
    const leasedPaths = new Set<string>();
    const temporaryPaths: string[] = [];
    activeLeases.add(leasedPaths);

    return {
      createTempFile(kind, fileName) {
        const path = `${TEMP_DIRECTORIES[kind]}/${cryptography.createUuid()}`;
        leasedPaths.add(path);
        temporaryPaths.push(path);
        return toCacheRef(`${path}/${fileName}`);
      },
      getDerivedFile(kind, ownerId, fileName) {
        const path = `${getDerivedDirectory(kind)}/${ownerId}_${fileName}`;
        leasedPaths.add(path);
        return toCacheRef(path);
      },
      retainModuleOutput(moduleName) {
        leasedPaths.add(MODULE_OUTPUT_DIRECTORIES[moduleName]);
      },
      async releaseFiles() {
        // A file that fails to delete is left to the cleaner and must not fail the job.
        await Promise.allSettled(temporaryPaths.map(deleteJobDirectory));
        activeLeases.delete(leasedPaths);
      },
    };
  }

  function isLeased(path: string): boolean {
    const expiryTime = expiryTimeBySharedPath.get(path);
    const isShared = expiryTime !== undefined && clock.getCurrentTime() < expiryTime;
    if (isShared || [...activeLeases].some((leasedPaths) => leasedPaths.has(path))) {
      return true;
    }
    return path.includes("/") && isLeased(path.slice(0, path.lastIndexOf("/")));
  }

  async function deleteOwnedFiles(ownerIds: readonly string[]): Promise<void> {
    const ownerIdSet = new Set(ownerIds);
    const yieldIfSliceElapsed = createTimeSlicer();
    for (const parentPath of [TEMP_DIRECTORIES.shareCopies, ...TEMP_FILE_KINDS.map(getDerivedDirectory)]) {
      for (const { name, isDirectory } of await fileSystem.listDirectory(toCacheRef(parentPath))) {
        if (ownerIdSet.has(parseOwnerId(name))) {
          const path = `${parentPath}/${name}`;
          await (isDirectory ? deleteJobDirectory(path) : fileSystem.deleteFile(toCacheRef(path))).catch(noop);
          await yieldIfSliceElapsed();
        }
      }
    }
  }

  return {
    acquireLease,
    async runWithLease(job) {
      const lease = acquireLease();
      try {
        return await job(lease);
      } finally {
        await lease.releaseFiles();
      }
    },
    createSharedFile(ownerId, fileName) {
      const path = `${TEMP_DIRECTORIES.shareCopies}/${ownerId}_${cryptography.createUuid()}`;
      expiryTimeBySharedPath.set(path, clock.getCurrentTime() + SHARED_FILE_LEASE_MS);
      return toCacheRef(`${path}/${fileName}`);
    },
    deleteOwnedFiles,
    isLeased,
    hasActiveLease: () => activeLeases.size > 0,
  };
}
