import type { Photo } from "@/models/photo";
import type { Report, ReportRevision } from "@/models/report";
import type { RecordMap } from "@/store/collection-store";
import { getPixelCount, hasSameAspectRatio } from "@/utils/size";
import { areDuplicateHashes, parseHash } from "./hash-index";

export type MatchKind = "exact" | "smaller" | "similar";
export type ProtectionReason = "inReport" | "captioned" | "stamped" | "derived" | "onlyLibraryCopy";

/** A resized copy keeps the capture time, loses it, or loses its subseconds. Any other time is another exposure. */
function isSameExposure(photo: Photo, keeper: Photo): boolean {
  const localTime = photo.takenAt?.replace(/(Z|[+-]\d\d:\d\d)$/, "") ?? "";
  return (keeper.takenAt ?? "").startsWith(localTime);
}

/** Every plain wall or sky has a hash near zero, so such a match does not show that two photos are one image. */
function isFeatureless({ phash }: Photo): boolean {
  return phash !== null && areDuplicateHashes(parseHash(phash), { high: 0, low: 0 });
}

export function getMatchKind(photo: Photo, keeper: Photo): MatchKind {
  if (photo.sha256 !== null && photo.sha256 === keeper.sha256) {
    return "exact";
  }
  const isResized = getPixelCount(photo) < getPixelCount(keeper) && hasSameAspectRatio(photo, keeper);
  return isResized && isSameExposure(photo, keeper) && !isFeatureless(keeper) ? "smaller" : "similar";
}

export function collectReportPhotoIds(reports: RecordMap<Report>, revisions: RecordMap<ReportRevision>): Set<string> {
  return new Set([
    ...[...reports.values()].flatMap((report) => report.photoOrder),
    ...[...revisions.values()].flatMap((revision) => Object.keys(revision.photoNumbers)),
  ]);
}

/** Why `photo` is never selected for deletion by default. */
export function getProtectionReason(
  photo: Photo,
  keeper: Photo,
  reportPhotoIds: ReadonlySet<string>,
): ProtectionReason | null {
  if (reportPhotoIds.has(photo.id)) {
    return "inReport";
  }
  const hasOwnDescription = photo.description !== "" && photo.description !== keeper.description;
  if (photo.caption || photo.notes || hasOwnDescription || photo.tags.some((tag) => !keeper.tags.includes(tag))) {
    return "captioned";
  }
  if (photo.stampId) {
    return "stamped";
  }
  if (photo.sourcePhotoId || keeper.sourcePhotoId) {
    return "derived";
  }
  return photo.storage === "library" && keeper.storage === "private" ? "onlyLibraryCopy" : null;
}

/** A merely similar photo can be a retake with a chalk mark, so it is selected only with `includesSimilar`. */
export function getDefaultSelection(
  photos: readonly Photo[],
  keeper: Photo,
  reportPhotoIds: ReadonlySet<string>,
  { includesSimilar = false } = {},
): Photo[] {
  return photos.filter(
    (photo) =>
      photo.id !== keeper.id &&
      (includesSimilar || getMatchKind(photo, keeper) !== "similar") &&
      getProtectionReason(photo, keeper, reportPhotoIds) === null,
  );
}
