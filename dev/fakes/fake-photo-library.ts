import { attempt, isError } from "lodash-es";
import type { FileSystem } from "@/platform/file-system";
import type { AssetSummary, PhotoLibrary } from "@/platform/photo-library";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { type Controls, waitWhileHanging } from "./controls";
import type { DeviceHost } from "./device-host";
import { splitPath } from "./directory-tree";
import { getTrueTime } from "./fake-clock";

export interface FakeAsset extends AssetSummary {
  fileName: string;
  bytes: number;
  createdAt: number;
  modifiedAt: number;
  isCloudOnly: boolean;
  isLivePhoto: boolean;
  /** Limited access includes only the assets that the app created. */
  isCreatedByApp: boolean;
}

/** The extra methods act as the system's Photos app would, outside the app's permission. */
export interface FakePhotoLibrary extends PhotoLibrary {
  listAllAssets(): FakeAsset[];
  addAsset(fileName: string, bytes: Uint8Array, overrides?: Partial<FakeAsset>): Promise<string>;
  updateAsset(assetId: string, changes: Partial<FakeAsset>): Promise<void>;
  removeAsset(assetId: string): Promise<void>;
  readContent(assetId: string): Promise<Uint8Array>;
}

export async function createFakePhotoLibrary(
  { storage, imageCodec, systemUi }: DeviceHost,
  fileSystem: FileSystem,
  controls: Controls,
): Promise<FakePhotoLibrary> {
  const assetTable = storage.openTable<FakeAsset>("assets");
  const contentTable = storage.openTable<Uint8Array>("contents");
  const assets = await assetTable.readAll();

  function findVisibleAsset(assetId: string): FakeAsset | undefined {
    const asset = assets.get(assetId);
    const permission = controls.getState().photoLibraryPermission;
    return permission === "granted" || (permission === "limited" && asset?.isCreatedByApp) ? asset : undefined;
  }

  function requireVisibleAsset(assetId: string): FakeAsset {
    const asset = findVisibleAsset(assetId);
    if (!asset) {
      throw new Error(`Asset ${assetId} was not found`);
    }
    return asset;
  }

  function storeAsset(asset: FakeAsset): Promise<void> {
    assets.set(asset.assetId, asset);
    return assetTable.writeValues([[asset.assetId, asset]]);
  }

  async function addAsset(fileName: string, bytes: Uint8Array, overrides: Partial<FakeAsset> = {}): Promise<string> {
    const { width, height } = await imageCodec.measureImage(bytes).catch(() => ({ width: 0, height: 0 }));
    const metadata = attempt(readImageMetadata, bytes);
    const modifiedAt = getTrueTime(controls);
    const createdAt = isError(metadata) || !metadata.takenAt ? modifiedAt : Date.parse(metadata.takenAt);
    const flags = { isCloudOnly: false, isLivePhoto: false, isCreatedByApp: false };
    const asset = {
      assetId: `ph://${crypto.randomUUID()}`,
      fileName,
      bytes: bytes.length,
      width,
      height,
      createdAt,
      modifiedAt,
      ...flags,
      ...overrides,
    };
    await contentTable.writeValues([[asset.assetId, new Uint8Array(bytes)]]);
    await storeAsset(asset);
    return asset.assetId;
  }

  async function removeAsset(assetId: string): Promise<void> {
    assets.delete(assetId);
    await assetTable.writeValues([[assetId, undefined]]);
    await contentTable.writeValues([[assetId, undefined]]);
  }

  async function readContent(assetId: string): Promise<Uint8Array> {
    const bytes = await contentTable.readValue(assetId);
    if (!bytes || (assets.get(assetId)?.isCloudOnly && !controls.getState().isOnline)) {
      throw new Error(`Asset ${assetId} has no local content`);
    }
    return bytes;
  }

  return {
    addAsset,
    removeAsset,
    readContent,
    listAllAssets: () => [...assets.values()],
    async updateAsset(assetId, changes) {
      const asset = assets.get(assetId);
      if (asset) {
        await storeAsset({ ...asset, ...changes });
      }
    },

    retainsDeletedAssets: true,
    hasDeletePrompt: true,
    async getAssetStatus(assetId) {
      const asset = findVisibleAsset(assetId);
      if (!asset) {
        return { availability: "missing", modifiedAt: null };
      }
      return { availability: asset.isCloudOnly ? "cloudOnly" : "available", modifiedAt: asset.modifiedAt };
    },
    async createAsset(file) {
      await waitWhileHanging(controls, "librarySaveMode");
      const { librarySaveMode, photoLibraryPermission } = controls.getState();
      if (librarySaveMode === "fail" || !["granted", "limited"].includes(photoLibraryPermission)) {
        throw new Error(`Creating an asset from ${file.path} failed`);
      }
      return addAsset(splitPath(file.path).name, await fileSystem.readFile(file), { isCreatedByApp: true });
    },
    readAsset: async (assetId) => readContent(requireVisibleAsset(assetId).assetId),
    getAssetByteSize: async (assetId) => requireVisibleAsset(assetId).bytes,
    isLivePhoto: async (assetId) => requireVisibleAsset(assetId).isLivePhoto,
    findAssetsByCaptureTime: async (fromTime, toTime) =>
      [...assets.values()]
        .filter(({ assetId, createdAt }) => findVisibleAsset(assetId) && createdAt >= fromTime && createdAt <= toTime)
        .map(({ assetId, width, height }) => ({ assetId, width, height })),
    async deleteAssets(assetIds) {
      assetIds.forEach(requireVisibleAsset);
      const { deletePromptMode } = controls.getState();
      const isAllowed =
        deletePromptMode === "ask" ? await systemUi.confirmDeletion(assetIds.length) : deletePromptMode === "allow";
      if (!isAllowed) {
        throw new Error("The user refused the delete prompt");
      }
      await Promise.all(assetIds.map(removeAsset));
    },
  };
}
