import { IS_IOS, phone, readFileUri, writeUniqueFile } from "../phone";

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

async function exportAsset({ uri, localId, fileName, width, height }, { quality, preferredAssetRepresentationMode }) {
  const original = readFileUri(uri);
  const keepsBytes = quality === 1 && (!IS_IOS || preferredAssetRepresentationMode === "current");
  const bytes = keepsBytes
    ? original
    : (await phone.host.imageCodec.transcodeImage(original, { format: "jpeg", quality })).bytes;
  const assetId = phone.controls.getState().pickerReturnsAssetIds ? localId : null;
  return { uri: writeUniqueFile("cache/ImagePicker", "jpeg", bytes), assetId, fileName, width, height };
}

export async function launchImageLibraryAsync(options) {
  const assetIds = await phone.host.systemUi.pickAssets();
  if (assetIds.length === 0) {
    return { canceled: true, assets: null };
  }
  const assets = await Promise.all(assetIds.map((id) => exportAsset(phone.assets.get(id), options)));
  return { canceled: false, assets };
}
