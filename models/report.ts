import { z } from "zod";
import { markupShapeSchema } from "./markup";

export const reportOptionsSchema = z.object({
  showCaptureTime: z.boolean(),
  showPhotoName: z.boolean(),
  showCoordinates: z.boolean(),
  hasCoverPage: z.boolean(),
  hasPhotoLog: z.boolean(),
  /** Null follows the device's region. */
  paperSize: z.enum(["a4", "letter"]).nullable(),
  quality: z.enum(["email", "print"]),
});

const reportEntrySchema = z.object({
  /** Null until edited: the photo's own caption or description applies. */
  caption: z.string().nullable(),
  heading: z.string(),
  shapes: z.array(markupShapeSchema),
});

export const reportSchema = z.object({
  id: z.string(),
  folderId: z.string(),
  title: z.string(),
  description: z.string(),
  referenceNumber: z.string(),
  photoOrder: z.array(z.string()),
  /** The latest revision's file, relative to the documents directory. */
  pdfPath: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  client: z.string(),
  address: z.string(),
  jobDate: z.string().nullable(),
  /** By photo id. An excluded photo keeps its entry. */
  entries: z.record(z.string(), reportEntrySchema),
  options: reportOptionsSchema,
  /** In a split report, the part whose numbering this one continues. */
  previousPartId: z.string().nullable(),
  /** The first photo's index when there is no previous part. */
  firstIndex: z.int(),
});

/** One generated PDF. Neither the record nor the file ever changes. */
export const reportRevisionSchema = z.object({
  id: z.string(),
  reportId: z.string(),
  revisionNumber: z.int(),
  /** The reference number and the title at the time of generation. */
  name: z.string(),
  pdfPath: z.string(),
  createdAt: z.string(),
  bytes: z.number(),
  pageCount: z.int(),
  /** The printed number of each photo, by photo id. */
  photoNumbers: z.record(z.string(), z.string()),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;
export type PaperSize = NonNullable<ReportOptions["paperSize"]>;
export type ReportQuality = ReportOptions["quality"];
export type ReportEntry = z.infer<typeof reportEntrySchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportRevision = z.infer<typeof reportRevisionSchema>;
