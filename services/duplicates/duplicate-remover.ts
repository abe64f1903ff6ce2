import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import type { Stores } from "@/store/stores";

export interface GroupSelection {
  keeper: Photo;
  selectedPhotos: Photo[];
}

export interface DuplicateRemover {
  /** Deletes the selected photos through one system prompt, after checking that every keeper is intact. */
  deleteSelections(selections: readonly GroupSelection[]): Promise<void>;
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
  /** Another app may have deleted or edited the keeper since the scan. */
  async function assertKeeperIntact(keeper: Photo): Promise<void> {
    const sha256 = await photoFileService.readPhoto(keeper).then(
      (bytes) => cryptography.computeSha256(bytes),
      () => null,
    );
    if (sha256 === null || (keeper.sha256 !== null && sha256 !== keeper.sha256)) {
      photoStore.updateRecord(keeper.id, { sha256: null, phash: null });
      throw new AppError("cleanup.errors.keeperChanged", `Keeper ${keeper.id} is missing or has another hash`, {
        values: { name: keeper.displayName },
      });
    }
  }

  return {
    async deleteSelections(selections) {
      const photoIds: string[] = [];
      for (const { keeper, selectedPhotos } of selections.filter((selection) => selection.selectedPhotos.length > 0)) {
        await assertKeeperIntact(keeper);
        photoIds.push(...selectedPhotos.map((photo) => photo.id).filter((id) => id !== keeper.id));
      }
      await photoDeletionService.deletePhotos(photoIds);
    },
  };
}
