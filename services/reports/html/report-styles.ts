import { round } from "lodash-es";
import type { Html } from "@/utils/html";
import type { Size } from "@/utils/size";

const ACCENT_COLOR = "#0b7a75";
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

  const css = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
body { container-type: inline-size; color: ${TEXT_COLOR}; overflow-wrap: anywhere; font-variant-ligatures: no-common-ligatures;
  font-family: "Helvetica Neue", Roboto, "Noto Sans", Arial, sans-serif }
.page { display: flex; flex-direction: column; gap: ${toLength(10)}; height: ${toLength(paper.height * PAGE_HEIGHT_RATIO)};
  padding: ${toLength(28)} ${toLength(42)} ${toLength(12)}; overflow: hidden; font-size: ${toLength(10)}; line-height: 1.35 }
.page + .page { break-before: page; page-break-before: always }
.page.dense { font-size: ${toLength(9)} }
.page.densest { gap: ${toLength(6)}; font-size: ${toLength(8)}; line-height: 1.2 }
.page > * { flex: none }
.text { white-space: pre-wrap }
.muted { color: ${MUTED_COLOR} }
[dir="ltr"] .aligned { text-align: left }
[dir="rtl"] .aligned { text-align: right }

.running { display: flex; justify-content: space-between; gap: 2em; color: ${MUTED_COLOR}; font-size: ${toLength(7.5)} }
.running > :last-child { flex: none; max-width: 45%; font-weight: 700 }
header.running { padding-bottom: ${toLength(5)}; border-bottom: ${rule} }
footer.running { margin-top: auto }

.summary { display: flex; flex-direction: column; gap: 0.7em; padding-bottom: 0.9em; border-bottom: ${toLength(2)} solid ${ACCENT_COLOR} }
.letterhead { display: flex; align-items: center; gap: 1.2em }
.letterhead img { flex: none; max-width: 15em; max-height: 4em }
.letterhead strong { display: block; font-size: 1.15em }
.letterhead p { font-size: 0.85em }
h1 { font-size: 2.1em; line-height: 1.15 }
.dense h1, .densest h1 { font-size: 1.5em }
dl { display: flex; gap: 2.2em }
dl > div { min-width: 6em }
dt { color: ${ACCENT_COLOR}; font-size: ${toLength(7)}; font-weight: 700; text-transform: uppercase }
.cover .summary { flex: 1; gap: 2em; padding: 3em 0 }
.cover .letterhead img { max-width: 22em; max-height: 7em }
.cover h1 { margin-top: auto; padding-inline-start: 0.5em; border-inline-start: ${toLength(5)} solid ${ACCENT_COLOR}; font-size: 3.2em }
.cover dl { flex-direction: column; order: 1; gap: 0; margin-top: auto; font-size: 1.15em }
.cover dl > div { padding: 0.6em 0; border-top: ${rule} }
.cover .description { font-size: 1.15em }

.page > figure { display: flex; flex: 1 1 auto; flex-direction: column; gap: ${toLength(5)}; min-height: 0; max-height: 50% }
h2 { flex: none; padding-inline-start: 0.5em; border-inline-start: ${toLength(3)} solid ${ACCENT_COLOR}; font-size: 1.25em }
.frame { position: relative; flex: 1 1 ${toLength(300)}; min-height: ${toLength(24)}; background: #f2f5f4 }
.frame > svg { position: absolute; inset: 0; width: 100%; height: 100% }
figcaption { display: flow-root; flex: none; padding-bottom: ${toLength(6)}; border-bottom: ${rule} }
.facts { display: flex; justify-content: space-between; align-items: baseline; gap: 1.5em }
.facts .muted { font-size: ${toLength(8)} }
.number { flex: none; max-width: 70%; color: ${ACCENT_COLOR}; font-weight: 700 }

.log-row { display: flex; gap: 1em; padding: ${toLength(4)} 0; border-bottom: ${rule}; font-size: ${toLength(8)} }
.log-row .number { width: 10em }
.log-row > div { flex: 1 }
.log-row .facts .muted { flex: none }
.hash { font-size: ${toLength(7)} }
.hash bdi { font-family: Menlo, "Roboto Mono", "Noto Sans Mono", monospace }`;

  return { markup: `<style>${css}</style>` };
}
