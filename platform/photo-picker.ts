import type { Size } from "@/utils/size";
import type { FileRef } from "./file-system";

/** `width` and `height` are 0 where the system could not read them. */
export interface PickedImage extends Size {
  /** A copy in the cache. Its extension can be wrong. */
  file: FileRef;
  fileName: string | null;
  /** Null from Android's photo picker, and possibly under limited access on iOS. */
  assetId: string | null;
}

export interface PhotoPicker {
  /** Empty if the user cancels. */
  pickImages(options: { allowMultiple: boolean }): Promise<PickedImage[]>;
}
