import { AppError, hasErrorCode } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { runBatch } from "@/services/photos/run-batch";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import { type JobOptions, throwIfAborted } from "@/utils/job";

export interface GroupSelection {
  keeper: Photo;
  selectedPhotos: Photo[];
}

export interface DuplicateRemover {
  /**
   * Deletes the selected photos through one system prompt. It deletes nothing if a keeper is missing, or if another app
   * has edited a keeper or a selected photo since the scan.
   */
  deleteSelections(selections: readonly GroupSelection[], options?: JobOptions): Promise<void>;
}

type Dependencies = Pick<Platform, "cryptography"> &
  Pick<Stores, "photoStore"> &
  Pick<CoreServices, "photoDeletionService" | "photoFileService">;

export function createDuplicateRemover({
  cryptography,
  photoStore,
  photoDeletionService,
  photoFileService,
}: Dependencies): DuplicateRemover {
  /** A photo that fails loses its hashes, so it leaves its group until the next scan. */
  async function assertUnchanged(photo: Photo, { mayBeMissing }: { mayBeMissing: boolean }): Promise<void> {
    const isUnchanged = await photoFileService.readPhoto(photo).then(
      async (bytes) => photo.sha256 === null || photo.sha256 === (await cryptography.computeSha256(bytes)),
      (error: unknown) => mayBeMissing && hasErrorCode(error, "photos.errors.missing"),
    );
    if (!isUnchanged) {
      photoStore.updateRecord(photo.id, { sha256: null, phash: null });
      throw new AppError("cleanup.errors.photoChanged", `Photo ${photo.id} is unreadable or has another hash`, {
        values: { name: photo.displayName },
      });
    }
  }

  return {
    async deleteSelections(allSelections, options = {}) {
      const selections = allSelections.filter((selection) => selection.selectedPhotos.length > 0);
      const keepers = selections.map((selection) => selection.keeper);
      const keeperUris = new Set(keepers.map((keeper) => keeper.assetUri));
      const selectedPhotos = selections
        .flatMap((selection) => selection.selectedPhotos)
        .filter((photo) => !keeperUris.has(photo.assetUri));
      const { skippedItems } = await runBatch(
        [...keepers, ...selectedPhotos],
        (photo) => photo.displayName,
        options,
        (photo) => assertUnchanged(photo, { mayBeMissing: !keeperUris.has(photo.assetUri) }),
      );
      throwIfAborted(options.signal);
      if (skippedItems[0]) {
        throw skippedItems[0].error;
      }
      await photoDeletionService.deletePhotos(getIds(selectedPhotos));
    },
  };
}
