import { attempt, isError, once } from "lodash-es";
import type { ImageCodec } from "@/dev/fakes/device-host";
import { detectImageFormat } from "@/services/imaging/image-format";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { fetchFromPrintService, toBlob } from "./print-service-client";

type TranscodedImage = Awaited<ReturnType<ImageCodec["transcodeImage"]>>;

/** A phone resizes off the JavaScript thread, and so does this. The source is inline, so a worker starts offline. */
const WORKER_SOURCE = `
async function transcodeImage({ source, target, format, quality }) {
  const bitmap = await createImageBitmap(source);
  const scale = target ? target.width / bitmap.width || target.height / bitmap.height : 1;
  const [width, height] = [bitmap.width, bitmap.height].map((edge) => Math.max(1, Math.round(edge * scale)));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: "image/" + format, quality });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
onmessage = async ({ data }) => postMessage(await transcodeImage(data).catch((error) => new Error(error.message)));`;

const getWorkerUrl = once(() => URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" })));
const idleWorkers: Worker[] = [];

/** Chromium has no HEIC decoder. */
export async function toDecodableBlob(bytes: Uint8Array): Promise<Blob> {
  return toBlob(detectImageFormat(bytes) === "heic" ? await fetchFromPrintService("/decode-heic", bytes) : bytes);
}

export const canvasImageCodec: ImageCodec = {
  // An <img> element would also read only the header, but Chromium's memory cache would then keep each file.
  async measureImage(bytes) {
    const metadata = attempt(readImageMetadata, bytes);
    const { width, height } = isError(metadata) ? await createImageBitmap(await toDecodableBlob(bytes)) : metadata;
    return { width, height };
  },

  async transcodeImage(bytes, options) {
    const source = await toDecodableBlob(bytes);
    const worker = idleWorkers.pop() ?? new Worker(getWorkerUrl());
    const result = await new Promise<TranscodedImage | Error>((resolve) => {
      worker.addEventListener("message", (event) => resolve(event.data), { once: true });
      worker.postMessage({ source, ...options }, []);
    });
    idleWorkers.push(worker);
    if (result instanceof Error) {
      throw result;
    }
    return result;
  },
};
