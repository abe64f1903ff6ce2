import { AppError } from "@/models/app-error";
import type { Report } from "@/models/report";
import { toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import { normalizeText } from "@/services/naming/text-limits";
import type { PhotoFileService } from "@/services/photos/photo-file-service";
import type { Stores } from "@/store/stores";
import { toJpegDataUri } from "@/utils/bytes";
import { throwIfAborted } from "@/utils/job";
import { resolvePaperSize } from "./layout/paper";
import type { ReportDocument, ReportLocale } from "./layout/report-document";
import { paginateReport } from "./layout/report-pages";
import type { ReportItem } from "./report-queries";

export type LoadReportDocument = (
  report: Report,
  items: readonly ReportItem[],
  locale: ReportLocale,
  signal?: AbortSignal,
) => Promise<ReportDocument>;

interface Dependencies
  extends Pick<Platform, "deviceLocale" | "fileSystem">, Pick<Stores, "businessProfileStore" | "stampStore"> {
  photoFileService: PhotoFileService;
}

/** Gathers what the template needs from outside the report: the profile, its logo and the photos' hashes. */
export function createReportDocumentLoader({
  deviceLocale,
  fileSystem,
  businessProfileStore,
  stampStore,
  photoFileService,
}: Dependencies): LoadReportDocument {
  async function loadLogoUri(logoPath: string): Promise<string> {
    try {
      return toJpegDataUri(await fileSystem.readFile(toDocumentRef(logoPath)));
    } catch (cause) {
      throw new AppError("reports.errors.logoMissing", `Reading ${logoPath} failed`, { cause });
    }
  }

  async function loadLogEntries(
    items: readonly ReportItem[],
    signal?: AbortSignal,
  ): Promise<ReportDocument["logEntries"]> {
    const logEntries = new Map<string, { sha256: string; stampTransaction: string | null }>();
    for (const { photo } of items) {
      throwIfAborted(signal);
      // Embedding metadata changes the file, but a transaction proves only the hash that was stamped.
      const proof = photo.stampId ? stampStore.getRecord(photo.stampId)?.proof : null;
      logEntries.set(photo.id, {
        sha256: proof?.sha256 ?? (await photoFileService.hashPhoto(photo)),
        stampTransaction: proof?.txHash ?? null,
      });
    }
    return logEntries;
  }

  return async function loadReportDocument(report, items, locale, signal) {
    const { name, contact, logoPath } = businessProfileStore.getState();
    return {
      report,
      locale,
      pages: paginateReport(items, report.options),
      paperSize: resolvePaperSize(report.options.paperSize, deviceLocale.getRegionCode()),
      business: {
        name: normalizeText(name),
        contact: normalizeText(contact),
        logoUri: logoPath && (await loadLogoUri(logoPath)),
      },
      logEntries: await loadLogEntries(report.options.hasPhotoLog ? items : [], signal),
    };
  };
}
