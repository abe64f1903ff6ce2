import { Directory, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { once } from "lodash-es";
import { Platform } from "react-native";
import type { DirectoryEntry } from "@/platform/file-system";
import { createTimeSlicer } from "@/utils/time-slicing";

/** On Android, createDirectory leaves an existing directory as it is, and throws if it resolves outside `parent`. */
function resolvesInsideParent(parent: Directory, name: string): boolean {
  try {
    parent.createDirectory(name);
    return true;
  } catch {
    return false;
  }
}

/** Tells a subdirectory from a symbolic link to a directory, for which expo-file-system has no call. */
function createSubdirectoryPredicate(parent: Directory): (name: string) => boolean {
  if (Platform.OS === "android") {
    return (name) => resolvesInsideParent(parent, name);
  }
  // On iOS, list() returns every link as a File.
  const listNames = once(() => parent.list().flatMap((entry) => (entry instanceof Directory ? [entry.name] : [])));
  return (name) => listNames().includes(name);
}

/**
 * Directory.list() blocks while it builds a native object for each of thousands of thumbnails.
 * Only the legacy API reads the names off the JavaScript thread.
 */
export async function listDirectory(directory: Directory): Promise<DirectoryEntry[]> {
  const names = await readDirectoryAsync(directory.uri).catch((error: unknown) => {
    if (directory.exists) {
      throw error;
    }
    return [];
  });
  const { uri } = directory;
  const isSubdirectory = createSubdirectoryPredicate(directory);
  const yieldIfSliceElapsed = createTimeSlicer();
  const entries: DirectoryEntry[] = [];
  for (const name of names) {
    const isDirectory = Paths.info(`${uri}${encodeURIComponent(name)}`).isDirectory === true;
    if (!isDirectory || isSubdirectory(name)) {
      entries.push({ name, isDirectory });
    }
    await yieldIfSliceElapsed();
  }
  return entries;
}
