import { round } from "lodash-es";
import { FONT_SIZES, TITLE_SCALES } from "@/services/reports/layout/font-size";
import { MAX_SLOT_SIZE } from "@/services/reports/layout/paper";
import type { Html } from "@/utils/html";
import type { Size } from "@/utils/size";

const ACCENT_COLOR = "#0b7a75";
const ACCENT_TINT_COLOR = "#edf6f5";
const FRAME_COLOR = "#f5f7f7";
const TEXT_COLOR = "#14201f";
const MUTED_COLOR = "#55625f";
const RULE_COLOR = "#cfd8d6";
/** A page as tall as the paper doubles the page count in WebKit. */
const PAGE_HEIGHT_RATIO = 0.98;

/** No text depends on a background color, because a print engine may drop backgrounds. */
export function buildReportStyles(paper: Size): Html {
  // WebKit prints at its own scale, so every length is a fraction of the page width.
  const toLength = (points: number): string => `${round((points / paper.width) * 100, 3)}cqw`;
  const rule = `${toLength(0.75)} solid ${RULE_COLOR}`;
  const smallFontSize = `max(0.8em, ${toLength(6)})`;

  // A page is a flex column in which only the frames shrink, so long text takes its room from the photos.
  const css = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { container-type: inline-size; color: ${TEXT_COLOR}; overflow-wrap: anywhere; font-variant-ligatures: no-common-ligatures;
  font-family: "Helvetica Neue", Roboto, "Noto Sans", Arial, sans-serif }
.page { display: flex; flex-direction: column; height: ${toLength(paper.height * PAGE_HEIGHT_RATIO)};
  padding: ${toLength(28)} ${toLength(42)} ${toLength(12)}; overflow: hidden; line-height: 1.35 }
.page + .page { break-before: page; page-break-before: always }
.page > *, figure > * { flex: none }
${FONT_SIZES.map((size) => `.font-${size} { font-size: ${toLength(size)} }`).join("\n")}
.font-8, .font-7, .font-6 { line-height: 1.25 }
.text { white-space: pre-wrap; unicode-bidi: plaintext }
.muted { color: ${MUTED_COLOR} }
html[dir="ltr"] .align-start, html[dir="rtl"] .align-end { text-align: left }
html[dir="rtl"] .align-start, html[dir="ltr"] .align-end { text-align: right }

.running { display: flex; justify-content: space-between; gap: 2em; color: ${MUTED_COLOR}; font-size: ${smallFontSize} }
.running > :last-child { flex: none; max-width: 45%; color: ${TEXT_COLOR}; font-weight: 700 }
header.running { padding-bottom: 0.6em; border-bottom: ${rule} }
footer.running { margin-top: auto; padding-top: 1.2em }

.summary { display: flex; flex-direction: column; gap: 0.9em; margin-top: 1.2em }
.masthead { display: flex; flex-flow: row-reverse wrap; align-items: center; gap: 0.6em 2.5em }
.letterhead { display: flex; align-items: center; gap: 1em }
.letterhead img { flex: none; max-width: 14em; max-height: 4.4em }
.letterhead strong { display: block; font-size: 1.1em }
.letterhead p { font-size: ${smallFontSize} }
h1 { flex: auto; font-size: ${TITLE_SCALES.firstPage}em; line-height: 1.15 }
.font-8 h1, .font-7 h1, .font-6 h1 { font-size: 1.6em }
dl { display: flex; flex-wrap: wrap; gap: 0.4em 2em; padding: 0.7em 0.9em; border-top: ${toLength(2)} solid ${ACCENT_COLOR};
  background: ${ACCENT_TINT_COLOR} }
dl > div { flex: auto }
dt { color: ${ACCENT_COLOR}; font-size: ${smallFontSize}; font-weight: 700 }

.cover .summary { flex: 1; gap: 1.6em; margin: 3em 0 2em }
.cover .masthead { display: contents }
.cover .letterhead { justify-content: flex-end; font-size: 1.3em }
.cover h1 { flex: none; margin-top: auto; font-size: ${TITLE_SCALES.cover}em }
.cover h1::after { content: ""; display: block; width: 2em; margin-top: 0.45em; border-top: ${toLength(5)} solid ${ACCENT_COLOR} }
.cover:not(.font-10) h1 { font-size: 2.4em }
.cover.font-10 .description { font-size: 1.2em }
.cover dl { display: block; order: 1; margin-top: auto; padding: 0.3em 1.4em; font-size: 1.15em }
.cover dl > div { display: grid; grid-template-columns: 10em 1fr; align-items: baseline; padding: 0.7em 0 }
.cover dl > div + div { border-top: ${rule} }

h2 { display: flex; align-items: center; gap: 0.7em; margin-top: 0.9em; font-size: 1.3em }
h2::after { content: ""; flex: 1; border-top: ${toLength(1.5)} solid ${ACCENT_COLOR} }
figure { display: contents }
.frame { position: relative; flex: 0 1 ${toLength(MAX_SLOT_SIZE.height)}; margin-top: 1.2em; border: ${rule}; background: ${FRAME_COLOR} }
h2 + .frame, h2 + .log-row { margin-top: 0.5em }
.frame > svg { position: absolute; inset: 0; width: 100%; height: 100% }
figcaption { padding: 0.5em 0.9em; border: ${rule}; border-top: none }
.facts { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 1.5em }
.facts .muted { font-size: ${smallFontSize} }
.number { color: ${ACCENT_COLOR}; font-weight: 700 }

.log-row { display: grid; grid-template-columns: 10em 1fr; gap: 1em; padding: ${toLength(4)} 0; border-bottom: ${rule};
  font-size: ${toLength(8)} }
.log-row .facts { flex-wrap: nowrap }
.log-row .facts .muted { flex: none; font-size: 1em }
.hash { display: flex; gap: 0.8em; font-size: ${toLength(7.5)} }
.hash bdi { font-family: Menlo, "Roboto Mono", "Noto Sans Mono", monospace }`;

  return { markup: `<style>${css}</style>` };
}
