import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { Platform } from "react-native";
import type { PhotoPicker } from "@/platform/photo-picker";
import { parseModuleOutputUri } from "./file-uris";

/** The picker returns a bare identifier, while expo-media-library identifies an asset by URI. */
const ASSET_ID_PREFIX = Platform.OS === "ios" ? "ph://" : "content://media/external/images/media/";

export const photoPicker: PhotoPicker = {
  async pickImages({ allowMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: allowMultiple,
      // Any other quality or representation re-encodes the file and loses its EXIF.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset) => ({
      file: parseModuleOutputUri(asset.uri),
      fileName: asset.fileName ?? null,
      assetId: asset.assetId ? `${ASSET_ID_PREFIX}${asset.assetId}` : null,
      width: Math.max(0, asset.width),
      height: Math.max(0, asset.height),
    }));
  },
};
