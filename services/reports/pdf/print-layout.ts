import { ParseSpeeds, PDFDocument, type PDFRef } from "@cantoo/pdf-lib";
import { sumBy } from "lodash-es";
import { AppError } from "@/models/app-error";
import { renderReportHtml } from "@/services/reports/html/report-html";
import type { PreparedImage } from "@/services/reports/images/prepared-image-cache";
import { createMarkerUri } from "@/services/reports/layout/markers";
import { PAPER_DIMENSIONS } from "@/services/reports/layout/paper";
import type { ReportDocument } from "@/services/reports/layout/report-document";
import { getPhotoSlots, type ReportPage, type Slot } from "@/services/reports/layout/report-pages";
import { toJpegDataUri } from "@/utils/bytes";
import { findMarkerRefs, hasEveryPhoto } from "./page-images";
import type { PrintHtml } from "./print-queue";

/** As base64, with the text and the logo, this stays under 5 MB of HTML. */
const MAX_INLINE_BYTES_PER_PRINT = 3_000_000;

export interface PrintedLayout {
  pdf: PDFDocument;
  byteSize: number;
  /** In slot order. Null if the engine has not kept the markers. */
  markerRefs: PDFRef[] | null;
}

function parsePdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fast, updateMetadata: false });
}

/** Prints the text, with a marker in place of each photo. */
export async function printWithMarkers(document: ReportDocument, printHtml: PrintHtml): Promise<PrintedLayout> {
  const html = renderReportHtml(document, document.pages, (slot) => createMarkerUri(slot.slotIndex));
  const bytes = await printHtml(html, PAPER_DIMENSIONS[document.paperSize]);
  const pdf = await parsePdf(bytes);
  return { pdf, byteSize: bytes.length, markerRefs: findMarkerRefs(pdf, document.pages) };
}

export function splitIntoBatches(pages: readonly ReportPage[], images: readonly PreparedImage[]): ReportPage[][] {
  const batches: ReportPage[][] = [];
  let batchBytes = Infinity;
  for (const page of pages) {
    const pageBytes = sumBy(getPhotoSlots(page), (slot) => images[slot.slotIndex]?.byteSize ?? 0);
    if (batchBytes + pageBytes > MAX_INLINE_BYTES_PER_PRINT) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(page);
    batchBytes += pageBytes;
  }
  return batches;
}

/** The fallback: prints the photos inside the HTML, a few pages at a time, and merges the parts. */
export async function printWithInlineImages(
  document: ReportDocument,
  images: readonly PreparedImage[],
  printHtml: PrintHtml,
): Promise<PDFDocument> {
  const mergedPdf = await PDFDocument.create({ updateMetadata: false });
  for (const pages of splitIntoBatches(document.pages, images)) {
    const uriBySlotIndex = new Map<number, string>();
    for (const { slotIndex } of pages.flatMap(getPhotoSlots)) {
      uriBySlotIndex.set(slotIndex, toJpegDataUri((await images[slotIndex]?.readBytes()) ?? new Uint8Array()));
    }
    const getImageUri = (slot: Slot): string => uriBySlotIndex.get(slot.slotIndex) ?? "";
    const html = renderReportHtml(document, pages, getImageUri);
    const part = await parsePdf(await printHtml(html, PAPER_DIMENSIONS[document.paperSize]));
    if (!hasEveryPhoto(part, pages, getImageUri)) {
      throw new AppError(
        "reports.errors.checkFailed",
        `The part from page ${pages[0]?.pageNumber} lacks a page or a photo`,
      );
    }
    for (const page of await mergedPdf.copyPages(part, part.getPageIndices())) {
      mergedPdf.addPage(page);
    }
  }
  return mergedPdf;
}
