import { maxBy, minBy, orderBy } from "lodash-es";
import { type Folder, UNFILED_FOLDER, UNFILED_FOLDER_ID } from "@/models/folder";
import type { Photo } from "@/models/photo";
import { getFolderPhotos, getPhotoDate } from "@/services/photos/photo-queries";
import type { RecordMap } from "@/store/collection-store";

const PREVIEW_PHOTO_COUNT = 3;

export interface FolderSummary {
  photoCount: number;
  /** The cover comes first. */
  previewPhotos: Photo[];
  lastPhotoDate: string | null;
}

/** Finds a folder outside the vault, or Unfiled. */
export function findVisibleFolder(folders: RecordMap<Folder>, folderId: string): Folder | undefined {
  const folder = folderId === UNFILED_FOLDER_ID ? UNFILED_FOLDER : folders.get(folderId);
  return folder?.inVault ? undefined : folder;
}

export function resolveFolderId(folders: RecordMap<Folder>, folderId: string): string {
  return findVisibleFolder(folders, folderId)?.id ?? UNFILED_FOLDER_ID;
}

/** The user's folders outside the vault, newest first. */
export function listUserFolders(folders: RecordMap<Folder>): Folder[] {
  return orderBy(
    [...folders.values()].filter((folder) => !folder.inVault),
    "sortOrder",
    "desc",
  );
}

/** The user's folders, followed by Unfiled when it has photos. */
export function listVisibleFolders(folders: RecordMap<Folder>, photos: RecordMap<Photo>): Folder[] {
  const hasUnfiledPhotos = getFolderPhotos(photos, UNFILED_FOLDER_ID).length > 0;
  return [...listUserFolders(folders), ...(hasUnfiledPhotos ? [UNFILED_FOLDER] : [])];
}

export function summarizeFolder(folder: Folder, photos: RecordMap<Photo>): FolderSummary {
  const folderPhotos = getFolderPhotos(photos, folder.id);
  const previewPhotos = folderPhotos.filter((photo) => photo.id === folder.coverPhotoId);
  // Three linear passes cost less than sorting a large folder.
  while (previewPhotos.length < PREVIEW_PHOTO_COUNT) {
    const earliestPhoto = minBy(folderPhotos, (photo) =>
      previewPhotos.includes(photo) ? undefined : getPhotoDate(photo),
    );
    if (!earliestPhoto) {
      break;
    }
    previewPhotos.push(earliestPhoto);
  }
  const latestPhoto = maxBy(folderPhotos, getPhotoDate);
  return {
    photoCount: folderPhotos.length,
    previewPhotos,
    lastPhotoDate: latestPhoto ? getPhotoDate(latestPhoto) : null,
  };
}
