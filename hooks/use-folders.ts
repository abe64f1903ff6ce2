import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useStores } from "@/lib/app-context";
import type { Folder } from "@/models/folder";
import type { Photo } from "@/models/photo";
import { findVisibleFolder, listVisibleFolders } from "@/services/folders/folder-queries";
import { getFolderPhotos, sortPhotosByTime } from "@/services/photos/photo-queries";
import { usePhotos } from "./use-photos";

function useFolderLocalizer(): (folder: Folder) => Folder {
  const { t } = useTranslation();
  return (folder) => (folder.name ? folder : { ...folder, name: t("folders.unfiled") });
}

export function useFolders(): Folder[] {
  const localizeFolder = useFolderLocalizer();
  return listVisibleFolders(useStore(useStores().folderStore), usePhotos()).map(localizeFolder);
}

export function useFolder(folderId: string): Folder | undefined {
  const localizeFolder = useFolderLocalizer();
  const folder = useStore(useStores().folderStore, (folders) => findVisibleFolder(folders, folderId));
  return folder && localizeFolder(folder);
}

/** In capture order. */
export function useFolderPhotos(folderId: string): Photo[] {
  return sortPhotosByTime(getFolderPhotos(usePhotos(), folderId));
}
