import { sumBy } from "lodash-es";
import { normalizeText } from "@/services/naming/text-limits";
import type { ReportDocument } from "./report-document";
import { getPhotoSlots, type ReportPage } from "./report-pages";
import { estimateLineCount } from "./text-metrics";

const LINE_WIDTH_EM = 50;
/** Only a first page with several fields near their limits goes below 8 pt. */
const FONT_STEPS = [
  { fontSize: 10, maxLineCount: 22 },
  { fontSize: 9, maxLineCount: 32 },
  { fontSize: 8, maxLineCount: 48 },
  { fontSize: 7, maxLineCount: 72 },
];
/** Android's web view draws no smaller text. */
const MIN_FONT_SIZE = 6;

export const FONT_SIZES = [...FONT_STEPS.map((step) => step.fontSize), MIN_FONT_SIZE];
/** The title's font size as a multiple of the page's. */
export const TITLE_SCALES = { firstPage: 2.3, cover: 3.6 };

function countLines(texts: readonly string[], fontScale = 1): number {
  return fontScale * sumBy(texts, (text) => estimateLineCount(normalizeText(text), LINE_WIDTH_EM / fontScale));
}

function countSummaryLines({ report, business }: ReportDocument): number {
  const titleScale = report.options.hasCoverPage ? TITLE_SCALES.cover : TITLE_SCALES.firstPage;
  const bodyTexts = [report.description, report.client, report.address, business.name, business.contact];
  return countLines([report.title], titleScale) + countLines(bodyTexts);
}

/** In points. The font shrinks as the page's text grows, so that the text fits and leaves room for the photos. */
export function chooseFontSize(document: ReportDocument, page: ReportPage): number {
  const { showPhotoName } = document.report.options;
  const slotLineCount = sumBy(getPhotoSlots(page), ({ heading, photoNumber, caption, photo }) =>
    countLines([heading, photoNumber, caption, showPhotoName ? photo.displayName : ""]),
  );
  const lineCount = slotLineCount + (page.pageNumber === 1 ? countSummaryLines(document) : 0);
  return FONT_STEPS.find((step) => lineCount <= step.maxLineCount)?.fontSize ?? MIN_FONT_SIZE;
}
