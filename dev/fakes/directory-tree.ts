import type { DirectoryEntry } from "@/platform/file-system";

/** An index from each directory to its entries, so that a listing does not scan every path. */
export interface DirectoryTree {
  listEntries(path: string): DirectoryEntry[];
  addEntry(path: string, isDirectory: boolean): void;
  removeEntry(path: string): void;
  isEmptyDirectory(path: string): boolean;
}

export function splitPath(path: string): { parentPath: string; name: string } {
  const index = path.lastIndexOf("/");
  return { parentPath: path.slice(0, Math.max(0, index)), name: path.slice(index + 1) };
}

export function createDirectoryTree(): DirectoryTree {
  const directories = new Map<string, Map<string, DirectoryEntry>>();

  function addEntry(path: string, isDirectory: boolean): void {
    const { parentPath, name } = splitPath(path);
    if (parentPath) {
      directories.set(parentPath, (directories.get(parentPath) ?? new Map()).set(name, { name, isDirectory }));
      addEntry(parentPath, true);
    }
  }

  function removeEntry(path: string): void {
    const { parentPath, name } = splitPath(path);
    directories.get(path)?.forEach((entry) => removeEntry(`${path}/${entry.name}`));
    directories.get(parentPath)?.delete(name);
    directories.delete(path);
  }

  return {
    addEntry,
    removeEntry,
    listEntries: (path) => [...(directories.get(path)?.values() ?? [])],
    isEmptyDirectory: (path) => directories.get(path)?.size === 0,
  };
}
