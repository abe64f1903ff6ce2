import { normalizeText } from "@/services/naming/text-limits";
import { chooseFontSize } from "@/services/reports/layout/font-size";
import { PAPER_DIMENSIONS } from "@/services/reports/layout/paper";
import type { ReportDocument } from "@/services/reports/layout/report-document";
import { getPhotoSlots, type ReportPage, type Slot } from "@/services/reports/layout/report-pages";
import { buildHtml, type Html } from "@/utils/html";
import { renderFigure } from "./figure-html";
import { renderPhotoLog } from "./photo-log-html";
import { buildReportStyles } from "./report-styles";
import { getDocumentTitle, renderSummary } from "./summary-html";

function renderPage(document: ReportDocument, page: ReportPage, getImageUri: (slot: Slot) => string): Html {
  const { report, locale, business, pages } = document;
  return buildHtml`<section class="page ${page.kind} font-${chooseFontSize(document, page)}">
    <header class="running">
      <bdi>${page.pageNumber === 1 ? locale.labels.photoReport : getDocumentTitle(document)}</bdi>
      <bdi dir="ltr">${normalizeText(report.referenceNumber)}</bdi>
    </header>
    ${page.pageNumber === 1 && renderSummary(document)}
    ${getPhotoSlots(page).map((slot) => renderFigure(document, slot, getImageUri(slot)))}
    ${page.kind === "log" && renderPhotoLog(document, page.slots)}
    <footer class="running">
      <bdi>${business.name}</bdi><span>${locale.formatPageNumber(page.pageNumber, pages.length)}</span>
    </footer>
  </section>`;
}

/** Renders `pages`, which may be a subset of the document's pages. */
export function renderReportHtml(
  document: ReportDocument,
  pages: readonly ReportPage[],
  getImageUri: (slot: Slot) => string,
): string {
  return buildHtml`<!doctype html>
<html lang="${document.locale.languageTag}" dir="${document.locale.direction}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <meta name="format-detection" content="telephone=no">
    ${buildReportStyles(PAPER_DIMENSIONS[document.paperSize])}
  </head>
  <body>${pages.map((page) => renderPage(document, page, getImageUri))}</body>
</html>`.markup;
}
