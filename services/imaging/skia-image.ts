import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { AppError } from "@/models/app-error";
import type { SkiaApi } from "@/platform/graphics";
import type { Size } from "@/utils/size";

/** ImageFormat.JPEG. Importing the enum's value would load Skia before the entry has prepared it. */
const SKIA_JPEG_FORMAT = 3;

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

/** Runs `draw` on a white canvas and encodes a JPEG. `quality` is from 0 to 1. */
export function drawJpeg(skia: SkiaApi, size: Size, quality: number, draw: (canvas: SkCanvas) => void): Uint8Array {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) {
    throw new Error(`Skia failed to allocate a surface of ${size.width} x ${size.height}`);
  }
  let snapshot: SkImage | undefined;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color("white"));
    draw(canvas);
    snapshot = surface.makeImageSnapshot();
    return snapshot.encodeToBytes(SKIA_JPEG_FORMAT, Math.round(quality * 100));
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}

/** Draws the image on white and encodes a JPEG. */
export function composeJpeg(skia: SkiaApi, bytes: Uint8Array, quality: number): Uint8Array {
  return runWithSkiaImage(skia, bytes, (image) =>
    drawJpeg(skia, { width: image.width(), height: image.height() }, quality, (canvas) =>
      canvas.drawImage(image, 0, 0),
    ),
  );
}
