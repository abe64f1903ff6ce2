import type { PaperSize } from "@/models/report";
import type { Size } from "@/utils/size";

/** In points. Android accepts only integers. */
export const PAPER_DIMENSIONS: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** The largest area, in points, that one photo gets on either paper. */
export const MAX_SLOT_SIZE: Size = { width: 528, height: 324 };

const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export function resolvePaperSize(paperSize: PaperSize | null, regionCode: string | null): PaperSize {
  return paperSize ?? (LETTER_REGIONS.includes(regionCode ?? "") ? "letter" : "a4");
}
