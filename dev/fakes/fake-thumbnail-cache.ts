import pLimit from "p-limit";
import { type FileSystem, toCacheRef } from "@/platform/file-system";
import type { ImageSource } from "@/platform/photo-library";
import type { ThumbnailCache } from "@/platform/thumbnail-cache";
import { createTimeSlicer } from "@/utils/time-slicing";
import type { DeviceHost } from "./device-host";

const DIRECTORY_PATH = "image_manager_disk_cache";

export function createFakeThumbnailCache(
  { imageCodec, createImageUrl }: DeviceHost,
  fileSystem: FileSystem,
  readSource: (source: ImageSource) => Promise<Uint8Array>,
): ThumbnailCache {
  const memoryCache = new Map<string, string>();
  const runWithLimit = pLimit(3);

  async function loadThumbnail(source: ImageSource, key: string): Promise<string> {
    const file = toCacheRef(`${DIRECTORY_PATH}/${key}`);
    const bytes = await fileSystem.readFile(file).catch(async () => {
      const original = await readSource(source);
      const isJpeg = original[0] === 0xff;
      const thumbnail = await imageCodec.transcodeImage(original, {
        target: { width: 400 },
        format: isJpeg ? "jpeg" : "png",
        quality: 0.8,
      });
      // Like the real image cache, it still shows the image when the disk is full.
      await Promise.allSettled([fileSystem.writeFile(file, thumbnail.bytes)]);
      return thumbnail.bytes;
    });
    const url = await createImageUrl(bytes);
    memoryCache.set(key, url);
    return url;
  }

  return {
    directoryPath: DIRECTORY_PATH,
    async resolveImageUri(source, variant) {
      if (variant === "uncached") {
        return createImageUrl(await readSource(source));
      }
      const key = (source.root === "library" ? source.assetId : source.path).replace(/^.*\//, "");
      return memoryCache.get(key) ?? runWithLimit(loadThumbnail, source, key);
    },
    async clearThumbnails() {
      // The real image library deletes on a thread of its own.
      const yieldIfSliceElapsed = createTimeSlicer();
      memoryCache.clear();
      for (const { name } of await fileSystem.listDirectory(toCacheRef(DIRECTORY_PATH))) {
        await Promise.allSettled([fileSystem.deleteFile(toCacheRef(`${DIRECTORY_PATH}/${name}`))]);
        await yieldIfSliceElapsed();
      }
    },
  };
}
