import { sumBy } from "lodash-es";

/** The widest letters, CJK and emoji. Each half of a surrogate pair counts, which errs on the wide side. */
const FULL_WIDTH_CHARACTERS = /[MWmw@%ЖФШЩЫЮжшщю—\u2600-\uffff]/g;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;

/** A high estimate: the print engine does the real line breaking. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  return sumBy(text ? text.split("\n") : [], (line) => {
    const fullWidthCount = line.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
    const widthEm = fullWidthCount + (line.length - fullWidthCount) * AVERAGE_CHARACTER_WIDTH_EM;
    return Math.max(1, Math.ceil(widthEm / lineWidthEm));
  });
}
