import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices, useStores } from "@/lib/app-context";
import { showBatchResult } from "@/lib/batch-result";
import { confirmAction } from "@/lib/overlays";
import type { Folder } from "@/models/folder";
import type { Photo } from "@/models/photo";
import type { VaultEntry } from "@/models/vault";
import { sortPhotosByTime } from "@/services/photos/photo-queries";
import { type Action, useAction } from "./use-action";
import { useJobRunner } from "./use-job-runner";

interface VaultContentsState {
  entriesQuery: UseQueryResult<{ unreadableCount: number }>;
  photos: Photo[];
  folders: Folder[];
  moveOut: Action<[photos: Photo[], folderId?: string]>;
  deletePhotos: Action<[Photo[]]>;
}

export function useVaultContents(onChange: () => void): VaultContentsState {
  const { t } = useTranslation();
  const { vaultContents, vaultLock, vaultMoveOut } = useServices();
  const folders = useStore(useStores().folderStore);
  const runJob = useJobRunner();
  // gcTime 0 drops the records from memory when the vault locks.
  const entriesQuery = useQuery({ queryKey: ["vault-entries"], queryFn: vaultContents.listEntries, gcTime: 0 });
  const entries = entriesQuery.data?.entries ?? [];
  const findEntries = (photos: Photo[]): VaultEntry[] => entries.filter((entry) => photos.includes(entry.photo));

  const moveOut = useAction(async (photos: Photo[], folderId?: string) => {
    // A folder with photos returns together with the first of them.
    if (folderId && photos.length === 0) {
      vaultContents.unhideFolder(folderId);
    }
    const result = await runJob(t("vault.movingOut"), (options) =>
      vaultMoveOut.moveEntriesOut(findEntries(photos), options),
    );
    onChange();
    // The result names the photos that are still in the vault, which may have locked during the job.
    if (vaultLock.lockStore.getState().isUnlocked) {
      await entriesQuery.refetch();
      await showBatchResult(result, t("vault.movedOut"));
    }
  });

  const deletePhotos = useAction(async (photos: Photo[]) => {
    const isConfirmed = await confirmAction({
      title: t("photos.deleteTitle", { count: photos.length }),
      message: t("photos.permanentDeletion"),
      confirmLabel: t("photos.deleteFromDevice"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await vaultContents.deleteEntries(findEntries(photos)).finally(entriesQuery.refetch);
      onChange();
    }
  });

  return {
    entriesQuery,
    photos: sortPhotosByTime(entries.map((entry) => entry.photo)),
    // Until the entries have loaded, a folder would look empty and move out without its photos.
    folders: entriesQuery.data ? [...folders.values()].filter((folder) => folder.inVault) : [],
    moveOut,
    deletePhotos,
  };
}
