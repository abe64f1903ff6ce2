import pLimit from "p-limit";
import { AppError, throwIfError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { toDocumentRef } from "@/platform/file-system";
import type { AssetStatus, ImageSource } from "@/platform/photo-library";
import type { Platform } from "@/platform/platform";
import type { ImageRenderer, RenderedImage, RenderOptions } from "@/services/imaging/image-renderer";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { getPhotoSource, validateAvailability } from "./photo-source";

/** Reads a photo's file wherever it is stored. A failure is an AppError that names the cause. */
export interface PhotoFileService {
  getPhotoStatus(photo: Photo): Promise<AssetStatus>;
  readPhoto(photo: Photo): Promise<Uint8Array>;
  renderPhoto(photo: Photo, options: RenderOptions): Promise<RenderedImage>;
  /** The SHA-256 of the file as it is now. The record's is stale if another app has edited the asset. */
  hashPhoto(photo: Photo): Promise<string>;
  /** Creates a library asset named `fileName`, checks that it exists, and returns its id. */
  saveToLibrary(bytes: Uint8Array, fileName: string): Promise<string>;
  /** Serializes the operations that move or delete photo files. It is not reentrant. */
  runWithFileLock<Result>(operation: () => Promise<Result>): Promise<Result>;
}

interface Dependencies
  extends Pick<Platform, "cryptography" | "fileSystem" | "photoLibrary">, Pick<Stores, "photoStore"> {
  imageRenderer: ImageRenderer;
  tempFileService: TempFileService;
}

export function createPhotoFileService({
  cryptography,
  fileSystem,
  photoLibrary,
  photoStore,
  imageRenderer,
  tempFileService,
}: Dependencies): PhotoFileService {
  /** The caller's record is stale if the file has moved into the library since the caller read it. */
  function getCurrentRecord(photo: Photo): Photo {
    return photoStore.getRecord(photo.id) ?? photo;
  }

  async function getPhotoStatus(photo: Photo): Promise<AssetStatus> {
    const { storage, assetUri } = getCurrentRecord(photo);
    if (storage === "library") {
      return photoLibrary.getAssetStatus(assetUri);
    }
    const fileInfo = await fileSystem.getFileInfo(toDocumentRef(assetUri));
    if (!fileInfo && getCurrentRecord(photo).assetUri !== assetUri) {
      return getPhotoStatus(photo);
    }
    return { availability: fileInfo ? "available" : "missing", modifiedAt: fileInfo?.modifiedAt ?? null };
  }

  async function readSource<Result>(
    photo: Photo,
    read: (source: ImageSource) => Promise<Result>,
    canRetry = true,
  ): Promise<Result> {
    throwIfError(validateAvailability((await getPhotoStatus(photo)).availability));
    try {
      return await read(getPhotoSource(getCurrentRecord(photo)));
    } catch (cause) {
      if (cause instanceof AppError) {
        throw cause;
      }
      // One retry covers a file that moved, or a cache that the system purged, during the read.
      if (canRetry) {
        return readSource(photo, read, false);
      }
      await assertFreeSpace(fileSystem, photo.bytes);
      throw new AppError("photos.errors.damaged", `Reading photo ${photo.id} failed`, { cause });
    }
  }

  function readPhoto(photo: Photo): Promise<Uint8Array> {
    return readSource(photo, (source) =>
      source.root === "library" ? photoLibrary.readAsset(source.assetId) : fileSystem.readFile(source),
    );
  }

  async function saveToLibrary(bytes: Uint8Array, fileName: string): Promise<string> {
    await assertFreeSpace(fileSystem, 2 * bytes.length);
    return tempFileService.runWithLease(async (lease) => {
      const stagedFile = lease.createTempFile("captureLeftovers", fileName);
      try {
        await fileSystem.writeFile(stagedFile, bytes);
        const assetId = await photoLibrary.createAsset(stagedFile);
        throwIfError(validateAvailability((await photoLibrary.getAssetStatus(assetId)).availability));
        return assetId;
      } catch (cause) {
        throw new AppError("photos.errors.librarySaveFailed", `Creating the asset ${fileName} failed`, { cause });
      }
    });
  }

  return {
    getPhotoStatus,
    readPhoto,
    saveToLibrary,
    renderPhoto: (photo, options) => readSource(photo, (source) => imageRenderer.renderImage(source, photo, options)),
    async hashPhoto(photo) {
      const sha256 = await cryptography.computeSha256(await readPhoto(photo));
      if (sha256 !== getCurrentRecord(photo).sha256) {
        // The next duplicate scan reads the edited photo again.
        photoStore.updateRecord(photo.id, { sha256: null, phash: null });
      }
      return sha256;
    },
    runWithFileLock: pLimit(1),
  };
}
