import { CACHE_KINDS, type CacheKind } from "@/models/cache";
import { MODULE_OUTPUT_DIRECTORIES } from "@/platform/file-system";

export type TempFileKind = Exclude<CacheKind, "thumbnails">;

export const TEMP_FILE_KINDS = CACHE_KINDS.filter((kind) => kind !== "thumbnails");

/** Each holds job directories, named `<id>` or `<owner id>_<id>`. */
export const TEMP_DIRECTORIES: Record<TempFileKind, string> = {
  reportWork: "report-work",
  shareCopies: "share-copies",
  captureLeftovers: "library-staging",
  editingLeftovers: "editing",
};

/** Holds files named `<owner id>_<name>`. A directory for each owner would triple the file calls of a scan. */
export function getDerivedDirectory(kind: TempFileKind): string {
  return `${TEMP_DIRECTORIES[kind]}/derived`;
}

export function parseOwnerId(entryName: string): string {
  return entryName.replace(/_.*/, "");
}

/** The allow-list. The cleaner leaves everything else in the cache to the system. */
export function getKindsByDirectory(thumbnailDirectoryPath: string): Map<string, CacheKind> {
  return new Map<string, CacheKind>([
    [thumbnailDirectoryPath, "thumbnails"],
    [MODULE_OUTPUT_DIRECTORIES.printer, "reportWork"],
    [MODULE_OUTPUT_DIRECTORIES.camera, "captureLeftovers"],
    [MODULE_OUTPUT_DIRECTORIES.photoPicker, "captureLeftovers"],
    [MODULE_OUTPUT_DIRECTORIES.imageResizer, "editingLeftovers"],
    ...TEMP_FILE_KINDS.map((kind) => [TEMP_DIRECTORIES[kind], kind] as const),
    ...TEMP_FILE_KINDS.map((kind) => [getDerivedDirectory(kind), kind] as const),
  ]);
}
