import { millisecondsInDay } from "date-fns/constants";
import { partition, sortBy } from "lodash-es";
import type { CacheLimits } from "@/models/cache";
import { sumFiles } from "./cache-usage";
import type { CacheFile } from "./scan-cache";

/**
 * Selects the files over the age limit, then the oldest ones until the rest fit the size limit.
 * The image library can only clear all thumbnails at once, so they go together when the oldest one is due.
 */
export function selectFilesToEvict(
  files: readonly CacheFile[],
  limits: CacheLimits,
  currentTime: number,
  isLeased: (path: string) => boolean,
): CacheFile[] {
  const cutoffTime = currentTime - (limits.maxAgeDays ?? Infinity) * millisecondsInDay;
  const maxBytes = limits.maxBytes ?? Infinity;
  const candidates = sortBy(
    files.filter((file) => !isLeased(file.path)),
    "modifiedAt",
  );
  const [thumbnails, otherFiles] = partition(candidates, (file) => file.kind === "thumbnails");
  const evictedGroups: CacheFile[][] = [];
  let remainingBytes = sumFiles(files).bytes;

  for (const file of sortBy([...thumbnails.slice(0, 1), ...otherFiles], "modifiedAt")) {
    if (file.modifiedAt >= cutoffTime && remainingBytes <= maxBytes) {
      break;
    }
    const group = file.kind === "thumbnails" ? thumbnails : [file];
    evictedGroups.push(group);
    remainingBytes -= sumFiles(group).bytes;
  }
  return evictedGroups.flat();
}
