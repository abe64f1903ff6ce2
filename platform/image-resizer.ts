import type { Size } from "@/utils/size";
import type { FileRef } from "./file-system";
import type { ImageSource } from "./photo-library";

export interface ResizeOptions {
  /** One edge; the other follows the aspect ratio. It enlarges too. Null keeps the size. */
  target: { width: number } | { height: number } | null;
  /** JPEG turns transparent pixels black. */
  format: "jpeg" | "png";
  /** From 0 to 1. */
  quality: number;
}

export interface ImageFile extends Size {
  file: FileRef;
}

export interface ImageResizer {
  /** Decodes `source` at full size and writes an upright copy without metadata to the cache. */
  resizeImage(source: ImageSource, options: ResizeOptions): Promise<ImageFile>;
}
