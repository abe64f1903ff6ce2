import { useTranslation } from "react-i18next";
import { useMoveToVault } from "@/components/vault/use-move-to-vault";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { useFolderActions } from "@/hooks/use-folder-actions";
import { useStores } from "@/lib/app-context";
import type { MenuItem } from "@/lib/overlays";
import { type Folder, UNFILED_FOLDER_ID } from "@/models/folder";
import { getFolderPhotos } from "@/services/photos/photo-queries";
import { getIds } from "@/utils/get-ids";

/** Returns a function that lists the actions on a folder itself. */
export function useFolderMenuItems(): (folder: Folder) => MenuItem[] {
  const { t } = useTranslation();
  const { photoStore } = useStores();
  const { renameFolder, deleteFolder } = useFolderActions();
  const runWithFeature = useFeatureGate();
  const moveToVault = useMoveToVault();

  function moveFolderToVault({ id }: Folder): void {
    moveToVault.run(getIds(getFolderPhotos(photoStore.getState(), id)), id);
  }

  return (folder) =>
    folder.id === UNFILED_FOLDER_ID
      ? []
      : [
          { label: t("folders.rename"), icon: "pencil-outline", onPress: () => renameFolder.run(folder) },
          {
            label: t("vault.moveFolderIn"),
            icon: "lock-closed-outline",
            feature: "vault",
            onPress: () => runWithFeature("vault", () => moveFolderToVault(folder)),
          },
          {
            label: t("folders.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => deleteFolder.run(folder),
          },
        ];
}
