import { isEqual } from "lodash-es";
import { hasErrorCode } from "@/models/app-error";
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
   * Otherwise it stays in the folder as `keptVersionName`.
   */
  embedMetadata(photoId: string, keptVersionName: string): Promise<{ isOldVersionKept: boolean }>;
}

type Dependencies = Pick<Platform, "cryptography" | "photoLibrary"> &
  Pick<Stores, "database" | "photoStore"> &
  Pick<CoreServices, "photoDeletionService" | "photoFileService" | "photoService">;

export function getEmbeddedText(photo: Photo): { caption: string; keywords: string[] } {
  return { caption: [photo.description, photo.notes].filter(Boolean).join("\n\n"), keywords: photo.tags };
}

export function createMetadataEmbedder({
  cryptography,
  photoLibrary,
  database,
  photoStore,
  photoDeletionService,
  photoFileService,
  photoService,
}: Dependencies): MetadataEmbedder {
  async function readAsJpeg(photo: Photo): Promise<Uint8Array> {
    const originalBytes = await photoFileService.readPhoto(photo);
    if (detectImageFormat(originalBytes) === "jpeg") {
      return originalBytes;
    }
    const { bytes } = await photoFileService.renderPhoto(photo, { bounds: null, quality: CONVERSION_QUALITY });
    return writeCaptureMetadata(bytes, photo);
  }

  /** Returns the old version's record. */
  async function saveNewVersion(photoId: string, keptVersionName: string): Promise<Photo> {
    const photo = requirePhoto(photoStore.getState(), photoId);
    const embeddedText = getEmbeddedText(photo);
    const bytes = writeTextMetadata(await readAsJpeg(photo), embeddedText);
    const sha256 = await cryptography.computeSha256(bytes);
    const assetUri = await photoFileService.saveToLibrary(bytes, getPhotoFileName({ ...photo, format: "jpeg" }));

    const metadataEmbedded = isEqual(embeddedText, getEmbeddedText(requirePhoto(photoStore.getState(), photoId)));
    const oldVersion = {
      ...photo,
      id: cryptography.createUuid(),
      displayName: keptVersionName,
      sourcePhotoId: photoId,
    };
    photoStore.updateRecord(photoId, {
      storage: "library",
      assetUri,
      format: "jpeg",
      bytes: bytes.length,
      sha256,
      metadataEmbedded,
    });
    photoService.addPhotos(photo.folderId, [oldVersion]);
    await database.flushChanges();
    return oldVersion;
  }

  /** A stamp proves only the old bytes, a private copy has no system prompt, and a Live Photo would lose its video. */
  async function mustKeepVersion(version: Photo): Promise<boolean> {
    return version.stampId !== null || version.storage === "private" || photoLibrary.isLivePhoto(version.assetUri);
  }

  return {
    async embedMetadata(photoId, keptVersionName) {
      const oldVersion = await photoFileService.runWithFileLock(() => saveNewVersion(photoId, keptVersionName));
      if (!(await mustKeepVersion(oldVersion))) {
        await photoDeletionService.deletePhotos([oldVersion.id]).catch((error: unknown) => {
          if (!hasErrorCode(error, "photos.errors.nothingDeleted")) {
            throw error;
          }
        });
      }
      return { isOldVersionKept: photoStore.getRecord(oldVersion.id) !== undefined };
    },
  };
}
