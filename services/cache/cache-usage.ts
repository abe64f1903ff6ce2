import { groupBy, sumBy } from "lodash-es";
import { CACHE_KINDS, type CacheKind, type FileTotals } from "@/models/cache";
import type { CacheFile, CacheScan } from "./scan-cache";

const LARGEST_FILE_COUNT = 5;

export interface KindUsage extends FileTotals {
  kind: CacheKind;
  largestFiles: CacheFile[];
}

export interface CacheUsage extends Pick<CacheScan, "filesByPath"> {
  measuredAt: number;
  /** The sum of `kinds`. */
  total: FileTotals;
  kinds: KindUsage[];
  system: FileTotals;
}

export function sumFiles(files: readonly CacheFile[]): FileTotals {
  return { fileCount: files.length, bytes: sumBy(files, (file) => file.bytes) };
}

/** One pass, because sorting tens of thousands of files would block the interface. */
function findLargestFiles(files: readonly CacheFile[]): CacheFile[] {
  let largestFiles: CacheFile[] = [];
  for (const file of files) {
    if (file.bytes > (largestFiles[LARGEST_FILE_COUNT - 1]?.bytes ?? -1)) {
      largestFiles = [...largestFiles, file]
        .sort((first, second) => second.bytes - first.bytes)
        .slice(0, LARGEST_FILE_COUNT);
    }
  }
  return largestFiles;
}

export function summarizeCache({ filesByPath }: CacheScan, measuredAt: number): CacheUsage {
  const filesByKind = groupBy([...filesByPath.values()], (file) => file.kind);
  const kinds = CACHE_KINDS.map((kind) => {
    const kindFiles = filesByKind[kind] ?? [];
    return { kind, ...sumFiles(kindFiles), largestFiles: findLargestFiles(kindFiles) };
  });
  return {
    filesByPath,
    measuredAt,
    total: { fileCount: sumBy(kinds, "fileCount"), bytes: sumBy(kinds, "bytes") },
    kinds,
    system: sumFiles(filesByKind.system ?? []),
  };
}
