import type { Size } from "@/utils/size";
import type { FileRef } from "./file-system";

export type ImageSource = FileRef | { root: "library"; assetId: string };

/** "missing" also covers an asset that the current permission hides. */
export type Availability = "available" | "cloudOnly" | "missing";

export interface AssetStatus {
  availability: Availability;
  /** Changes when another app edits the asset. */
  modifiedAt: number | null;
}

export interface AssetSummary extends Size {
  assetId: string;
}

export interface PhotoLibrary {
  /** True on iOS, where Recently Deleted keeps an asset for 30 days. Android deletes permanently. */
  retainsDeletedAssets: boolean;
  /** False before Android 11, where deleteAssets does not ask. */
  hasDeletePrompt: boolean;
  getAssetStatus(assetId: string): Promise<AssetStatus>;
  /** Saves a copy of `file` under the file's name and returns the asset id. */
  createAsset(file: FileRef): Promise<string>;
  /** Downloads a cloud-only asset, as getAssetByteSize does. */
  readAsset(assetId: string): Promise<Uint8Array>;
  getAssetByteSize(assetId: string): Promise<number>;
  isLivePhoto(assetId: string): Promise<boolean>;
  findAssetsByCaptureTime(fromTime: number, toTime: number): Promise<AssetSummary[]>;
  /**
   * Shows the system prompt and rejects if the user refuses. Android takes at most 2,000 ids, can reject
   * a missing one, and before version 11 can resolve without having deleted every asset.
   */
  deleteAssets(assetIds: string[]): Promise<void>;
}
