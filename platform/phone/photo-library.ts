import { File } from "expo-file-system";
import { Asset, AssetField, MediaSubtype, MediaType, Query } from "expo-media-library";
import { Platform } from "react-native";
import type { PhotoLibrary } from "@/platform/photo-library";
import { toFileUri } from "./file-uris";

/** The iOS-only Asset methods throw synchronously on Android. */
const IS_IOS = Platform.OS === "ios";
const ANDROID_11_API_LEVEL = 30;

/** The URI is temporary on iOS and must not be stored. */
async function getAssetFile(assetId: string): Promise<File> {
  return new File(await new Asset(assetId).getUri());
}

const localAssetIds = new Set<string>();

/**
 * getIsInCloud makes Photos prepare the image for editing, which is too slow to repeat whenever a tile appears.
 * An asset that iOS offloads later is still readable, because reading downloads it.
 */
async function isCloudOnly(asset: Asset): Promise<boolean> {
  if (!localAssetIds.has(asset.id) && !(await asset.getIsInCloud())) {
    localAssetIds.add(asset.id);
  }
  return !localAssetIds.has(asset.id);
}

export const photoLibrary: PhotoLibrary = {
  retainsDeletedAssets: IS_IOS,
  hasDeletePrompt: IS_IOS || Number(Platform.Version) >= ANDROID_11_API_LEVEL,
  async getAssetStatus(assetId) {
    try {
      const asset = new Asset(assetId);
      // getFilename rejects for a missing asset on both systems. getModificationTime gives null on Android.
      const [, modifiedAt] = await Promise.all([asset.getFilename(), asset.getModificationTime()]);
      return { availability: IS_IOS && (await isCloudOnly(asset)) ? "cloudOnly" : "available", modifiedAt };
    } catch {
      return { availability: "missing", modifiedAt: null };
    }
  },
  createAsset: async (file) => (await Asset.create(toFileUri(file))).id,
  readAsset: async (assetId) => (await getAssetFile(assetId)).bytes(),
  getAssetByteSize: async (assetId) => (await getAssetFile(assetId)).size,
  isLivePhoto: async (assetId) =>
    IS_IOS && (await new Asset(assetId).getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO),
  async findAssetsByCaptureTime(fromTime, toTime) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .gte(AssetField.CREATION_TIME, fromTime)
      .lte(AssetField.CREATION_TIME, toTime)
      .exeForMetadata();
    return assets.map(({ id, width, height }) => ({ assetId: id, width: width ?? 0, height: height ?? 0 }));
  },
  deleteAssets: async (assetIds) => Asset.delete(assetIds.map((assetId) => new Asset(assetId))),
};
