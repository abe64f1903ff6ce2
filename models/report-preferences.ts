import { z } from "zod";
import { reportOptionsSchema } from "./report";

export const reportPreferencesSchema = z.object({
  /** The options of the next new report. */
  options: reportOptionsSchema,
  recentPhrases: z.array(z.string()),
});

export type ReportPreferences = z.infer<typeof reportPreferencesSchema>;

export const DEFAULT_REPORT_PREFERENCES: ReportPreferences = {
  options: {
    showCaptureTime: true,
    showPhotoName: false,
    showCoordinates: false,
    hasCoverPage: false,
    hasPhotoLog: false,
    paperSize: null,
    quality: "email",
  },
  recentPhrases: [],
};
