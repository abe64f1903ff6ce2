import { format } from "date-fns";
import { max, uniqBy } from "lodash-es";
import { AppError, throwIfError } from "@/models/app-error";
import { type Folder, FOLDER_NAME_MAX_LENGTH, UNFILED_FOLDER_ID } from "@/models/folder";
import type { Platform } from "@/platform/platform";
import { toWallClockDate } from "@/services/imaging/capture-time";
import { createNameAllocator, getNameKey, normalizeName, validateNameLength } from "@/services/naming/photo-names";
import type { PhotoDeletionService } from "@/services/photos/photo-deletion-service";
import { getFolderPhotos, getPhotoDate } from "@/services/photos/photo-queries";
import type { PhotoService } from "@/services/photos/photo-service";
import type { SessionService } from "@/services/sessions/session-service";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import { listUserFolders } from "./folder-queries";

export interface FolderService {
  /** `folderId` is the folder being renamed, which may keep its own name. */
  validateFolderName(name: string, folderId?: string): AppError | null;
  createFolder(name: string): Folder;
  renameFolder(folderId: string, name: string): void;
  setCoverPhoto(folderId: string, photoId: string): void;
  /** Photos that are not deleted move to Unfiled. A refused system prompt leaves the folder as it was. */
  deleteFolder(folderId: string, options: { deletePhotos: boolean }): Promise<void>;
  /** Replaces each folder whose record was unreadable, so that its photos stay reachable. A photo's date names it. */
  recoverFolders(): void;
}

interface Dependencies
  extends Pick<Platform, "clock" | "cryptography">, Pick<Stores, "database" | "folderStore" | "photoStore"> {
  photoService: PhotoService;
  photoDeletionService: PhotoDeletionService;
  sessionService: SessionService;
}

export function createFolderService({
  clock,
  cryptography,
  database,
  folderStore,
  photoStore,
  photoService,
  photoDeletionService,
  sessionService,
}: Dependencies): FolderService {
  function validateFolderName(name: string, folderId?: string): AppError | null {
    const nameKey = getNameKey(name);
    const isInUse = listUserFolders(folderStore.getState()).some(
      (folder) => folder.id !== folderId && getNameKey(folder.name) === nameKey,
    );
    return isInUse
      ? new AppError("folders.errors.nameInUse", `Another folder is named "${name}"`)
      : validateNameLength(name, FOLDER_NAME_MAX_LENGTH);
  }

  function listPhotoIds(folderId: string): string[] {
    return getIds(getFolderPhotos(photoStore.getState(), folderId));
  }

  function putFolder(id: string, name: string): Folder {
    const folder: Folder = {
      id,
      name: normalizeName(name),
      createdAt: new Date(clock.getCurrentTime()).toISOString(),
      coverPhotoId: null,
      inVault: false,
      sortOrder: (max(folderStore.listRecords().map(({ sortOrder }) => sortOrder)) ?? 0) + 1,
    };
    folderStore.putRecords([folder]);
    return folder;
  }

  function recoverFolders(): void {
    if (database.statusStore.getState().unreadableCount === 0) {
      return;
    }
    const allocateName = createNameAllocator(folderStore.listRecords().map((folder) => folder.name));
    for (const photo of uniqBy(photoStore.listRecords(), "folderId")) {
      if (photo.folderId !== UNFILED_FOLDER_ID && !folderStore.getRecord(photo.folderId)) {
        putFolder(photo.folderId, allocateName(format(toWallClockDate(getPhotoDate(photo)), "yyyy-MM-dd")));
      }
    }
  }

  return {
    validateFolderName,
    recoverFolders,
    createFolder(name) {
      throwIfError(validateFolderName(name));
      return putFolder(cryptography.createUuid(), name);
    },
    renameFolder(folderId, name) {
      throwIfError(validateFolderName(name, folderId));
      folderStore.updateRecord(folderId, { name: normalizeName(name) });
    },
    setCoverPhoto: (folderId, photoId) => folderStore.updateRecord(folderId, { coverPhotoId: photoId }),
    async deleteFolder(folderId, { deletePhotos }) {
      if (deletePhotos) {
        await photoDeletionService.deletePhotos(listPhotoIds(folderId));
      }
      if (sessionService.getActiveSession()?.folderId === folderId) {
        sessionService.endSession();
      }
      photoService.movePhotos(listPhotoIds(folderId), UNFILED_FOLDER_ID);
      folderStore.deleteRecords([folderId]);
    },
  };
}
