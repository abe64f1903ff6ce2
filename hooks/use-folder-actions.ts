import { useTranslation } from "react-i18next";
import { useServices, useStores } from "@/lib/app-context";
import { showBatchResult } from "@/lib/batch-result";
import { promptForText, showDialog } from "@/lib/overlays";
import { type Folder, FOLDER_NAME_MAX_LENGTH } from "@/models/folder";
import { getFolderPhotos } from "@/services/photos/photo-queries";
import { type Action, useAction } from "./use-action";
import { useDeletionWarning } from "./use-deletion-warning";
import { useJobRunner } from "./use-job-runner";

interface FolderActions {
  promptForNewFolder: () => Promise<Folder | undefined>;
  renameFolder: Action<[Folder]>;
  deleteFolder: Action<[Folder]>;
  importPhotos: Action<[Folder]>;
}

export function useFolderActions(): FolderActions {
  const { t } = useTranslation();
  const { folderService, importService } = useServices();
  const { photoStore } = useStores();
  const getDeletionWarning = useDeletionWarning();
  const runJob = useJobRunner();

  function promptForName(title: string, submitLabel: string, folder?: Folder): Promise<string | undefined> {
    return promptForText({
      title,
      submitLabel,
      label: t("folders.name"),
      initialValue: folder?.name,
      maxLength: FOLDER_NAME_MAX_LENGTH,
      validate: (name) => folderService.validateFolderName(name, folder?.id),
    });
  }

  async function promptForNewFolder(): Promise<Folder | undefined> {
    const name = await promptForName(t("folders.new"), t("common.create"));
    return name === undefined ? undefined : folderService.createFolder(name);
  }

  const renameFolder = useAction(async (folder: Folder) => {
    const name = await promptForName(t("folders.rename"), t("common.save"), folder);
    if (name !== undefined) {
      folderService.renameFolder(folder.id, name);
    }
  });

  const deleteFolder = useAction(async (folder: Folder) => {
    const photos = getFolderPhotos(photoStore.getState(), folder.id);
    const title = t("common.deleteNamed", { name: folder.name });
    const choice = await (photos.length === 0
      ? showDialog({ title, choices: [{ value: "folderOnly", label: t("folders.delete"), variant: "destructive" }] })
      : showDialog({
          title,
          message: `${t("folders.deleteMessage")} ${getDeletionWarning(photos)}`,
          choices: [
            { value: "folderOnly", label: t("folders.deleteKeepPhotos"), variant: "secondary" },
            { value: "withPhotos", label: t("folders.deleteWithPhotos"), variant: "destructive" },
          ],
        }));
    if (choice) {
      await folderService.deleteFolder(folder.id, { deletePhotos: choice === "withPhotos" });
    }
  });

  const importPhotos = useAction(async (folder: Folder) => {
    const result = await runJob(t("import.progress"), (options) => importService.importPhotos(folder.id, options));
    await showBatchResult(result, t("import.done", { count: result.succeededCount }));
  });

  return { promptForNewFolder, renameFolder, deleteFolder, importPhotos };
}
