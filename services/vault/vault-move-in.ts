import { noop, partition, uniq } from "lodash-es";
import { AppError, hasErrorCode } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { VaultEntry } from "@/models/vault";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { detectImageFormat } from "@/services/imaging/image-format";
import { deleteAssets } from "@/services/photos/delete-assets";
import type { BatchResult } from "@/services/photos/run-batch";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import { type JobOptions, throwIfAborted } from "@/utils/job";
import { createTimeSlicer } from "@/utils/time-slicing";
import { type PendingEntryDependencies, resolvePendingEntries, type SourceState } from "./pending-entries";
import type { VaultLock } from "./vault-lock";

/** What the user must know before confirming. */
export interface MoveInPreview {
  /** Includes the copies and kept versions of the requested photos. */
  photoCount: number;
  hasRelatedPhotos: boolean;
  hasLivePhotos: boolean;
  /** The finished PDFs that show any of the photos. */
  pdfNames: string[];
}

export interface MoveInResult extends BatchResult {
  /** True if a photo was a private copy, whose original may still be in the library. */
  hasPrivateCopies: boolean;
}

interface MoveInOptions extends JobOptions {
  /** The folder to hide once it is empty. */
  folderId?: string;
}

export interface VaultMoveIn {
  previewMove(photoIds: readonly string[]): Promise<MoveInPreview>;
  /** A refused prompt or an abort rolls everything back. */
  movePhotosIn(photoIds: readonly string[], options?: MoveInOptions): Promise<MoveInResult>;
  recoverMoves(): Promise<void>;
}

interface Dependencies
  extends
    PendingEntryDependencies,
    Pick<Platform, "cryptography" | "fileSystem" | "photoLibrary">,
    Pick<Stores, "folderStore" | "revisionStore">,
    Pick<CoreServices, "entitlementService"> {
  vaultLock: VaultLock;
}

export function createVaultMoveIn(dependencies: Dependencies): VaultMoveIn {
  const { cryptography, fileSystem, photoLibrary, database, folderStore, photoStore, revisionStore } = dependencies;
  const { entitlementService, photoFileService, vaultFiles, vaultFolders, vaultLock } = dependencies;

  function collectWithCopies(photoIds: readonly string[]): Photo[] {
    const ids = new Set(photoIds);
    const copyIds = getIds(
      photoStore.listRecords().filter((photo) => !ids.has(photo.id) && ids.has(photo.sourcePhotoId ?? "")),
    );
    return copyIds.length > 0 ? collectWithCopies([...ids, ...copyIds]) : photoStore.getRecords([...ids]);
  }

  async function copyIntoVault(photo: Photo, movingFolderId?: string): Promise<void> {
    await assertFreeSpace(fileSystem, photo.bytes);
    const bytes = await photoFileService.readPhoto(photo);
    const sha256 = await cryptography.computeSha256(bytes);
    const folder = folderStore.getRecord(photo.folderId);
    const entry: VaultEntry = {
      formatVersion: 1,
      // Another app may have edited the asset. An edited HEIC can be a JPEG.
      photo:
        sha256 === photo.sha256
          ? photo
          : { ...photo, bytes: bytes.length, format: detectImageFormat(bytes) ?? photo.format, phash: null },
      folder: folder ? { ...folder, inVault: folder.id === movingFolderId } : null,
      sha256,
    };
    await vaultFiles.writeEntry(entry, bytes);
    if (!(await vaultFiles.readVerifiedImage(entry))) {
      throw new AppError("photos.errors.damaged", `The vault copy of photo ${photo.id} has another hash`);
    }
  }

  /** Returns the states that the deletion proves, by asset id. */
  async function deleteSources(photos: readonly Photo[]): Promise<Map<string, SourceState>> {
    const [libraryPhotos, privatePhotos] = partition(photos, (photo) => photo.storage === "library");
    const { wasRefused, deletedAssetIds, missingAssetIds } = await deleteAssets(
      photoLibrary,
      libraryPhotos.map((photo) => photo.assetUri),
    );
    for (const photo of wasRefused ? [] : privatePhotos) {
      // A file that remains is rolled back and reported as not hidden.
      await fileSystem.deleteFile(toDocumentRef(photo.assetUri)).catch(noop);
    }
    return new Map([
      ...deletedAssetIds.map((assetId) => [assetId, "deleted"] as const),
      // These became invisible before the prompt, so the app has not deleted them.
      ...missingAssetIds.map((assetId) => [assetId, "present"] as const),
    ]);
  }

  async function movePhotos(
    photos: readonly Photo[],
    { folderId, signal, onProgress }: MoveInOptions,
  ): Promise<MoveInResult> {
    const yieldIfSliceElapsed = createTimeSlicer();
    const errorsByPhotoId = new Map<string, unknown>();
    let sourceStates: Map<string, SourceState> | undefined;
    let movedPhotos: Photo[];
    try {
      for (const [index, photo] of photos.entries()) {
        await copyIntoVault(photo, folderId).catch((error: unknown) => {
          if (hasErrorCode(error, "storage.errors.diskFull")) {
            throw error;
          }
          errorsByPhotoId.set(photo.id, error);
        });
        onProgress?.({ completedCount: index + 1, totalCount: photos.length });
        await yieldIfSliceElapsed();
        throwIfAborted(signal);
      }
      sourceStates = await deleteSources(photos.filter((photo) => !errorsByPhotoId.has(photo.id)));
    } finally {
      movedPhotos = await resolvePendingEntries(dependencies, sourceStates);
    }
    const movedIds = new Set(getIds(movedPhotos));
    const notHiddenError = new AppError("vault.errors.notHidden", "The source was not deleted");
    return {
      succeededCount: movedPhotos.length,
      hasPrivateCopies: movedPhotos.some((photo) => photo.storage === "private"),
      skippedItems: photos
        .filter((photo) => !movedIds.has(photo.id))
        .map((photo) => ({ name: photo.displayName, error: errorsByPhotoId.get(photo.id) ?? notHiddenError })),
    };
  }

  return {
    async previewMove(photoIds) {
      const photos = collectWithCopies(photoIds);
      const libraryPhotos = photos.filter((photo) => photo.storage === "library");
      const livePhotoFlags = await Promise.all(
        libraryPhotos.map((photo) => photoLibrary.isLivePhoto(photo.assetUri).catch(() => false)),
      );
      const revisions = revisionStore
        .listRecords()
        .filter((revision) => photos.some((photo) => photo.id in revision.photoNumbers));
      return {
        photoCount: photos.length,
        hasRelatedPhotos: photos.length > photoIds.length,
        hasLivePhotos: livePhotoFlags.includes(true),
        pdfNames: uniq(revisions.map((revision) => revision.name)),
      };
    },
    async movePhotosIn(photoIds, options = {}) {
      entitlementService.assertFeatureAccess("vault");
      if (!(await vaultLock.getStatus()).hasPin) {
        throw new AppError("vault.errors.locked", "The vault has no PIN");
      }
      const result = await photoFileService.runWithFileLock(() => movePhotos(collectWithCopies(photoIds), options));
      if (options.folderId && photoIds.length === 0) {
        vaultFolders.hideFolderIfEmpty(options.folderId);
        await database.flushChanges();
      }
      return result;
    },
    async recoverMoves() {
      await photoFileService.runWithFileLock(() => resolvePendingEntries(dependencies));
    },
  };
}
