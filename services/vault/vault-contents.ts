import type { VaultEntry } from "@/models/vault";
import type { Stores } from "@/store/stores";
import type { VaultFiles } from "./vault-files";
import type { VaultLock } from "./vault-lock";

/** All but resetVault require an unlocked vault. None depends on the tier. */
export interface VaultContents {
  listEntries(): ReturnType<VaultFiles["listEntries"]>;
  deleteEntries(entries: readonly VaultEntry[]): Promise<void>;
  unhideFolder(folderId: string): void;
  /** Erases the contents, then the PIN. In the other order, a kill would leave the contents unprotected. */
  resetVault(): Promise<void>;
}

interface Dependencies extends Pick<Stores, "folderStore"> {
  vaultFiles: VaultFiles;
  vaultLock: VaultLock;
}

export function createVaultContents({ folderStore, vaultFiles, vaultLock }: Dependencies): VaultContents {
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
      folderStore.updateRecord(folderId, { inVault: false });
    },
    async resetVault() {
      await vaultFiles.deleteAllFiles();
      folderStore.deleteRecords(
        folderStore
          .listRecords()
          .filter((folder) => folder.inVault)
          .map((folder) => folder.id),
      );
      await vaultLock.deletePin();
      vaultLock.lockVault();
    },
  };
}
