import { millisecondsInDay } from "date-fns/constants";
import { minBy, partition } from "lodash-es";
import type { CacheLimits } from "@/models/cache";
import { sumFiles } from "./cache-usage";
import type { CacheFile } from "./scan-cache";

/**
 * Selects the files over the age limit, then the oldest ones until the rest fit the size limit.
 * The image library can only clear all thumbnails at once, so they go together when the oldest one is due.
 */
export function selectFilesToEvict(files: readonly CacheFile[], limits: CacheLimits, currentTime: number): CacheFile[] {
  const cutoffTime = currentTime - (limits.maxAgeDays ?? Infinity) * millisecondsInDay;
  const maxBytes = limits.maxBytes ?? Infinity;
  const [thumbnails, otherFiles] = partition(
    files.filter((file) => !file.wasLeased),
    (file) => file.kind === "thumbnails",
  );
  const oldestThumbnail = minBy(thumbnails, (file) => file.modifiedAt);
  const candidates = otherFiles.concat(oldestThumbnail ?? []);
  const evictedGroups: CacheFile[][] = [];
  let remainingBytes = sumFiles(files).bytes;

  for (const file of candidates.sort((first, second) => first.modifiedAt - second.modifiedAt)) {
    if (file.modifiedAt >= cutoffTime && remainingBytes <= maxBytes) {
      break;
    }
    const group = file === oldestThumbnail ? thumbnails : [file];
    evictedGroups.push(group);
    remainingBytes -= sumFiles(group).bytes;
  }
  return evictedGroups.flat();
}
