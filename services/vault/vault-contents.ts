import type { VaultEntry } from "@/models/vault";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import type { VaultFiles } from "./vault-files";
import type { VaultFolders } from "./vault-folders";
import type { VaultLock } from "./vault-lock";

/** All but resetVault require an unlocked vault. None depends on the tier. */
export interface VaultContents {
  listEntries(): ReturnType<VaultFiles["listEntries"]>;
  deleteEntries(entries: readonly VaultEntry[]): Promise<void>;
  unhideFolder(folderId: string): void;
  /** Erases the contents, then the PIN. In the other order, a kill would leave the contents unprotected. */
  resetVault(): Promise<void>;
}

interface Dependencies extends Pick<Stores, "database" | "folderStore"> {
  vaultFiles: VaultFiles;
  vaultFolders: VaultFolders;
  vaultLock: VaultLock;
}

export function createVaultContents({
  database,
  folderStore,
  vaultFiles,
  vaultFolders,
  vaultLock,
}: Dependencies): VaultContents {
  return {
    async listEntries() {
      vaultLock.assertUnlocked();
      return vaultFiles.listEntries("stored");
    },
    async deleteEntries(entries) {
      vaultLock.assertUnlocked();
      for (const entry of entries) {
        await vaultFiles.deleteEntry(entry, "stored");
      }
    },
    unhideFolder(folderId) {
      vaultLock.assertUnlocked();
      folderStore.getRecords([folderId]).forEach(vaultFolders.restoreFolder);
    },
    async resetVault() {
      await vaultFiles.deleteAllFiles();
      folderStore.deleteRecords(getIds(folderStore.listRecords().filter((folder) => folder.inVault)));
      await database.flushChanges();
      await vaultLock.deletePin();
      vaultLock.lockVault();
    },
  };
}
