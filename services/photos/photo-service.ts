import { difference, isEqual } from "lodash-es";
import { throwIfError } from "@/models/app-error";
import { createPhotoRecord, type NewPhoto, type Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import { resolveFolderId } from "@/services/folders/folder-queries";
import { formatCaptureTime } from "@/services/imaging/capture-time";
import { validatePhotoName } from "@/services/naming/photo-names";
import { normalizeText } from "@/services/naming/text-limits";
import type { FeatureGuard } from "@/services/tiers/entitlement-service";
import type { Stores } from "@/store/stores";
import { type PhotoDetails, validatePhotoDetails } from "./photo-details";
import { createFolderNameAllocator, requirePhoto } from "./photo-queries";

export interface PhotoService {
  /** Makes each name unique. A photo whose folder has been deleted meanwhile goes to Unfiled. */
  addPhotos(folderId: string, photos: readonly Omit<NewPhoto, "folderId">[]): Photo[];
  /** Returns the stored name, which has a suffix if `name` is in use. */
  renamePhoto(photoId: string, name: string): string;
  updateDetails(photoId: string, details: PhotoDetails): void;
  movePhotos(photoIds: readonly string[], folderId: string): void;
}

interface Dependencies extends Pick<Platform, "clock">, Pick<Stores, "folderStore" | "photoStore"> {
  entitlementService: FeatureGuard;
}

export function createPhotoService({ clock, folderStore, photoStore, entitlementService }: Dependencies): PhotoService {
  function renamePhoto(photoId: string, name: string): string {
    throwIfError(validatePhotoName(name));
    const allocateName = createFolderNameAllocator(
      photoStore.getState(),
      requirePhoto(photoStore.getState(), photoId).folderId,
      [photoId],
    );
    const displayName = allocateName(name);
    photoStore.updateRecord(photoId, { displayName });
    return displayName;
  }

  return {
    renamePhoto,
    addPhotos(requestedFolderId, newPhotos) {
      const folderId = resolveFolderId(folderStore.getState(), requestedFolderId);
      const allocateName = createFolderNameAllocator(photoStore.getState(), folderId);
      const addedAt = formatCaptureTime(clock.getCurrentTime());
      const photos = newPhotos.map((fields) =>
        createPhotoRecord({ ...fields, folderId, displayName: allocateName(fields.displayName) }, addedAt),
      );
      photoStore.putRecords(photos);
      return photos;
    },
    updateDetails(photoId, details) {
      const photo = requirePhoto(photoStore.getState(), photoId);
      Object.values(validatePhotoDetails(details)).forEach(throwIfError);
      const { tags } = details;
      if (difference(tags, photo.tags).length > 0) {
        entitlementService.assertFeatureAccess("tags");
      }
      const description = normalizeText(details.description);
      const notes = normalizeText(details.notes);
      const isMetadataUnchanged = isEqual([description, notes, tags], [photo.description, photo.notes, photo.tags]);
      renamePhoto(photoId, details.displayName);
      photoStore.updateRecord(photoId, {
        caption: normalizeText(details.caption),
        description,
        notes,
        tags,
        metadataEmbedded: photo.metadataEmbedded && isMetadataUnchanged,
      });
    },
    movePhotos(photoIds, requestedFolderId) {
      const folderId = resolveFolderId(folderStore.getState(), requestedFolderId);
      const allocateName = createFolderNameAllocator(photoStore.getState(), folderId);
      const photos = photoStore.getRecords(photoIds).filter((photo) => photo.folderId !== folderId);
      photoStore.putRecords(
        photos.map((photo) => ({ ...photo, folderId, displayName: allocateName(photo.displayName) })),
      );
    },
  };
}
