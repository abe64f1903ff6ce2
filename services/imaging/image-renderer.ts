import { noop } from "lodash-es";
import { AppError, throwIfError } from "@/models/app-error";
import { type ImageFormat, isOpaqueFormat } from "@/models/photo";
import type { ResizeOptions } from "@/platform/image-resizer";
import type { ImageSource } from "@/platform/photo-library";
import type { Platform } from "@/platform/platform";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import { getLongEdge, getPixelCount, shrinkToFit, type Size } from "@/utils/size";
import { createWeightedSemaphore } from "@/utils/weighted-semaphore";
import { composeJpeg } from "./skia-image";

const MAX_DECODABLE_PIXELS = 110_000_000;
const MAX_CONCURRENT_PIXELS = 25_000_000;

export interface RenderOptions {
  /** The result fits these bounds and is never enlarged. Null keeps the full size. */
  bounds: Size | null;
  /** From 0 to 1. */
  quality: number;
  /** "jpeg", the default, flattens transparency onto white. */
  format?: "jpeg" | "png";
}

export interface RenderedImage extends Size {
  bytes: Uint8Array;
}

export interface ImageRenderer {
  /** Returns an upright copy without metadata. */
  renderImage(
    source: ImageSource,
    sourceInfo: Size & { format: ImageFormat },
    options: RenderOptions,
  ): Promise<RenderedImage>;
}

interface Dependencies extends Pick<Platform, "fileSystem" | "graphics" | "imageResizer"> {
  tempFileService: TempFileService;
}

export function validatePixelCount(size: Size): AppError | null {
  if (getPixelCount(size) <= MAX_DECODABLE_PIXELS) {
    return null;
  }
  return new AppError(
    "photos.errors.tooManyPixels",
    `${size.width} x ${size.height} exceeds ${MAX_DECODABLE_PIXELS} pixels`,
    {
      values: { max: MAX_DECODABLE_PIXELS / 1_000_000 },
    },
  );
}

function getResizeTarget(size: Size, bounds: Size | null): ResizeOptions["target"] {
  const targetSize = bounds ? shrinkToFit(size, bounds) : size;
  if (getLongEdge(targetSize) === getLongEdge(size)) {
    return null;
  }
  return size.width >= size.height ? { width: targetSize.width } : { height: targetSize.height };
}

export function createImageRenderer({
  fileSystem,
  graphics,
  imageResizer,
  tempFileService,
}: Dependencies): ImageRenderer {
  const runWithPixelBudget = createWeightedSemaphore(MAX_CONCURRENT_PIXELS);

  function resizeToBytes(source: ImageSource, sourceSize: Size, options: ResizeOptions): Promise<RenderedImage> {
    return tempFileService.runWithLease(async (lease) => {
      lease.retainModuleOutput("imageResizer");
      const { file, width, height } = await runWithPixelBudget(getPixelCount(sourceSize), () =>
        imageResizer.resizeImage(source, options),
      );
      const bytes = await fileSystem.readFile(file);
      await fileSystem.deleteFile(file).catch(noop);
      return { bytes, width, height };
    });
  }

  return {
    async renderImage(source, sourceInfo, { bounds, quality, format = "jpeg" }) {
      throwIfError(validatePixelCount(sourceInfo));
      const target = getResizeTarget(sourceInfo, bounds);
      if (isOpaqueFormat(sourceInfo.format) || format === "png") {
        return resizeToBytes(source, sourceInfo, { target, format, quality });
      }
      const png = await resizeToBytes(source, sourceInfo, { target, format: "png", quality: 1 });
      const skia = await graphics.loadSkia();
      return runWithPixelBudget(getPixelCount(png), async () => ({
        ...png,
        bytes: composeJpeg(skia, png.bytes, quality),
      }));
    },
  };
}
