import { randomUUID } from "node:crypto";
import { uniqueId } from "lodash-es";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { createNativeError, IS_IOS, phone, writeUniqueFile } from "./phone";

/** Acts as another app would, outside the app's permission. Returns the asset id. */
export async function addAsset(fileName, bytes, overrides = {}) {
  const localId = IS_IOS ? `${randomUUID().toUpperCase()}/L0/001` : uniqueId();
  const id = IS_IOS ? `ph://${localId}` : `content://media/external/images/media/${localId}`;
  const { width, height, takenAt } = readImageMetadata(bytes);
  const modifiedAt = Date.now();
  const createdAt = takenAt ? Date.parse(takenAt) : modifiedAt;
  const uri = writeUniqueFile("library", "jpg", bytes);
  phone.assets.set(id, { id, localId, uri, fileName, width, height, createdAt, modifiedAt, ...overrides });
  return id;
}

export function listVisibleAssets() {
  const permission = phone.controls.getState().photoLibraryPermission;
  return [...phone.assets.values()].filter(
    (asset) => permission === "granted" || (permission === "limited" && asset.isCreatedByApp),
  );
}

export function requireVisibleAsset(id) {
  const asset = listVisibleAssets().find((candidate) => candidate.id === id);
  if (!asset) {
    throw createNativeError(IS_IOS ? "ERR_ASSET_NOT_FOUND" : "ERR_ASSET_PROPERTY_NOT_FOUND");
  }
  return asset;
}
