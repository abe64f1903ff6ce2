import { AppError } from "@/models/app-error";
import type { BusinessProfile } from "@/models/business-profile";
import { PHOTO_TEXT_LIMITS } from "@/models/photo";
import type { Report } from "@/models/report";
import { type TextLimit, validateText } from "@/services/naming/text-limits";
import type { ReportItem } from "./report-queries";

export const MAX_REPORT_PHOTOS = 200;

/** The longest text that fits its page in every supported script. */
export const REPORT_TEXT_LIMITS = {
  title: { maxLength: 120, maxLineCount: 1 },
  referenceNumber: { maxLength: 40, maxLineCount: 1 },
  description: { maxLength: 1000, maxLineCount: 6 },
  client: { maxLength: 80, maxLineCount: 1 },
  address: { maxLength: 160, maxLineCount: 3 },
  caption: { maxLength: PHOTO_TEXT_LIMITS.caption, maxLineCount: 4 },
  heading: { maxLength: 80, maxLineCount: 1 },
  businessName: { maxLength: 80, maxLineCount: 1 },
  businessContact: { maxLength: 160, maxLineCount: 3 },
} satisfies Record<string, TextLimit>;

const REPORT_TEXT_FIELDS = ["title", "referenceNumber", "description", "client", "address"] as const;

export type ReportTextField = (typeof REPORT_TEXT_FIELDS)[number];

/** Returns the first reason why the report cannot be generated. A draft may exceed any of these limits. */
export function validateReport(
  report: Report,
  items: readonly ReportItem[],
  profile: BusinessProfile,
): AppError | null {
  if (items.length === 0) {
    return new AppError("reports.errors.noPhotos", "items is empty");
  }
  if (items.length > MAX_REPORT_PHOTOS) {
    return new AppError("reports.errors.tooManyPhotos", `items has ${items.length} entries`, {
      values: { max: MAX_REPORT_PHOTOS },
    });
  }
  const invalidField = REPORT_TEXT_FIELDS.find((field) => validateText(report[field], REPORT_TEXT_LIMITS[field]));
  if (invalidField) {
    return new AppError("reports.errors.detailsTooLong", `${invalidField} exceeds its limit`);
  }
  if (
    validateText(profile.name, REPORT_TEXT_LIMITS.businessName) ||
    validateText(profile.contact, REPORT_TEXT_LIMITS.businessContact)
  ) {
    return new AppError("reports.errors.profileTooLong", "The business profile exceeds its limits");
  }
  const invalidItem = items.find(
    ({ caption, heading }) =>
      validateText(caption, REPORT_TEXT_LIMITS.caption) || validateText(heading, REPORT_TEXT_LIMITS.heading),
  );
  if (invalidItem) {
    const { photoNumber } = invalidItem;
    return new AppError("reports.errors.captionTooLong", `The text of item ${photoNumber} exceeds its limit`, {
      values: { photoNumber },
    });
  }
  return null;
}
