import { AppError } from "@/models/app-error";
import type { NewPhoto } from "@/models/photo";
import type { PickedImage } from "@/platform/photo-picker";
import type { Platform } from "@/platform/platform";
import { formatCaptureTime } from "@/services/imaging/capture-time";
import { type ImageMetadata, readImageMetadata } from "@/services/imaging/image-metadata";
import { normalizeName, replaceForbiddenCharacters } from "@/services/naming/photo-names";
import type { PhotoService } from "@/services/photos/photo-service";
import { getPrivatePhotoFile } from "@/services/photos/photo-source";
import { type BatchResult, runBatch } from "@/services/photos/run-batch";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import { findMatchingAssets } from "./asset-matching";
import { getPickedFileName, readPickedImage } from "./picked-image";

/** The picker copies every selected file into the cache before it returns. */
const REQUIRED_FREE_BYTES = 20_000_000;
/** Each batch costs one store update and one write. */
const BATCH_SIZE = 10;
const IMAGE_EXTENSION = /\.(jpe?g|jpe|jfif|hei[cf]|hif|png|webp|gif|avif)$/i;

export interface ImportService {
  /** Opens the picker. Aborting keeps the photos that are already imported. */
  importPhotos(folderId: string, options?: JobOptions): Promise<BatchResult>;
}

type ImportedPhoto = Omit<NewPhoto, "folderId">;

interface Dependencies
  extends
    Pick<Platform, "clock" | "cryptography" | "fileSystem" | "photoLibrary" | "photoPicker">,
    Pick<Stores, "database" | "photoStore"> {
  photoService: PhotoService;
  tempFileService: TempFileService;
}

function getDisplayName(fileName: string): string {
  const baseName = normalizeName(fileName.replace(IMAGE_EXTENSION, ""));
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
  clock,
  cryptography,
  fileSystem,
  photoLibrary,
  photoPicker,
  database,
  photoStore,
  photoService,
  tempFileService,
}: Dependencies): ImportService {
  /** `assetId` is null where the asset cannot be identified. */
  async function identifyAsset(
    image: PickedImage,
  ): Promise<{ assetId: string | null; bytes: Uint8Array; metadata: ImageMetadata }> {
    const pickedCopy = await readPickedImage(fileSystem, image);
    if (image.assetId) {
      // Under limited access the picker can return an asset that the app may not read.
      const { availability } = await photoLibrary.getAssetStatus(image.assetId);
      return { ...pickedCopy, assetId: availability === "missing" ? null : image.assetId };
    }
    const { takenAt } = pickedCopy.metadata;
    // The query rejects without the library permission, which the picker does not need.
    const [assetId, ...otherIds] = takenAt
      ? await findMatchingAssets(photoLibrary, pickedCopy.metadata, Date.parse(takenAt)).catch(() => [])
      : [];
    if (!assetId || otherIds.length > 0) {
      return { ...pickedCopy, assetId: null };
    }
    // Android's picker can zero the GPS bytes of its copy, so the position and the hash come from the asset.
    const bytes = await photoLibrary.readAsset(assetId);
    return { assetId, bytes, metadata: readImageMetadata(bytes, image) };
  }

  async function preparePhoto(image: PickedImage, unrecordedPhotos: ImportedPhoto[]): Promise<ImportedPhoto> {
    const { assetId, bytes, metadata } = await identifyAsset(image);
    const sha256 = await cryptography.computeSha256(bytes);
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

  async function importImages(folderId: string, images: PickedImage[], options: JobOptions): Promise<BatchResult> {
    // Undated photos sort by `addedAt` and then by name, so it must not vary with the batch.
    const addedAt = formatCaptureTime(clock.getCurrentTime());
    const unrecordedPhotos: ImportedPhoto[] = [];
    const result = await runBatch(images, getPickedFileName, options, async (image) => {
      const photo = await preparePhoto(image, unrecordedPhotos);
      unrecordedPhotos.push({ ...photo, addedAt });
      // A private copy is recorded at once, because nothing else refers to its file.
      if (photo.storage === "private" || unrecordedPhotos.length >= BATCH_SIZE) {
        photoService.addPhotos(folderId, unrecordedPhotos.splice(0));
      }
    });
    photoService.addPhotos(folderId, unrecordedPhotos);
    await Promise.allSettled(images.map((image) => fileSystem.deleteFile(image.file)));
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
