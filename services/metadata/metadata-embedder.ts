import { isEqual, noop } from "lodash-es";
import type { Photo } from "@/models/photo";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { detectImageFormat } from "@/services/imaging/image-format";
import { getPhotoFileName } from "@/services/naming/file-names";
import { requirePhoto } from "@/services/photos/photo-queries";
import type { Stores } from "@/store/stores";
import { writeCaptureMetadata } from "./jpeg/write-capture-metadata";
import { writeTextMetadata } from "./jpeg/write-text-metadata";

const CONVERSION_QUALITY = 0.95;

export interface MetadataEmbedder {
  /**
   * Saves a new version and points the photo at it. The old version is deleted only through the system prompt.
   * Otherwise it stays in the folder as `keptVersionName`. A file that already holds the text gets no new version.
   */
  embedMetadata(photoId: string, keptVersionName: string): Promise<{ isOldVersionKept: boolean }>;
}

type Dependencies = Pick<Platform, "cryptography" | "photoLibrary"> &
  Pick<Stores, "database" | "pendingCaptureStore" | "photoStore" | "stampStore"> &
  Pick<CoreServices, "photoDeletionService" | "photoFileService" | "photoService">;

export function getEmbeddedText(photo: Photo): { caption: string; keywords: string[] } {
  return { caption: [photo.description, photo.notes].filter(Boolean).join("\n\n"), keywords: photo.tags };
}

export function createMetadataEmbedder({
  cryptography,
  photoLibrary,
  database,
  pendingCaptureStore,
  photoStore,
  stampStore,
  photoDeletionService,
  photoFileService,
  photoService,
}: Dependencies): MetadataEmbedder {
  async function convertToJpeg(photo: Photo): Promise<Uint8Array> {
    const { bytes } = await photoFileService.renderPhoto(photo, { bounds: null, quality: CONVERSION_QUALITY });
    return writeCaptureMetadata(bytes, photo);
  }

  /** Returns the old version's record, or null if the file would not change. */
  async function saveNewVersion(photo: Photo, keptVersionName: string): Promise<Photo | null> {
    const oldBytes = await photoFileService.readPhoto(photo);
    const oldVersion: Photo = {
      ...photo,
      id: cryptography.createUuid(),
      displayName: keptVersionName,
      format: detectImageFormat(oldBytes) ?? photo.format,
      sha256: await cryptography.computeSha256(oldBytes),
      sourcePhotoId: photo.id,
    };
    const jpeg = oldVersion.format === "jpeg" ? oldBytes : await convertToJpeg(photo);
    const bytes = writeTextMetadata(jpeg, getEmbeddedText(photo));
    const sha256 = await cryptography.computeSha256(bytes);
    if (sha256 === oldVersion.sha256) {
      return null;
    }
    const assetUri = await photoFileService.saveToLibrary(bytes, getPhotoFileName({ ...photo, format: "jpeg" }));
    photoStore.updateRecord(photo.id, { storage: "library", assetUri, format: "jpeg", bytes: bytes.length, sha256 });
    photoService.addPhotos(photo.folderId, [oldVersion]);
    // Finishing a pending capture deletes its private file, which now belongs to the old version.
    pendingCaptureStore.deleteRecords([photo.id]);
    return oldVersion;
  }

  async function embedText(photoId: string, keptVersionName: string): Promise<Photo | null> {
    const photo = requirePhoto(photoStore.getState(), photoId);
    const oldVersion = await saveNewVersion(photo, keptVersionName);
    await database.flushChanges();
    const currentText = getEmbeddedText(requirePhoto(photoStore.getState(), photoId));
    photoStore.updateRecord(photoId, { metadataEmbedded: isEqual(currentText, getEmbeddedText(photo)) });
    return oldVersion;
  }

  async function hasRecordedHash(photo: Photo): Promise<boolean> {
    return (await cryptography.computeSha256(await photoFileService.readPhoto(photo))) === photo.sha256;
  }

  /**
   * A private copy has no system prompt, a conversion loses quality, transparency and animation, a stamp proves only
   * the old bytes, and a Live Photo would lose its video. None of these is offered for deletion.
   */
  async function deleteIfRedundant(oldVersion: Photo, photoId: string): Promise<void> {
    const isRedundant =
      photoLibrary.hasDeletePrompt &&
      oldVersion.storage === "library" &&
      oldVersion.format === "jpeg" &&
      stampStore.getRecord(oldVersion.stampId ?? "")?.sha256 !== oldVersion.sha256 &&
      !(await photoLibrary.isLivePhoto(oldVersion.assetUri)) &&
      (await hasRecordedHash(requirePhoto(photoStore.getState(), photoId)));
    if (isRedundant) {
      await photoDeletionService.deletePhotos([oldVersion.id], { keepThumbnails: true });
    }
  }

  return {
    async embedMetadata(photoId, keptVersionName) {
      const oldVersion = await photoFileService.runWithFileLock(() => embedText(photoId, keptVersionName));
      if (!oldVersion) {
        return { isOldVersionKept: false };
      }
      // The text is embedded by now. A refusal or a failure only leaves the old version in the folder.
      await deleteIfRedundant(oldVersion, photoId).catch(noop);
      return { isOldVersionKept: photoStore.getRecord(oldVersion.id) !== undefined };
    },
  };
}
