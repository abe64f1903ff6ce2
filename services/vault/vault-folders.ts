import { type Folder, FOLDER_NAME_MAX_LENGTH } from "@/models/folder";
import type { CoreServices } from "@/services/core-services";
import { findVisibleFolder, listUserFolders } from "@/services/folders/folder-queries";
import { createNameAllocator } from "@/services/naming/photo-names";
import { getFolderPhotos } from "@/services/photos/photo-queries";
import type { Stores } from "@/store/stores";
import { truncateCharacters } from "@/utils/text";

const MAX_SUFFIX_LENGTH = "_999".length;

export interface VaultFolders {
  /** Also ends the folder's session. */
  hideFolderIfEmpty(folderId: string): void;
  /** Shows the folder again, or recreates it. Its name gets a suffix if another folder has taken it. */
  restoreFolder(folder: Folder): void;
}

export function createVaultFolders({
  folderStore,
  photoStore,
  sessionService,
}: Pick<Stores, "folderStore" | "photoStore"> & Pick<CoreServices, "sessionService">): VaultFolders {
  function getUnusedName(name: string): string {
    return createNameAllocator(listUserFolders(folderStore.getState()).map((folder) => folder.name))(name);
  }

  return {
    hideFolderIfEmpty(folderId) {
      if (getFolderPhotos(photoStore.getState(), folderId).length > 0) {
        return;
      }
      if (sessionService.getActiveSession()?.folderId === folderId) {
        sessionService.endSession();
      }
      folderStore.updateRecord(folderId, { inVault: true });
    },
    restoreFolder(recordedFolder) {
      if (findVisibleFolder(folderStore.getState(), recordedFolder.id)) {
        return;
      }
      const folder = folderStore.getRecord(recordedFolder.id) ?? recordedFolder;
      const name =
        getUnusedName(folder.name) === folder.name
          ? folder.name
          : getUnusedName(truncateCharacters(folder.name, FOLDER_NAME_MAX_LENGTH - MAX_SUFFIX_LENGTH));
      folderStore.putRecords([{ ...folder, name, inVault: false }]);
    },
  };
}
