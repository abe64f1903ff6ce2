import { z } from "zod";

export const UNFILED_FOLDER_ID = "unfiled";
export const FOLDER_NAME_MAX_LENGTH = 80;

export const folderSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  coverPhotoId: z.string().nullable(),
  inVault: z.boolean(),
  sortOrder: z.int(),
});

export type Folder = z.infer<typeof folderSchema>;

/** Built in and never stored. Screens show a translated name for it. */
export const UNFILED_FOLDER: Folder = {
  id: UNFILED_FOLDER_ID,
  name: "",
  createdAt: new Date(0).toISOString(),
  coverPhotoId: null,
  inVault: false,
  sortOrder: -1,
};
