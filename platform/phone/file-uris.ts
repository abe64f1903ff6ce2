import { Directory, File, Paths } from "expo-file-system";
import { type FileRef, toCacheRef } from "@/platform/file-system";

function getRootDirectory({ root }: FileRef): Directory {
  return root === "cache" ? Paths.cache : Paths.document;
}

export function toExpoFile(file: FileRef): File {
  return new File(getRootDirectory(file), file.path);
}

export function toExpoDirectory(directory: FileRef): Directory {
  return directory.path ? new Directory(getRootDirectory(directory), directory.path) : getRootDirectory(directory);
}

/** A module's output is `<cache>/<module directory>/<name>`. Modules spell the cache's own URI in different ways. */
export function parseModuleOutputUri(uri: string): FileRef {
  return toCacheRef(decodeURIComponent(uri.split("/").slice(-2).join("/")));
}
