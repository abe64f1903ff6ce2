import type { CacheKind } from "@/models/cache";
import { MODULE_OUTPUT_DIRECTORIES } from "@/platform/file-system";

export type TempFileKind = Exclude<CacheKind, "thumbnails">;

/** Each holds one level of job directories, named `<id>` or `<owner id>_<id>`. */
export const TEMP_DIRECTORIES: Record<TempFileKind, string> = {
  reportWork: "report-work",
  shareCopies: "share-copies",
  captureLeftovers: "library-staging",
  editingLeftovers: "editing",
};

export function isJobDirectoryName(name: string): boolean {
  return /^[0-9a-f-]{36}(_[0-9a-f-]{36})?$/.test(name);
}

export interface KnownDirectory {
  path: string;
  kind: CacheKind;
  hasJobDirectories: boolean;
}

/** The allow-list. The cleaner leaves everything else in the cache to the system. */
export function listKnownDirectories(thumbnailDirectoryPath: string): KnownDirectory[] {
  return [
    { path: thumbnailDirectoryPath, kind: "thumbnails", hasJobDirectories: false },
    { path: TEMP_DIRECTORIES.reportWork, kind: "reportWork", hasJobDirectories: true },
    { path: MODULE_OUTPUT_DIRECTORIES.printer, kind: "reportWork", hasJobDirectories: false },
    { path: TEMP_DIRECTORIES.shareCopies, kind: "shareCopies", hasJobDirectories: true },
    { path: TEMP_DIRECTORIES.captureLeftovers, kind: "captureLeftovers", hasJobDirectories: true },
    { path: MODULE_OUTPUT_DIRECTORIES.camera, kind: "captureLeftovers", hasJobDirectories: false },
    { path: MODULE_OUTPUT_DIRECTORIES.photoPicker, kind: "captureLeftovers", hasJobDirectories: false },
    { path: TEMP_DIRECTORIES.editingLeftovers, kind: "editingLeftovers", hasJobDirectories: true },
    { path: MODULE_OUTPUT_DIRECTORIES.imageResizer, kind: "editingLeftovers", hasJobDirectories: false },
  ];
}
