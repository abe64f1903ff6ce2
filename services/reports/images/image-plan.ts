import { sortBy, sumBy } from "lodash-es";
import type { ReportQuality } from "@/models/report";
import { MAX_SLOT_SIZE } from "@/services/reports/layout/paper";
import { getPixelCount, scaleSize, shrinkToFit, type Size } from "@/utils/size";

export const MAX_PDF_BYTES: Record<ReportQuality, number> = { email: 18_000_000, print: 150_000_000 };

/** Few steps, so that including or excluding a photo rarely invalidates the prepared images. */
const EMAIL_DPI_STEPS = [300, 240, 200, 170, 150, 135];
const MIN_EMAIL_DPI = 120;
const PRINT_DPI = 300;
const POINTS_PER_INCH = 72;

const JPEG_QUALITY: Record<ReportQuality, number> = { email: 0.7, print: 0.8 };
/** Typical for outdoor photos at those qualities. */
const BYTES_PER_PIXEL: Record<ReportQuality, number> = { email: 0.16, print: 0.2 };
const FONT_BYTES = 60_000;
const LAYOUT_BYTES_PER_PHOTO = 2000;

export interface ImagePlan {
  dpi: number;
  bounds: Size;
  jpegQuality: number;
  /** What an image gives up when the report exceeds its budget. */
  reducedProperty: "resolution" | "jpegQuality";
  estimatedPdfBytes: number;
}

export function estimateLayoutBytes(photoCount: number): number {
  return FONT_BYTES + photoCount * LAYOUT_BYTES_PER_PHOTO;
}

/** Email takes the highest resolution whose estimate fits the budget. */
export function planImages(photoSizes: readonly Size[], quality: ReportQuality): ImagePlan {
  function planAtDpi(dpi: number): ImagePlan {
    const bounds = scaleSize(MAX_SLOT_SIZE, dpi / POINTS_PER_INCH);
    const imageBytes = sumBy(photoSizes, (size) => getPixelCount(shrinkToFit(size, bounds))) * BYTES_PER_PIXEL[quality];
    return {
      dpi,
      bounds,
      jpegQuality: JPEG_QUALITY[quality],
      reducedProperty: quality === "email" ? "resolution" : "jpegQuality",
      estimatedPdfBytes: Math.round(imageBytes + estimateLayoutBytes(photoSizes.length)),
    };
  }
  if (quality === "print") {
    return planAtDpi(PRINT_DPI);
  }
  return planAtDpi(
    EMAIL_DPI_STEPS.find((dpi) => planAtDpi(dpi).estimatedPdfBytes <= MAX_PDF_BYTES.email) ?? MIN_EMAIL_DPI,
  );
}

/** The largest per-image limit under which `byteSizes` sum to at most `budgetBytes`. Infinity if they already do. */
export function findByteLimit(byteSizes: readonly number[], budgetBytes: number): number {
  let remainingBytes = budgetBytes;
  for (const [index, byteSize] of sortBy(byteSizes).entries()) {
    const equalShare = Math.floor(remainingBytes / (byteSizes.length - index));
    if (byteSize > equalShare) {
      return equalShare;
    }
    remainingBytes -= byteSize;
  }
  return Infinity;
}
