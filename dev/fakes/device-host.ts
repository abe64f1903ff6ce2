import type { ResizeOptions } from "@/platform/image-resizer";
import type { Size } from "@/utils/size";
import type { DeviceStorage } from "./device-storage";

export interface ImageCodec {
  /** The upright size. Rejects if `bytes` is not an image. */
  measureImage(bytes: Uint8Array): Promise<Size>;
  transcodeImage(bytes: Uint8Array, options: ResizeOptions): Promise<Size & { bytes: Uint8Array }>;
}

export interface DeliveredFile {
  channel: "share" | "save" | "mail" | "print";
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
  subject?: string;
}

/** The screens that belong to the operating system. */
export interface SystemUi {
  confirmDeletion(assetCount: number): Promise<boolean>;
  /** Resolves to asset ids. */
  pickAssets(allowMultiple: boolean): Promise<string[]>;
  deliverFile(file: DeliveredFile): Promise<void>;
}

/** What the fake device needs from the browser, or from Node in a test. */
export interface DeviceHost {
  storage: DeviceStorage;
  imageCodec: ImageCodec;
  systemUi: SystemUi;
  printHtml(html: string, pageSize: Size): Promise<Uint8Array>;
  createImageUrl(bytes: Uint8Array): Promise<string>;
}
