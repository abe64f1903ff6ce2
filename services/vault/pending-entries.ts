import type { Photo } from "@/models/photo";
import type { VaultEntry } from "@/models/vault";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import type { VaultFiles } from "./vault-files";
import type { VaultFolders } from "./vault-folders";

/** "unknown" is an asset that is invisible without full library access: it may be deleted or only hidden. */
export type SourceState = "present" | "deleted" | "unknown";

export interface PendingEntryDependencies
  extends
    Pick<Platform, "permissions">,
    Pick<Stores, "database" | "photoStore">,
    Pick<CoreServices, "photoDeletionService" | "photoFileService"> {
  vaultFiles: VaultFiles;
  vaultFolders: VaultFolders;
}

async function detectSourceState(
  { permissions, photoStore, photoFileService, vaultFiles }: PendingEntryDependencies,
  entry: VaultEntry,
): Promise<SourceState> {
  const { photo } = entry;
  const hasRecord = photoStore.getRecord(photo.id) !== undefined;
  const isVisible = hasRecord && (await photoFileService.getPhotoStatus(photo)).availability !== "missing";
  // A source is deleted only after its copy has been verified.
  if (isVisible || !(await vaultFiles.readVerifiedImage(entry))) {
    return "present";
  }
  const mayBeHidden = photo.storage === "library" && (await permissions.getPermission("photoLibrary")) !== "granted";
  return hasRecord && mayBeHidden ? "unknown" : "deleted";
}

/**
 * Ends every move into the vault and returns the photos that are now hidden. A deleted source commits its entry, and a
 * present one rolls it back. An unknown one keeps both the entry and the photo record, so that the photo is neither
 * lost nor presented as hidden.
 */
export async function resolvePendingEntries(
  dependencies: PendingEntryDependencies,
  knownStatesByAssetId: ReadonlyMap<string, SourceState> = new Map(),
): Promise<Photo[]> {
  const { database, photoDeletionService, vaultFiles, vaultFolders } = dependencies;
  const entriesByState: Record<SourceState, VaultEntry[]> = { present: [], deleted: [], unknown: [] };
  for (const entry of (await vaultFiles.listEntries("moving-in")).entries) {
    const state = knownStatesByAssetId.get(entry.photo.assetUri) ?? (await detectSourceState(dependencies, entry));
    entriesByState[state].push(entry);
  }
  const hiddenPhotos = entriesByState.deleted.map((entry) => entry.photo);
  const folderIds = new Set(entriesByState.deleted.flatMap(({ folder }) => (folder?.inVault ? folder.id : [])));
  try {
    await photoDeletionService.removePhotoRecords(getIds(hiddenPhotos));
    for (const folderId of folderIds) {
      vaultFolders.hideFolderIfEmpty(folderId);
      await database.flushChanges();
    }
  } finally {
    // These may be the only copies, so the vault must list them even if the database cannot be written.
    for (const entry of [...entriesByState.deleted, ...entriesByState.unknown]) {
      await vaultFiles.setEntryState(entry, "moving-in", "stored");
    }
  }
  for (const entry of entriesByState.present) {
    await vaultFiles.deleteEntry(entry, "moving-in");
  }
  return hiddenPhotos;
}
