import { useLocalSearchParams } from "expo-router";
import type { Folder } from "@/models/folder";
import type { Photo } from "@/models/photo";
import { useFolder, useFolderPhotos } from "./use-folders";

/** The photos that the route's comma-separated `photoIds` names, or the whole folder without it. */
export function useRoutePhotos(): { folder: Folder | undefined; photos: Photo[]; isSelection: boolean } {
  const { folderId, photoIds } = useLocalSearchParams<{ folderId: string; photoIds?: string }>();
  const folder = useFolder(folderId);
  const folderPhotos = useFolderPhotos(folderId);
  const selectedIds = new Set(photoIds?.split(","));
  return {
    folder,
    photos: photoIds ? folderPhotos.filter((photo) => selectedIds.has(photo.id)) : folderPhotos,
    isSelection: Boolean(photoIds),
  };
}
