import { Image } from "expo-image";
import { Platform } from "react-native";
import type { ThumbnailCache } from "@/platform/thumbnail-cache";
import { toImageUri } from "./file-uris";

export const thumbnailCache: ThumbnailCache = {
  // The defaults of SDWebImage and Glide, on which expo-image is built.
  directoryPath: Platform.OS === "ios" ? "com.hackemist.SDImageCache/default" : "image_manager_disk_cache",
  resolveImageUri: async (source) => toImageUri(source),
  async clearThumbnails() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
