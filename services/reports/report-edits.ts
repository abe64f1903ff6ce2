import { difference, intersection, isEqual, takeRightWhile, union } from "lodash-es";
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

/** The next photo of the section gets a copy of an excluded photo's heading. */
export function excludePhotos(report: Report, photoIds: readonly string[]): Report {
  const excludedIds = new Set(photoIds);
  let result = { ...report, photoOrder: report.photoOrder.filter((id) => !excludedIds.has(id)) };
  for (const [photoId, heading] of findSectionHeadings(report, (id) => !excludedIds.has(id))) {
    result = updateEntries(result, [photoId], { heading });
  }
  return result;
}

/** Removes the copies that excludePhotos made, which repeat the heading of their own section. */
function removeRepeatedHeadings(report: Report): Report {
  const sections = [...findSectionHeadings(report, () => true)];
  const repeatedSections = sections.filter(([, heading], index) => heading === sections[index - 1]?.[1]);
  return updateEntries(
    report,
    repeatedSections.map(([photoId]) => photoId),
    { heading: "" },
  );
}

/** Undoes the exclusion of one photo. */
export function restorePhoto(report: Report, photoId: string, orderIndex: number): Report {
  return removeRepeatedHeadings(movePhoto(report, photoId, orderIndex));
}

/** Keeps `defaultOrder` while the report still follows it. After a manual reorder, the photos are appended. */
export function includePhotos(report: Report, photoIds: readonly string[], defaultOrder: readonly string[]): Report {
  const isInDefaultOrder = isEqual(reorderPhotos(report, defaultOrder).photoOrder, report.photoOrder);
  const extendedReport = { ...report, photoOrder: union(report.photoOrder, photoIds) };
  if (isInDefaultOrder) {
    return removeRepeatedHeadings(reorderPhotos(extendedReport, defaultOrder));
  }
  // An appended photo is away from its section, which has kept the heading.
  const headings = new Set(findSectionHeadings(report, () => true).values());
  const displacedIds = difference(photoIds, report.photoOrder).filter((id) =>
    headings.has(report.entries[id]?.heading ?? ""),
  );
  return updateEntries(extendedReport, displacedIds, { heading: "" });
}

/** Also clears the heading that the photo inherits from the deleted or vaulted photos directly before it. */
export function setHeading(report: Report, photoId: string, heading: string, photos: RecordMap<Photo>): Report {
  const precedingIds = report.photoOrder.slice(0, report.photoOrder.indexOf(photoId));
  const absentIds = takeRightWhile(precedingIds, (id) => !photos.has(id));
  return updateEntries(updateEntries(report, absentIds, { heading: "" }), [photoId], { heading });
}
