import type { ImageCodec } from "@/dev/fakes/device-host";
import { detectImageFormat } from "@/services/imaging/image-format";
import { scaleToFit } from "@/utils/size";
import { fetchFromPrintService, toBlob } from "./print-service-client";

/** Chromium has no HEIC decoder. */
export async function toDecodableBlob(bytes: Uint8Array): Promise<Blob> {
  return toBlob(detectImageFormat(bytes) === "heic" ? await fetchFromPrintService("/decode-heic", bytes) : bytes);
}

export const canvasImageCodec: ImageCodec = {
  async measureImage(bytes) {
    const image = new Image();
    image.src = URL.createObjectURL(await toDecodableBlob(bytes));
    await new Promise((resolve, reject) => {
      image.addEventListener("load", resolve);
      image.addEventListener("error", reject);
    }).finally(() => URL.revokeObjectURL(image.src));
    return { width: image.naturalWidth, height: image.naturalHeight };
  },

  async transcodeImage(bytes, { target, format, quality }) {
    const bitmap = await createImageBitmap(await toDecodableBlob(bytes));
    const { width, height } = target ? scaleToFit(bitmap, { width: Infinity, height: Infinity, ...target }) : bitmap;
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d", { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
  },
};
