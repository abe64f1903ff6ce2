import { partition, uniq } from "lodash-es";
import { AppError, hasErrorCode } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { VaultEntry } from "@/models/vault";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { deleteAssets } from "@/services/photos/delete-assets";
import { getFolderPhotos } from "@/services/photos/photo-queries";
import type { BatchResult } from "@/services/photos/run-batch";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { Stores } from "@/store/stores";
import { type JobOptions, throwIfAborted } from "@/utils/job";
import type { VaultFiles } from "./vault-files";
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

export interface VaultMoveIn {
  previewMove(photoIds: readonly string[]): Promise<MoveInPreview>;
  /** With `folderId`, the folder itself is hidden once it is empty. A refused prompt rolls everything back. */
  movePhotosIn(photoIds: readonly string[], options?: JobOptions & { folderId?: string }): Promise<MoveInResult>;
  recoverMoves(): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "cryptography" | "fileSystem" | "photoLibrary">,
    Pick<Stores, "folderStore" | "photoStore" | "revisionStore">,
    Pick<CoreServices, "entitlementService" | "photoDeletionService" | "photoFileService" | "sessionService"> {
  vaultFiles: VaultFiles;
  vaultLock: VaultLock;
}

export function createVaultMoveIn({
  cryptography,
  fileSystem,
  photoLibrary,
  folderStore,
  photoStore,
  revisionStore,
  entitlementService,
  photoDeletionService,
  photoFileService,
  sessionService,
  vaultFiles,
  vaultLock,
}: Dependencies): VaultMoveIn {
  function collectWithCopies(photoIds: readonly string[]): Photo[] {
    const ids = new Set(photoIds);
    const copyIds = photoStore
      .listRecords()
      .filter((photo) => !ids.has(photo.id) && ids.has(photo.sourcePhotoId ?? ""))
      .map((photo) => photo.id);
    return copyIds.length > 0 ? collectWithCopies([...ids, ...copyIds]) : photoStore.getRecords([...ids]);
  }

  async function copyIntoVault(photo: Photo): Promise<VaultEntry> {
    await assertFreeSpace(fileSystem, photo.bytes);
    const bytes = await photoFileService.readPhoto(photo);
    const folder = folderStore.getRecord(photo.folderId) ?? null;
    const entry: VaultEntry = { formatVersion: 1, photo, folder, sha256: await cryptography.computeSha256(bytes) };
    await vaultFiles.writeEntry(entry, bytes);
    if (!(await vaultFiles.readVerifiedImage(entry))) {
      throw new AppError("photos.errors.damaged", `The vault copy of photo ${photo.id} has another hash`);
    }
    return entry;
  }

  async function deleteSources(photos: readonly Photo[]): Promise<void> {
    const [libraryPhotos, privatePhotos] = partition(photos, (photo) => photo.storage === "library");
    const { wasRefused } = await deleteAssets(
      photoLibrary,
      libraryPhotos.map((photo) => photo.assetUri),
    );
    for (const photo of wasRefused ? [] : privatePhotos) {
      await fileSystem.deleteFile(toDocumentRef(photo.assetUri));
    }
  }

  /** Commits each pending entry whose source is gone and rolls the others back. Returns the committed photos. */
  async function resolvePendingEntries(): Promise<Photo[]> {
    const committedEntries: VaultEntry[] = [];
    for (const entry of (await vaultFiles.listEntries("moving-in")).entries) {
      const { availability } = await photoFileService.getPhotoStatus(entry.photo);
      const isSourceGone = availability === "missing" || !photoStore.getRecord(entry.photo.id);
      if (isSourceGone && (await vaultFiles.readVerifiedImage(entry))) {
        committedEntries.push(entry);
      } else {
        await vaultFiles.deleteEntry(entry, "moving-in");
      }
    }
    await photoDeletionService.removePhotoRecords(committedEntries.map((entry) => entry.photo.id));
    for (const entry of committedEntries) {
      await vaultFiles.setEntryState(entry, "moving-in", "stored");
    }
    return committedEntries.map((entry) => entry.photo);
  }

  async function movePhotos(photos: readonly Photo[], { signal, onProgress }: JobOptions): Promise<MoveInResult> {
    const errorsByPhotoId = new Map<string, unknown>();
    let movedPhotos: Photo[];
    try {
      for (const [index, photo] of photos.entries()) {
        await copyIntoVault(photo).catch((error: unknown) => {
          if (hasErrorCode(error, "storage.errors.diskFull")) {
            throw error;
          }
          errorsByPhotoId.set(photo.id, error);
        });
        throwIfAborted(signal);
        onProgress?.({ completedCount: index + 1, totalCount: photos.length });
      }
      await deleteSources(photos.filter((photo) => !errorsByPhotoId.has(photo.id)));
    } finally {
      movedPhotos = await resolvePendingEntries();
    }
    const movedIds = new Set(movedPhotos.map((photo) => photo.id));
    const notHiddenError = new AppError("vault.errors.notHidden", "The source was not deleted");
    return {
      succeededCount: movedPhotos.length,
      hasPrivateCopies: movedPhotos.some((photo) => photo.storage === "private"),
      skippedItems: photos
        .filter((photo) => !movedIds.has(photo.id))
        .map((photo) => ({ name: photo.displayName, error: errorsByPhotoId.get(photo.id) ?? notHiddenError })),
    };
  }

  function hideFolderIfEmpty(folderId: string): void {
    if (getFolderPhotos(photoStore.getState(), folderId).length > 0) {
      return;
    }
    if (sessionService.getActiveSession()?.folderId === folderId) {
      sessionService.endSession();
    }
    folderStore.updateRecord(folderId, { inVault: true });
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
    async movePhotosIn(photoIds, { folderId, ...options } = {}) {
      entitlementService.assertFeatureAccess("vault");
      if (!(await vaultLock.getStatus()).hasPin) {
        throw new AppError("vault.errors.locked", "The vault has no PIN");
      }
      const result = await photoFileService.runWithFileLock(() => movePhotos(collectWithCopies(photoIds), options));
      if (folderId) {
        hideFolderIfEmpty(folderId);
      }
      return result;
    },
    async recoverMoves() {
      await photoFileService.runWithFileLock(resolvePendingEntries);
    },
  };
}
