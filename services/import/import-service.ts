import { chunk, noop } from "lodash-es";
import { AppError, type SkippedItem } from "@/models/app-error";
import type { NewPhoto } from "@/models/photo";
import type { PickedImage } from "@/platform/photo-picker";
import type { Platform } from "@/platform/platform";
import type { ImageMetadata } from "@/services/imaging/image-metadata";
import { normalizeName, replaceForbiddenCharacters } from "@/services/naming/photo-names";
import type { PhotoService } from "@/services/photos/photo-service";
import { getPrivatePhotoFile } from "@/services/photos/photo-source";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import { findMatchingAsset } from "./asset-matching";
import { getPickedFileName, readPickedImage } from "./picked-image";

/** The picker copies every selected file into the cache before it returns. */
const REQUIRED_FREE_BYTES = 20_000_000;
/** Each batch costs one store update and one write. */
const BATCH_SIZE = 10;

export interface ImportResult {
  importedCount: number;
  skippedItems: SkippedItem[];
}

export interface ImportService {
  /** Opens the picker. Aborting keeps the photos that are already imported. */
  importPhotos(folderId: string, options?: JobOptions): Promise<ImportResult>;
}

type ImportedPhoto = Omit<NewPhoto, "folderId">;

interface Dependencies
  extends
    Pick<Platform, "cryptography" | "fileSystem" | "photoLibrary" | "photoPicker">,
    Pick<Stores, "database" | "photoStore"> {
  photoService: PhotoService;
  tempFileService: TempFileService;
}

function getDisplayName(fileName: string): string {
  const baseName = normalizeName(fileName.replace(/\.[a-z]{3,4}$/i, ""));
  return replaceForbiddenCharacters(baseName || fileName);
}

/** Without an asset id on both sides, equal content under an equal name identifies the same asset. */
function isSameAsset(first: ImportedPhoto, second: ImportedPhoto): boolean {
  if (first.storage === "library" && second.storage === "library") {
    return first.assetUri === second.assetUri;
  }
  return first.sha256 === second.sha256 && first.originalName === second.originalName;
}

export function createImportService({
  cryptography,
  fileSystem,
  photoLibrary,
  photoPicker,
  database,
  photoStore,
  photoService,
  tempFileService,
}: Dependencies): ImportService {
  async function identifyAsset(image: PickedImage, metadata: ImageMetadata): Promise<string | null> {
    if (!image.assetId) {
      // The query rejects without the library permission, which the picker does not need.
      return findMatchingAsset(photoLibrary, metadata).catch(() => null);
    }
    // Under limited access the picker can return an asset that the app may not read.
    const { availability } = await photoLibrary.getAssetStatus(image.assetId);
    return availability === "missing" ? null : image.assetId;
  }

  async function preparePhoto(image: PickedImage, unrecordedPhotos: ImportedPhoto[]): Promise<ImportedPhoto> {
    const { bytes, metadata } = await readPickedImage(fileSystem, image);
    const [assetId, sha256] = await Promise.all([identifyAsset(image, metadata), cryptography.computeSha256(bytes)]);
    const id = cryptography.createUuid();
    const privateFile = getPrivatePhotoFile(id, metadata.format);
    const originalName = getPickedFileName(image);
    const photo: ImportedPhoto = {
      ...metadata,
      id,
      storage: assetId ? "library" : "private",
      assetUri: assetId ?? privateFile.path,
      displayName: getDisplayName(originalName),
      originalName,
      sha256,
    };
    if ([...unrecordedPhotos, ...photoStore.listRecords()].some((other) => isSameAsset(photo, other))) {
      throw new AppError("import.errors.alreadyImported", `${originalName} already has a photo record`);
    }
    if (!assetId) {
      await fileSystem.moveFile(image.file, privateFile);
    }
    return photo;
  }

  async function importImages(
    folderId: string,
    images: PickedImage[],
    { signal, onProgress }: JobOptions,
  ): Promise<ImportResult> {
    const result: ImportResult = { importedCount: 0, skippedItems: [] };
    let completedCount = 0;
    for (const batch of chunk(images, BATCH_SIZE)) {
      const photos: ImportedPhoto[] = [];
      for (const image of batch) {
        try {
          if (!signal?.aborted) {
            photos.push(await preparePhoto(image, photos));
          }
        } catch (error) {
          result.skippedItems.push({ name: getPickedFileName(image), error });
        }
        await fileSystem.deleteFile(image.file).catch(noop);
        onProgress?.({ completedCount: ++completedCount, totalCount: images.length });
      }
      result.importedCount += photoService.addPhotos(folderId, photos).length;
    }
    await database.flushChanges();
    return result;
  }

  return {
    async importPhotos(folderId, options = {}) {
      await assertFreeSpace(fileSystem, REQUIRED_FREE_BYTES);
      return tempFileService.runWithLease(async (lease) => {
        lease.retainModuleOutput("photoPicker");
        const images = await photoPicker.pickImages({ allowMultiple: true }).catch(async (cause: unknown) => {
          await assertFreeSpace(fileSystem, REQUIRED_FREE_BYTES);
          throw new AppError("import.errors.pickerFailed", "photoPicker.pickImages rejected", { cause });
        });
        return importImages(folderId, images, options);
      });
    },
  };
}
