import { AppError } from "@/models/app-error";
import type { SkiaApi } from "@/platform/graphics";
import { readExifOrientation } from "@/services/imaging/image-metadata";
import { parseJpegSegments, readJpegFrame } from "@/services/imaging/jpeg-segments";
import { assertOpaqueImageDrawn, drawJpeg, runWithSkiaImage } from "@/services/imaging/skia-image";
import { readRgbProfile, removeRenderingHints, writeColorProfile } from "@/services/metadata/jpeg/color-profile";
import type { Size } from "@/utils/size";
import type { Watermark } from "./watermark-layout";

export const WATERMARK_JPEG_QUALITY = 0.92;

/** By EXIF orientation: the stored image is mirrored if it is listed, then rotated clockwise. */
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
const ROTATION_DEGREES: Record<number, number> = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 };

function readStoredSize(bytes: Uint8Array): Size {
  const frame = readJpegFrame(parseJpegSegments(bytes) ?? []);
  if (!frame?.width || !frame.height) {
    throw new AppError("photos.errors.damaged", "bytes has no JPEG frame size");
  }
  return { width: frame.width, height: frame.height };
}

/**
 * Returns an upright, marked copy of a JPEG. Skia gets only the stored pixels, so every build gives the same result. On
 * a phone its CPU surface has no color space, and it would drop a Display P3 profile without converting the pixels.
 */
export function composeWatermark(skia: SkiaApi, bytes: Uint8Array, watermark: Watermark): Uint8Array {
  const orientation = readExifOrientation(bytes);
  const degrees = ROTATION_DEGREES[orientation] ?? 0;
  const { width, height } = readStoredSize(bytes);
  const size = degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const jpeg = drawJpeg(skia, size, WATERMARK_JPEG_QUALITY, (canvas) => {
    canvas.save();
    canvas.translate(size.width / 2, size.height / 2);
    canvas.rotate(degrees, 0, 0);
    canvas.scale(MIRRORED_ORIENTATIONS.includes(orientation) ? -1 : 1, 1);
    // The decoded photo is freed here, before the encoder needs memory.
    runWithSkiaImage(skia, removeRenderingHints(bytes), (image) => canvas.drawImage(image, -width / 2, -height / 2));
    canvas.restore();
    assertOpaqueImageDrawn(canvas);
    watermark.drawMark(canvas, size);
  });
  return writeColorProfile(jpeg, readRgbProfile(bytes));
}
