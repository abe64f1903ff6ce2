import { getUtcOffset } from "@/services/imaging/capture-time";
import type { ReportDocument } from "@/services/reports/layout/report-document";
import { getLogName, type Slot } from "@/services/reports/layout/report-pages";
import { buildHtml, type Html } from "@/utils/html";

/** The log is evidence, so it prints the recorded time in full and in an unambiguous order. */
function formatLogTime(takenAt: string): string {
  return `${takenAt.slice(0, 19).replace("T", " ")} ${getUtcOffset(takenAt) ?? ""}`;
}

function renderHash(label: string, hash: string | null | undefined): Html | null {
  return hash ? buildHtml`<p class="hash muted">${label} <bdi dir="ltr">${hash}</bdi></p>` : null;
}

function renderLogRow({ locale, logEntries }: ReportDocument, { photo, photoNumber }: Slot): Html {
  const entry = logEntries.get(photo.id);
  return buildHtml`<div class="log-row">
    <span class="number"><bdi dir="ltr">${photoNumber}</bdi></span>
    <div>
      <div class="facts">
        <bdi>${getLogName(photo)}</bdi><bdi class="muted" dir="ltr">${photo.takenAt && formatLogTime(photo.takenAt)}</bdi>
      </div>
      ${renderHash("SHA-256", entry?.sha256)}
      ${renderHash(locale.labels.stampTransaction, entry?.stampTransaction)}
    </div>
  </div>`;
}

export function renderPhotoLog(document: ReportDocument, slots: readonly Slot[]): Html {
  return buildHtml`<h2>${document.locale.labels.photoLog}</h2>${slots.map((slot) => renderLogRow(document, slot))}`;
}
