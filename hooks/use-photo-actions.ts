import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { type MenuItem, promptForText, showDialog, showMenu } from "@/lib/overlays";
import { showToast } from "@/lib/toast";
import type { Folder } from "@/models/folder";
import type { Photo } from "@/models/photo";
import { PHOTO_NAME_MAX_LENGTH, validatePhotoName } from "@/services/naming/photo-names";
import { getIds } from "@/utils/get-ids";
import { type Action, useAction } from "./use-action";
import { useDeletionWarning } from "./use-deletion-warning";
import { useFolderActions } from "./use-folder-actions";
import { useFolders } from "./use-folders";

interface PhotoActions {
  renamePhoto: Action<[Photo]>;
  movePhotos: (photos: Photo[]) => void;
  deletePhotos: Action<[Photo[]]>;
}

/** `onComplete` runs after an action that the user did not cancel. */
export function usePhotoActions(onComplete?: () => void): PhotoActions {
  const { t } = useTranslation();
  const { photoDeletionService, photoService } = useServices();
  const { promptForNewFolder } = useFolderActions();
  const getDeletionWarning = useDeletionWarning();
  const folders = useFolders();

  const renamePhoto = useAction(async (photo: Photo) => {
    const name = await promptForText({
      title: t("photos.renameTitle"),
      label: t("common.name"),
      initialValue: photo.displayName,
      submitLabel: t("common.save"),
      maxLength: PHOTO_NAME_MAX_LENGTH,
      validate: validatePhotoName,
    });
    if (name !== undefined) {
      showToast(t("photos.renamed", { name: photoService.renamePhoto(photo.id, name) }));
      onComplete?.();
    }
  });

  function moveToFolder(photos: Photo[], folder: Folder | undefined): void {
    if (folder) {
      photoService.movePhotos(getIds(photos), folder.id);
      showToast(t("photos.moved", { name: folder.name }));
      onComplete?.();
    }
  }

  function movePhotos(photos: Photo[]): void {
    const otherFolders = folders.filter((folder) => folder.id !== photos[0]?.folderId);
    showMenu(t("photos.moveTitle"), [
      { label: t("folders.new"), icon: "add", onPress: async () => moveToFolder(photos, await promptForNewFolder()) },
      ...otherFolders.map((folder): MenuItem => ({
        label: folder.name,
        icon: "folder-outline",
        onPress: () => moveToFolder(photos, folder),
      })),
    ]);
  }

  const deletePhotos = useAction(async (photos: Photo[]) => {
    const deleteChoice = { value: "delete", label: t("photos.deleteFromDevice"), variant: "destructive" } as const;
    const unlinkChoice = { value: "unlink", label: t("photos.removeFromApp"), variant: "secondary" } as const;
    const choice = await showDialog({
      title: t("photos.deleteTitle", { count: photos.length }),
      message: getDeletionWarning(photos),
      choices: photos.every((photo) => photo.storage === "library") ? [unlinkChoice, deleteChoice] : [deleteChoice],
    });
    if (choice) {
      const photoIds = getIds(photos);
      await (choice === "delete"
        ? photoDeletionService.deletePhotos(photoIds)
        : photoDeletionService.removePhotoRecords(photoIds));
      onComplete?.();
    }
  });

  return { renamePhoto, movePhotos, deletePhotos };
}
