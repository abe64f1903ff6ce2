import { AppError, throwIfError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { FileRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { ImageRenderer, RenderedImage, RenderOptions } from "@/services/imaging/image-renderer";
import type { PhotoFileService } from "@/services/photos/photo-file-service";
import { validateAvailability } from "@/services/photos/photo-source";
import type { TempFileLease, TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { getLongEdge, hasSameAspectRatio, scaleSize, shrinkToFit, type Size } from "@/utils/size";
import type { ImagePlan } from "./image-plan";

const REDUCED_JPEG_QUALITY = 0.62;
const MAX_REDUCTION_ATTEMPTS = 6;
const RETRY_MARGIN = 0.9;

export interface PreparedImage {
  byteSize: number;
  /** Renders the image again if the system has purged the cache meanwhile. */
  readBytes(): Promise<Uint8Array>;
  /** Returns a smaller version of at most `byteLimit` bytes, made from this one instead of the original. */
  reduceToLimit(byteLimit: number): Promise<PreparedImage>;
}

export interface PreparedImageCache {
  /** Returns the photo as a JPEG that follows `plan`. Its file stays leased to `lease`. */
  prepareImage(photo: Photo, plan: ImagePlan, lease: TempFileLease): Promise<PreparedImage>;
}

interface Dependencies extends Pick<Platform, "fileSystem">, Pick<Stores, "photoStore"> {
  imageRenderer: ImageRenderer;
  photoFileService: PhotoFileService;
  tempFileService: TempFileService;
}

type Render = () => Promise<RenderedImage>;

/** Options that give about `byteRatio` times the bytes of the planned image. */
function getReducedRenderOptions(plan: ImagePlan, size: Size, byteRatio: number): RenderOptions {
  return plan.reducedProperty === "resolution"
    ? { bounds: scaleSize(size, Math.sqrt(byteRatio)), quality: REDUCED_JPEG_QUALITY }
    : { bounds: size, quality: plan.jpegQuality * byteRatio };
}

export function createPreparedImageCache({
  fileSystem,
  photoStore,
  imageRenderer,
  photoFileService,
  tempFileService,
}: Dependencies): PreparedImageCache {
  /** Lets Generate join the renders that the background preparation has started. */
  const pendingSizesByPath = new Map<string, Promise<number>>();

  async function renderMissingFile(photoId: string, file: FileRef, render: Render): Promise<number> {
    const fileInfo = await fileSystem.getFileInfo(file);
    if (fileInfo) {
      return fileInfo.bytes;
    }
    const { bytes } = await render();
    // The move is atomic, so a kill never leaves a truncated file under the final name.
    await tempFileService.runWithLease(async (lease) => {
      const partialFile = lease.createTempFile("reportWork", "partial.jpg");
      await fileSystem.writeFile(partialFile, bytes);
      await fileSystem.moveFile(partialFile, file);
    });
    // The photo may have been deleted or vaulted during the render.
    if (!photoStore.getRecord(photoId)) {
      await tempFileService.deleteOwnedFiles([photoId]);
    }
    return bytes.length;
  }

  /** Resolves to the file's size. */
  function ensureFile(photoId: string, file: FileRef, render: Render): Promise<number> {
    const pendingSize =
      pendingSizesByPath.get(file.path) ??
      renderMissingFile(photoId, file, render).finally(() => pendingSizesByPath.delete(file.path));
    pendingSizesByPath.set(file.path, pendingSize);
    return pendingSize;
  }

  async function renderOriginal(photo: Photo, plan: ImagePlan): Promise<RenderedImage> {
    const image = await photoFileService.renderPhoto(photo, { bounds: plan.bounds, quality: plan.jpegQuality });
    // Another app has cropped or rotated the asset since the import.
    if (!hasSameAspectRatio(photo, image)) {
      photoStore.updateRecord(photo.id, scaleSize(image, getLongEdge(photo) / getLongEdge(image)));
    }
    return image;
  }

  async function prepareImage(photo: Photo, plan: ImagePlan, lease: TempFileLease): Promise<PreparedImage> {
    const { availability, modifiedAt } = await photoFileService.getPhotoStatus(photo);
    throwIfError(validateAvailability(availability));
    // The modification time in the name invalidates the file when another app edits the asset.
    const getFile = (suffix: string): FileRef =>
      lease.getDerivedFile(
        "reportWork",
        photo.id,
        `${modifiedAt ?? 0}-${plan.dpi}dpi-q${plan.jpegQuality * 100}${suffix}.jpg`,
      );
    const baseFile = getFile("");
    const renderBase: Render = () => renderOriginal(photo, plan);

    async function renderReduced(byteLimit: number): Promise<RenderedImage> {
      const baseSize = shrinkToFit(photoStore.getRecord(photo.id) ?? photo, plan.bounds);
      let byteRatio = byteLimit / (await ensureFile(photo.id, baseFile, renderBase));
      for (let attempt = 0; attempt < MAX_REDUCTION_ATTEMPTS; attempt++) {
        const options = getReducedRenderOptions(plan, baseSize, byteRatio);
        const image = await imageRenderer.renderImage(baseFile, { ...baseSize, format: "jpeg" }, options);
        if (image.bytes.length <= byteLimit) {
          return image;
        }
        byteRatio *= (RETRY_MARGIN * byteLimit) / image.bytes.length;
      }
      throw new AppError("reports.errors.checkFailed", `Photo ${photo.id} does not fit byteLimit ${byteLimit}`);
    }

    async function openImage(file: FileRef, render: Render): Promise<PreparedImage> {
      return {
        byteSize: await ensureFile(photo.id, file, render),
        readBytes: () => fileSystem.readFile(file).catch(async () => (await render()).bytes),
        reduceToLimit: (byteLimit) => openImage(getFile(`-max${byteLimit}`), () => renderReduced(byteLimit)),
      };
    }

    return openImage(baseFile, renderBase);
  }

  return { prepareImage };
}
