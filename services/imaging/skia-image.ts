import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { AppError } from "@/models/app-error";
import type { SkiaApi } from "@/platform/graphics";
import type { Size } from "@/utils/size";

/** ImageFormat.JPEG. Importing the enum's value would load Skia before the entry has prepared it. */
const SKIA_JPEG_FORMAT = 3;
/** ColorType.RGBA_8888 and AlphaType.Unpremul. */
export const RGBA_PIXEL_FORMAT = { colorType: 4, alphaType: 3 };

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Decodes `bytes` for the duration of `task`. Skia's memory is not garbage-collected in time. */
export function runWithSkiaImage<Result>(skia: SkiaApi, bytes: Uint8Array, task: (image: SkImage) => Result): Result {
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  try {
    if (!image) {
      throw new AppError("photos.errors.damaged", `Skia failed to decode ${bytes.length} bytes`);
    }
    return task(image);
  } finally {
    image?.dispose();
    data.dispose();
  }
}

/** Runs `draw` on a transparent canvas. The caller must dispose of the result. */
export function renderToImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`Skia failed to allocate a surface of ${size.width} x ${size.height}`);
  }
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Runs `draw`, which must cover the canvas, and encodes a JPEG. `quality` is from 0 to 1. */
export function drawJpeg(skia: SkiaApi, size: Size, quality: number, draw: (canvas: SkCanvas) => void): Uint8Array {
  const image = renderToImage(skia, size, draw);
  try {
    return image.encodeToBytes(SKIA_JPEG_FORMAT, Math.round(quality * 100));
  } finally {
    image.dispose();
  }
}

/** On a phone, Skia decodes an image only when it is drawn, and draws nothing if that fails. */
export function assertOpaqueImageDrawn(canvas: SkCanvas): void {
  const alpha = canvas.readPixels(0, 0, { width: 1, height: 1, ...RGBA_PIXEL_FORMAT })?.[3];
  if (alpha === 0) {
    throw new AppError("photos.errors.damaged", "canvas is still transparent after drawImage");
  }
}

/** Draws the image on white and encodes a JPEG. */
export function composeJpeg(skia: SkiaApi, bytes: Uint8Array, quality: number): Uint8Array {
  return runWithSkiaImage(skia, bytes, (image) =>
    drawJpeg(skia, getImageSize(image), quality, (canvas) => {
      canvas.clear(skia.Color("white"));
      canvas.drawImage(image, 0, 0);
    }),
  );
}
