import type { TextDirection } from "@/models/language";
import type { PaperSize, Report } from "@/models/report";
import type { ReportPage } from "./report-pages";

/** The template's own words and formats, in the user's language. */
export interface ReportLocale {
  languageTag: string;
  direction: TextDirection;
  labels: Record<
    "photoReport" | "reference" | "client" | "address" | "jobDate" | "photos" | "photoLog" | "stampTransaction",
    string
  >;
  formatPageNumber(pageNumber: number, pageCount: number): string;
  formatDate(isoDate: string): string;
  formatDateTime(isoTime: string): string;
}

/** Everything that the template prints, apart from the photos' pixels. */
export interface ReportDocument {
  report: Report;
  pages: ReportPage[];
  paperSize: PaperSize;
  locale: ReportLocale;
  business: { name: string; contact: string; logoUri: string | null };
  /** By photo id. Empty unless the report has a photo log. */
  logEntries: ReadonlyMap<string, { sha256: string; stampTransaction: string | null }>;
}
