import pMap from "p-map";
import { AppError, throwIfError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { Report, ReportRevision } from "@/models/report";
import type { Platform } from "@/platform/platform";
import { validatePixelCount } from "@/services/imaging/image-renderer";
import type { PhotoFileService } from "@/services/photos/photo-file-service";
import { validateAvailability } from "@/services/photos/photo-source";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { FeatureGuard } from "@/services/tiers/entitlement-service";
import type { Stores } from "@/store/stores";
import { type JobOptions, throwIfAborted } from "@/utils/job";
import { planImages } from "./images/image-plan";
import { type PhotoFailure, UnusablePhotosError } from "./images/prepare-images";
import type { ReportLocale } from "./layout/report-document";
import type { ReportArchiveService } from "./report-archive-service";
import type { ReportAssembler } from "./report-assembler";
import { requireReport } from "./report-draft-service";
import { excludePhotos } from "./report-edits";
import { MAX_REPORT_PHOTOS, validateReport } from "./report-limits";
import { getReportItems, getReportName, type ReportItem } from "./report-queries";

interface GenerateOptions extends JobOptions {
  /** Left out of this PDF, but kept in the draft. */
  skippedPhotoIds?: readonly string[];
}

export interface ReportGenerator {
  /** Returns what generateReport would print. Throws an AppError if the report cannot be generated. */
  getPrintableItems(reportId: string, skippedPhotoIds?: readonly string[]): ReportItem[];
  /** Shrinks the report's photos ahead of generateReport. */
  preparePhotos(reportId: string, options?: JobOptions): Promise<void>;
  /** Throws UnusablePhotosError if a photo is missing or unreadable. A job that has started outlasts the tier. */
  generateReport(reportId: string, locale: ReportLocale, options?: GenerateOptions): Promise<ReportRevision>;
}

interface Dependencies
  extends Pick<Platform, "fileSystem">, Pick<Stores, "businessProfileStore" | "photoStore" | "reportStore"> {
  entitlementService: FeatureGuard;
  photoFileService: PhotoFileService;
  reportArchiveService: ReportArchiveService;
  reportAssembler: ReportAssembler;
  tempFileService: TempFileService;
}

export function createReportGenerator({
  fileSystem,
  businessProfileStore,
  photoStore,
  reportStore,
  entitlementService,
  photoFileService,
  reportArchiveService,
  reportAssembler,
  tempFileService,
}: Dependencies): ReportGenerator {
  function getItems(report: Report): ReportItem[] {
    entitlementService.assertFeatureAccess("reports");
    return getReportItems(report, reportStore.getState(), photoStore.getState());
  }

  function getPrintableItems(reportId: string, skippedPhotoIds: readonly string[] = []): ReportItem[] {
    const report = excludePhotos(requireReport(reportStore, reportId), skippedPhotoIds);
    const items = getItems(report);
    throwIfError(validateReport(report, items, businessProfileStore.getState()));
    return items;
  }

  /** The prepared images and the PDF each take about the PDF's size. */
  function assertSpaceForReport(report: Report, items: readonly ReportItem[]): Promise<void> {
    const { estimatedPdfBytes } = planImages(
      items.map((item) => item.photo),
      report.options.quality,
    );
    return assertFreeSpace(fileSystem, 2 * estimatedPdfBytes);
  }

  /** Finds the failures that need no decoding, so that the user hears of them at once. */
  async function checkPhoto(photo: Photo): Promise<PhotoFailure[]> {
    const error =
      validatePixelCount(photo) ?? validateAvailability((await photoFileService.getPhotoStatus(photo)).availability);
    return error ? [{ photo, error }] : [];
  }

  function createRevision(
    report: Report,
    items: readonly ReportItem[],
    locale: ReportLocale,
    options: JobOptions,
  ): Promise<ReportRevision> {
    return tempFileService.runWithLease(async (lease) => {
      const { file, bytes, pageCount } = await reportAssembler.assemblePdf(report, items, locale, lease, options);
      throwIfAborted(options.signal);
      const photoNumbers = Object.fromEntries(items.map((item) => [item.photo.id, item.photoNumber]));
      return reportArchiveService.addRevision(report, file, {
        name: getReportName(report) || locale.labels.photoReport,
        bytes,
        pageCount,
        photoNumbers,
      });
    });
  }

  return {
    getPrintableItems,
    async preparePhotos(reportId, options = {}) {
      const report = requireReport(reportStore, reportId);
      const items = getItems(report).slice(0, MAX_REPORT_PHOTOS);
      await assertSpaceForReport(report, items);
      await tempFileService.runWithLease((lease) => reportAssembler.prefetchImages(report, items, lease, options));
    },
    async generateReport(reportId, locale, options = {}) {
      const items = getPrintableItems(reportId, options.skippedPhotoIds);
      const report = requireReport(reportStore, reportId);
      const failures = (await pMap(items, (item) => checkPhoto(item.photo), { concurrency: 8 })).flat();
      if (failures.length > 0) {
        throw new UnusablePhotosError(failures);
      }
      await assertSpaceForReport(report, items);
      try {
        return await createRevision(report, items, locale, options);
      } catch (error) {
        throwIfAborted(options.signal);
        await assertSpaceForReport(report, items);
        if (error instanceof AppError || error instanceof UnusablePhotosError) {
          throw error;
        }
        // A lease does not stop the system from purging the cache in the middle of a job.
        return createRevision(report, items, locale, options);
      }
    },
  };
}
