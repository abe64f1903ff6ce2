import { chunk } from "lodash-es";
import type { Photo } from "@/models/photo";
import type { ReportOptions } from "@/models/report";
import type { ReportItem } from "@/services/reports/report-queries";
import { estimateLineCount } from "./text-metrics";

const PHOTOS_PER_PAGE = 2;
/** The log's capacity and column widths follow from the styles in report-styles.ts. */
const LOG_LINES_PER_PAGE = 52;
const LOG_NAME_WIDTH_EM = 36;
const LOG_NUMBER_WIDTH_EM = 9;

export interface Slot extends ReportItem {
  /** The zero-based index in the report. */
  slotIndex: number;
}

export interface ReportPage {
  kind: "cover" | "photos" | "log";
  pageNumber: number;
  slots: Slot[];
}

/** The file's own name, after the display name where the two differ. */
export function getLogName({ displayName, originalName }: Photo): string {
  return originalName.startsWith(`${displayName}.`) ? originalName : `${displayName} (${originalName})`;
}

function paginateLog(slots: readonly Slot[]): Slot[][] {
  const pages: Slot[][] = [];
  let freeLineCount = 0;
  for (const slot of slots) {
    const nameLineCount = estimateLineCount(getLogName(slot.photo), LOG_NAME_WIDTH_EM);
    const hashLineCount = slot.photo.stampId ? 2 : 1;
    const paddingLineCount = 1;
    const lineCount =
      Math.max(nameLineCount + hashLineCount, estimateLineCount(slot.photoNumber, LOG_NUMBER_WIDTH_EM)) +
      paddingLineCount;
    if (lineCount > freeLineCount) {
      pages.push([]);
      freeLineCount = LOG_LINES_PER_PAGE;
    }
    pages.at(-1)?.push(slot);
    freeLineCount -= lineCount;
  }
  return pages;
}

export function paginateReport(
  items: readonly ReportItem[],
  options: Pick<ReportOptions, "hasCoverPage" | "hasPhotoLog">,
): ReportPage[] {
  const allSlots = items.map((item, slotIndex) => ({ ...item, slotIndex }));
  const pages: Omit<ReportPage, "pageNumber">[] = [
    ...(options.hasCoverPage ? [{ kind: "cover" as const, slots: [] }] : []),
    ...chunk(allSlots, PHOTOS_PER_PAGE).map((slots) => ({ kind: "photos" as const, slots })),
    ...paginateLog(options.hasPhotoLog ? allSlots : []).map((slots) => ({ kind: "log" as const, slots })),
  ];
  return pages.map((page, index) => ({ ...page, pageNumber: index + 1 }));
}

/** The slots in which the page shows a photo. */
export function getPhotoSlots(page: ReportPage): Slot[] {
  return page.kind === "photos" ? page.slots : [];
}
