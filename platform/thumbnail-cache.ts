import type { ImageSource } from "./photo-library";

export interface ThumbnailCache {
  /** Where the image view stores its files, relative to the cache. Only clearThumbnails may delete them. */
  directoryPath: string;
  /** The URI to give the image view. Only the "thumbnail" variant is ever cached on disk. */
  resolveImageUri(source: ImageSource, variant: "thumbnail" | "uncached"): Promise<string>;
  /** Empties the memory and disk caches. It can resolve without effect on Android. */
  clearThumbnails(): Promise<void>;
}
