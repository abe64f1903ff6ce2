import { sumBy } from "lodash-es";
import { AppError, throwIfError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { WATERMARK_TEXT_LIMIT, type WatermarkPreset, watermarkPresetSchema } from "@/models/watermark";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { detectImageFormat } from "@/services/imaging/image-format";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { validatePixelCount } from "@/services/imaging/image-renderer";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";
import { createFileName } from "@/services/naming/file-names";
import { normalizeName } from "@/services/naming/photo-names";
import { validateText } from "@/services/naming/text-limits";
import { type BatchResult, runBatch } from "@/services/photos/run-batch";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import { composeWatermark } from "./compose-watermark";
import { createLogoWatermark } from "./logo-watermark";
import { createTextWatermark } from "./text-watermark";
import type { Watermark } from "./watermark-layout";

/** One photo is read or saved while Skia, which blocks, draws another. Only one is decoded in Skia at a time. */
const CONCURRENCY = 2;

export interface WatermarkService {
  /** Draws on the JPEG `imageBytes` with the code that draws the copies. */
  renderPreview(imageBytes: Uint8Array, preset: WatermarkPreset): Promise<Uint8Array>;
  /** Adds a copy of each photo to its folder and remembers `preset`. */
  watermarkPhotos(
    photoIds: readonly string[],
    preset: WatermarkPreset,
    getCopyName: (photoName: string) => string,
    options?: JobOptions,
  ): Promise<BatchResult>;
}

type Dependencies = Pick<Platform, "cryptography" | "fileSystem" | "graphics"> &
  Pick<Stores, "photoStore" | "watermarkPresetStore"> &
  Pick<CoreServices, "entitlementService" | "photoFileService" | "photoService">;

export function validatePreset(preset: WatermarkPreset): AppError | null {
  if (!(preset.kind === "logo" ? preset.logoUri : normalizeName(preset.text ?? ""))) {
    return new AppError("watermark.errors.empty", `preset has no ${preset.kind}`);
  }
  return preset.kind === "logo" ? null : validateText(preset.text ?? "", WATERMARK_TEXT_LIMIT);
}

export function createWatermarkService({
  cryptography,
  fileSystem,
  graphics,
  photoStore,
  watermarkPresetStore,
  entitlementService,
  photoFileService,
  photoService,
}: Dependencies): WatermarkService {
  async function loadWatermark(preset: WatermarkPreset): Promise<Watermark> {
    entitlementService.assertFeatureAccess("watermark");
    throwIfError(validatePreset(watermarkPresetSchema.parse(preset)));
    return preset.kind === "logo" && preset.logoUri
      ? createLogoWatermark(await graphics.loadSkia(), await fileSystem.readFile(toDocumentRef(preset.logoUri)), preset)
      : createTextWatermark(await graphics.loadTextEngine(), preset);
  }

  async function runWithWatermark<Result>(
    preset: WatermarkPreset,
    task: (watermark: Watermark) => Promise<Result>,
  ): Promise<Result> {
    const watermark = await loadWatermark(preset);
    return task(watermark).finally(watermark.dispose);
  }

  /** Skia cannot decode HEIC, so the platform converts whatever is not a JPEG. */
  async function readAsJpeg(photo: Photo): Promise<Uint8Array> {
    throwIfError(validatePixelCount(photo));
    const bytes = await photoFileService.readPhoto(photo);
    return detectImageFormat(bytes) === "jpeg"
      ? bytes
      : (await photoFileService.renderPhoto(photo, { bounds: null, quality: 0.97 })).bytes;
  }

  async function createCopy(photo: Photo, watermark: Watermark, displayName: string): Promise<void> {
    const jpeg = composeWatermark(await graphics.loadSkia(), await readAsJpeg(photo), watermark);
    // A watermarked copy is made for publication, so it carries no position.
    const bytes = writeCaptureMetadata(jpeg, { takenAt: photo.takenAt, lat: null, lon: null });
    const originalName = createFileName(displayName, "jpg");
    const assetUri = await photoFileService.saveToLibrary(bytes, originalName);
    photoService.addPhotos(photo.folderId, [
      {
        ...readImageMetadata(bytes),
        id: cryptography.createUuid(),
        storage: "library",
        assetUri,
        displayName,
        originalName,
        caption: photo.caption,
        sourcePhotoId: photo.id,
      },
    ]);
  }

  return {
    renderPreview: (imageBytes, preset) =>
      runWithWatermark(preset, async (watermark) => composeWatermark(await graphics.loadSkia(), imageBytes, watermark)),
    watermarkPhotos: (photoIds, preset, getCopyName, options = {}) =>
      runWithWatermark(preset, async (watermark) => {
        watermarkPresetStore.updateState(preset);
        const photos = photoStore.getRecords(photoIds);
        await assertFreeSpace(fileSystem, sumBy(photos, "bytes"));
        return runBatch(
          photos,
          (photo) => photo.displayName,
          { ...options, concurrency: CONCURRENCY },
          (photo) => createCopy(photo, watermark, getCopyName(photo.displayName)),
        );
      }),
  };
}
