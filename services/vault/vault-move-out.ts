import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { VaultEntry } from "@/models/vault";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { getPhotoFileName } from "@/services/naming/file-names";
import { getPrivatePhotoFile } from "@/services/photos/photo-source";
import { type BatchResult, runBatch } from "@/services/photos/run-batch";
import { findUnrecordedAsset } from "@/services/photos/unrecorded-asset";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import type { VaultFiles } from "./vault-files";
import type { VaultFolders } from "./vault-folders";
import type { VaultLock } from "./vault-lock";

export interface VaultMoveOut {
  /** Restores the same bytes, name and folder. It works on every tier. */
  moveEntriesOut(entries: readonly VaultEntry[], options?: JobOptions): Promise<BatchResult>;
  recoverMoves(): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "cryptography" | "fileSystem" | "photoLibrary">,
    Pick<Stores, "database" | "photoStore">,
    Pick<CoreServices, "photoFileService" | "photoService"> {
  vaultFiles: VaultFiles;
  vaultFolders: VaultFolders;
  vaultLock: VaultLock;
}

export function createVaultMoveOut(dependencies: Dependencies): VaultMoveOut {
  const { cryptography, fileSystem, photoLibrary, database, photoStore } = dependencies;
  const { photoFileService, photoService, vaultFiles, vaultFolders, vaultLock } = dependencies;

  async function assertHash(bytes: Uint8Array, entry: VaultEntry): Promise<void> {
    if ((await cryptography.computeSha256(bytes)) !== entry.sha256) {
      throw new AppError("photos.errors.damaged", `The restored copy of photo ${entry.photo.id} has another hash`);
    }
  }

  async function restoreToLibrary(entry: VaultEntry, bytes: Uint8Array): Promise<string> {
    const existingAssetId = await findUnrecordedAsset(dependencies, { ...entry.photo, sha256: entry.sha256 });
    const assetId = existingAssetId ?? (await photoFileService.saveToLibrary(bytes, getPhotoFileName(entry.photo)));
    await assertHash(await photoLibrary.readAsset(assetId), entry);
    return assetId;
  }

  /** A library that refuses the photo must not trap it in the vault, so private storage is the fallback. */
  async function restoreFile(entry: VaultEntry): Promise<Pick<Photo, "storage" | "assetUri">> {
    const bytes = await vaultFiles.readVerifiedImage(entry);
    if (!bytes) {
      throw new AppError("photos.errors.damaged", `The vault file of photo ${entry.photo.id} is missing or altered`);
    }
    await assertFreeSpace(fileSystem, 2 * bytes.length);
    const assetId = entry.photo.storage === "library" ? await restoreToLibrary(entry, bytes).catch(() => null) : null;
    if (assetId) {
      return { storage: "library", assetUri: assetId };
    }
    const file = getPrivatePhotoFile(entry.photo.id, entry.photo.format);
    await fileSystem.writeFile(file, bytes);
    await assertHash(await fileSystem.readFile(file), entry);
    return { storage: "private", assetUri: file.path };
  }

  /** A photo record alone is no proof: it can be left from the move in and point to the deleted asset. */
  async function isRestored(entry: VaultEntry): Promise<boolean> {
    const record = photoStore.getRecord(entry.photo.id);
    const bytes = record && (await photoFileService.readPhoto(record).catch(() => undefined));
    return bytes !== undefined && (await cryptography.computeSha256(bytes)) === entry.sha256;
  }

  async function finishMove(entry: VaultEntry): Promise<void> {
    const { photo, folder, sha256 } = entry;
    if (!(await isRestored(entry))) {
      const location = await restoreFile(entry).catch(async (error: unknown) => {
        await vaultFiles.setEntryState(entry, "moving-out", "stored");
        throw error;
      });
      if (folder) {
        vaultFolders.restoreFolder(folder);
      }
      if (photoStore.getRecord(photo.id)) {
        photoStore.updateRecord(photo.id, { ...location, sha256 });
      } else {
        photoService.addPhotos(photo.folderId, [{ ...photo, ...location, sha256 }]);
      }
    }
    await database.flushChanges();
    await vaultFiles.deleteEntry(entry, "moving-out");
  }

  function getEntryName(entry: VaultEntry): string {
    return entry.photo.displayName;
  }

  return {
    async moveEntriesOut(entries, options = {}) {
      vaultLock.assertUnlocked();
      return photoFileService.runWithFileLock(() =>
        runBatch(entries, getEntryName, options, async (entry) => {
          await vaultFiles.setEntryState(entry, "stored", "moving-out");
          await finishMove(entry);
        }),
      );
    },
    async recoverMoves() {
      await photoFileService.runWithFileLock(async () => {
        const { entries } = await vaultFiles.listEntries("moving-out");
        await runBatch(entries, getEntryName, {}, finishMove);
      });
    },
  };
}
