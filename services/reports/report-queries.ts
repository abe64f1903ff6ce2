import { orderBy } from "lodash-es";
import type { MarkupShape } from "@/models/markup";
import type { Photo } from "@/models/photo";
import type { Report, ReportEntry, ReportRevision } from "@/models/report";
import { normalizeName } from "@/services/naming/photo-names";
import { excludeCopies, getFolderPhotos, sortPhotosByTime } from "@/services/photos/photo-queries";
import type { RecordMap } from "@/store/collection-store";

export const EMPTY_ENTRY: ReportEntry = { caption: null, heading: "", shapes: [] };

/** One photo of a report, with everything that is printed for it. */
export interface ReportItem {
  photo: Photo;
  photoNumber: string;
  caption: string;
  heading: string;
  shapes: MarkupShape[];
}

function formatPhotoNumber(referenceNumber: string, index: number): string {
  return [normalizeName(referenceNumber), index].filter(Boolean).join("-");
}

/** Empty if the report has neither a reference number nor a title. */
export function getReportName(report: Report): string {
  return normalizeName(`${report.referenceNumber} ${report.title}`);
}

/** Omits the photos that have been deleted or moved to the vault. */
export function getReportPhotos(report: Report, photos: RecordMap<Photo>): Photo[] {
  return report.photoOrder.flatMap((photoId) => photos.get(photoId) ?? []);
}

/** The photos that joined the folder after `report` was started, and that no report has included or left out. */
export function listNewerPhotos(report: Report, reports: RecordMap<Report>, photos: RecordMap<Photo>): Photo[] {
  const startTime = Date.parse(report.createdAt);
  const folderReports = [...reports.values()].filter(({ folderId }) => folderId === report.folderId);
  const newerPhotos = excludeCopies(getFolderPhotos(photos, report.folderId)).filter(
    ({ id, addedAt }) =>
      Date.parse(addedAt) > startTime &&
      !folderReports.some(({ entries, photoOrder }) => id in entries || photoOrder.includes(id)),
  );
  return sortPhotosByTime(newerPhotos);
}

export function getFirstIndex(report: Report, reports: RecordMap<Report>, photos: RecordMap<Photo>): number {
  const previousPart = report.previousPartId ? reports.get(report.previousPartId) : undefined;
  return previousPart
    ? getFirstIndex(previousPart, reports, photos) + getReportPhotos(previousPart, photos).length
    : report.firstIndex;
}

/** Returns the headings by photo id. A section whose first photo is absent starts at its next one. */
export function findSectionHeadings(report: Report, isPresent: (photoId: string) => boolean): Map<string, string> {
  const headings = new Map<string, string>();
  let pendingHeading = "";
  for (const photoId of report.photoOrder) {
    pendingHeading = report.entries[photoId]?.heading || pendingHeading;
    if (pendingHeading && isPresent(photoId)) {
      headings.set(photoId, pendingHeading);
      pendingHeading = "";
    }
  }
  return headings;
}

export function getReportItems(report: Report, reports: RecordMap<Report>, photos: RecordMap<Photo>): ReportItem[] {
  const firstIndex = getFirstIndex(report, reports, photos);
  const headings = findSectionHeadings(report, (photoId) => photos.has(photoId));
  return getReportPhotos(report, photos).map((photo, index) => {
    const { caption, shapes } = report.entries[photo.id] ?? EMPTY_ENTRY;
    const heading = headings.get(photo.id) ?? "";
    const photoNumber = formatPhotoNumber(report.referenceNumber, firstIndex + index);
    return { photo, photoNumber, caption: caption ?? (photo.caption || photo.description), heading, shapes };
  });
}

/** Newest first. */
export function listRevisions(revisions: RecordMap<ReportRevision>, reportId: string): ReportRevision[] {
  return orderBy(
    [...revisions.values()].filter((revision) => revision.reportId === reportId),
    "revisionNumber",
    "desc",
  );
}

/** Every revision except each report's latest. */
export function listSupersededRevisions(revisions: RecordMap<ReportRevision>): ReportRevision[] {
  const reportIds = new Set([...revisions.values()].map((revision) => revision.reportId));
  return [...reportIds].flatMap((reportId) => listRevisions(revisions, reportId).slice(1));
}

/** The photos that `revision` printed under another number. */
export function findRenumberedPhotos(
  items: readonly ReportItem[],
  revision: ReportRevision | undefined,
): { photo: Photo; previousNumber: string; photoNumber: string }[] {
  return items.flatMap(({ photo, photoNumber }) => {
    const previousNumber = revision?.photoNumbers[photo.id];
    return previousNumber && previousNumber !== photoNumber ? [{ photo, previousNumber, photoNumber }] : [];
  });
}
