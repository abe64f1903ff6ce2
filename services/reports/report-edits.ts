import { difference, intersection, isEqual, takeRightWhile } from "lodash-es";
import type { Photo } from "@/models/photo";
import type { Report, ReportEntry } from "@/models/report";
import type { RecordMap } from "@/store/collection-store";
import { EMPTY_ENTRY, findSectionHeadings } from "./report-queries";

export function updateEntries(report: Report, photoIds: readonly string[], changes: Partial<ReportEntry>): Report {
  const entries = { ...report.entries };
  for (const photoId of photoIds) {
    entries[photoId] = { ...(entries[photoId] ?? EMPTY_ENTRY), ...changes };
  }
  return { ...report, entries };
}

export function movePhoto(report: Report, photoId: string, orderIndex: number): Report {
  const photoOrder = report.photoOrder.filter((id) => id !== photoId);
  photoOrder.splice(orderIndex, 0, photoId);
  return { ...report, photoOrder };
}

/** Ids that are absent from `orderedPhotoIds`, such as those of vaulted photos, keep their indexes. */
export function reorderPhotos(report: Report, orderedPhotoIds: readonly string[]): Report {
  const reorderedIds = new Set(orderedPhotoIds);
  const remainingIds = intersection(orderedPhotoIds, report.photoOrder);
  return {
    ...report,
    photoOrder: report.photoOrder.map((id) => (reorderedIds.has(id) ? (remainingIds.shift() ?? id) : id)),
  };
}

function getHeading(report: Report, photoId: string): string {
  return report.entries[photoId]?.heading ?? "";
}

/** The next photo of the section gets a copy of an excluded photo's heading. */
export function excludePhotos(report: Report, photoIds: readonly string[]): Report {
  const excludedIds = new Set(photoIds);
  let result = { ...report, photoOrder: report.photoOrder.filter((id) => !excludedIds.has(id)) };
  for (const [photoId, heading] of findSectionHeadings(report, (id) => !excludedIds.has(id))) {
    result = updateEntries(result, [photoId], { heading });
  }
  return result;
}

/** Removes the copy that excludePhotos made: the heading stays only on the earlier of the two photos. */
function removeCopiedHeading(report: Report, includedPhotoId: string): Report {
  const heading = getHeading(report, includedPhotoId);
  const photoIds = heading ? report.photoOrder.filter((id) => getHeading(report, id) === heading) : [];
  const nextPhotoId = report.photoOrder[report.photoOrder.indexOf(includedPhotoId) + 1];
  const redundantPhotoId = photoIds.find((id) => id === nextPhotoId) ?? includedPhotoId;
  return photoIds.length > 1 ? updateEntries(report, [redundantPhotoId], { heading: "" }) : report;
}

/** Undoes the exclusion of one photo. */
export function restorePhoto(report: Report, photoId: string, orderIndex: number): Report {
  return removeCopiedHeading(movePhoto(report, photoId, orderIndex), photoId);
}

/** Keeps `defaultOrder` while the report still follows it. After a manual reorder, the photos are appended. */
export function includePhotos(report: Report, photoIds: readonly string[], defaultOrder: readonly string[]): Report {
  const isInDefaultOrder = isEqual(reorderPhotos(report, defaultOrder).photoOrder, report.photoOrder);
  const addedIds = difference(photoIds, report.photoOrder);
  const extendedReport = { ...report, photoOrder: [...report.photoOrder, ...addedIds] };
  const orderedReport = isInDefaultOrder ? reorderPhotos(extendedReport, defaultOrder) : extendedReport;
  return addedIds.reduceRight(removeCopiedHeading, orderedReport);
}

/** Also clears the heading that the photo inherits from the deleted or vaulted photos directly before it. */
export function setHeading(report: Report, photoId: string, heading: string, photos: RecordMap<Photo>): Report {
  const precedingIds = report.photoOrder.slice(0, report.photoOrder.indexOf(photoId));
  const absentIds = takeRightWhile(precedingIds, (id) => !photos.has(id));
  return updateEntries(updateEntries(report, absentIds, { heading: "" }), [photoId], { heading });
}
