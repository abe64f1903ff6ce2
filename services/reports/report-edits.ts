import { intersection, isEqual, union } from "lodash-es";
import type { Report, ReportEntry } from "@/models/report";
import { EMPTY_ENTRY } from "./report-queries";

export function updateEntries(report: Report, photoIds: readonly string[], changes: Partial<ReportEntry>): Report {
  const entries = { ...report.entries };
  for (const photoId of photoIds) {
    entries[photoId] = { ...(entries[photoId] ?? EMPTY_ENTRY), ...changes };
  }
  return { ...report, entries };
}

/** Also includes the photo if it is excluded. */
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

/** The heading of an excluded photo passes to the next photo of its section. */
export function excludePhotos(report: Report, photoIds: readonly string[]): Report {
  const excludedIds = new Set(photoIds);
  let result = { ...report, photoOrder: report.photoOrder.filter((id) => !excludedIds.has(id)) };
  let orphanedSection: { photoId: string; heading: string } | null = null;
  for (const photoId of report.photoOrder) {
    const heading = report.entries[photoId]?.heading;
    if (heading) {
      orphanedSection = excludedIds.has(photoId) ? { photoId, heading } : null;
    } else if (orphanedSection && !excludedIds.has(photoId)) {
      result = updateEntries(result, [orphanedSection.photoId], { heading: "" });
      result = updateEntries(result, [photoId], { heading: orphanedSection.heading });
      orphanedSection = null;
    }
  }
  return result;
}

/** Keeps `defaultOrder` while the report still follows it. After a manual reorder, the photos are appended. */
export function includePhotos(report: Report, photoIds: readonly string[], defaultOrder: readonly string[]): Report {
  const isInDefaultOrder = isEqual(reorderPhotos(report, defaultOrder).photoOrder, report.photoOrder);
  const extendedReport = { ...report, photoOrder: union(report.photoOrder, photoIds) };
  return isInDefaultOrder ? reorderPhotos(extendedReport, defaultOrder) : extendedReport;
}
