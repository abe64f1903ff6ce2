import { normalizeText } from "@/services/naming/text-limits";
import type { ReportDocument } from "@/services/reports/layout/report-document";
import { getPhotoSlots } from "@/services/reports/layout/report-pages";
import { buildHtml, type Html } from "@/utils/html";

export function getDocumentTitle({ report, locale }: ReportDocument): string {
  return normalizeText(report.title) || locale.labels.photoReport;
}

function renderLetterhead({ name, contact, logoUri }: ReportDocument["business"]): Html | null {
  if (!name && !contact && !logoUri) {
    return null;
  }
  return buildHtml`<div class="letterhead">
    <div class="align-end"><strong dir="auto">${name}</strong><p class="text muted">${contact}</p></div>
    ${logoUri && buildHtml`<img src="${logoUri}" alt="">`}
  </div>`;
}

function renderDetail(label: string, value: string): Html | null {
  const text = normalizeText(value);
  return text ? buildHtml`<div><dt>${label}</dt><dd class="text align-start">${text}</dd></div>` : null;
}

/** The letterhead, title, job details and description, on the cover or at the top of the first page. */
export function renderSummary(document: ReportDocument): Html {
  const { report, locale, pages } = document;
  const referenceNumber = normalizeText(report.referenceNumber);
  const description = normalizeText(report.description);
  return buildHtml`<div class="summary">
    <div class="masthead">${renderLetterhead(document.business)}<h1><bdi>${getDocumentTitle(document)}</bdi></h1></div>
    <dl>
      ${referenceNumber && buildHtml`<div><dt>${locale.labels.reference}</dt><dd><bdi dir="ltr">${referenceNumber}</bdi></dd></div>`}
      ${renderDetail(locale.labels.client, report.client)}
      ${renderDetail(locale.labels.address, report.address)}
      ${report.jobDate && renderDetail(locale.labels.jobDate, locale.formatDate(report.jobDate))}
      ${renderDetail(locale.labels.photos, String(pages.flatMap(getPhotoSlots).length))}
    </dl>
    ${description && buildHtml`<p class="text description" dir="auto">${description}</p>`}
  </div>`;
}
