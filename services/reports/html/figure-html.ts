import { normalizeText } from "@/services/naming/text-limits";
import { formatCoordinates } from "@/services/photos/photo-queries";
import type { ReportDocument } from "@/services/reports/layout/report-document";
import type { Slot } from "@/services/reports/layout/report-pages";
import { buildMarkupStrokes } from "@/services/reports/markup-geometry";
import { buildHtml, type Html } from "@/utils/html";

/** The outer SVG letterboxes the photo in its frame. The inner one clips the markup to the photo. */
function renderImage({ photo, shapes }: Slot, imageUri: string): Html {
  const { width, height } = photo;
  const paths = buildMarkupStrokes(shapes, photo).map(
    (stroke) => buildHtml`<path d="${stroke.pathData}" stroke="${stroke.color}" stroke-width="${stroke.width}"/>`,
  );
  return buildHtml`<svg viewBox="0 0 ${width} ${height}">
    <svg width="${width}" height="${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <image href="${imageUri}" width="${width}" height="${height}" preserveAspectRatio="none"/>${paths}
    </svg>
  </svg>`;
}

function renderFacts({ report: { options }, locale }: ReportDocument, { photo }: Slot): Html[] {
  const coordinates = formatCoordinates(photo);
  const facts = [
    options.showPhotoName && buildHtml`<bdi>${photo.displayName}</bdi>`,
    options.showCaptureTime && photo.takenAt && buildHtml`<bdi>${locale.formatDateTime(photo.takenAt)}</bdi>`,
    options.showCoordinates && coordinates && buildHtml`<bdi dir="ltr">${coordinates}</bdi>`,
  ];
  return facts.filter(Boolean).map((fact, index) => buildHtml`${index > 0 && " · "}${fact}`);
}

export function renderFigure(document: ReportDocument, slot: Slot, imageUri: string): Html {
  return buildHtml`<figure>
    ${slot.heading && buildHtml`<h2><bdi>${slot.heading}</bdi></h2>`}
    <div class="frame">${renderImage(slot, imageUri)}</div>
    <figcaption>
      <div class="facts">
        <bdi class="number" dir="ltr">${slot.photoNumber}</bdi><span class="muted">${renderFacts(document, slot)}</span>
      </div>
      <p class="text" dir="auto">${normalizeText(slot.caption)}</p>
    </figcaption>
  </figure>`;
}
