import { noop } from "lodash-es";
import { AppError } from "@/models/app-error";
import type { Report, ReportQuality } from "@/models/report";
import type { FileRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { TempFileLease } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { type JobOptions, throwIfAborted } from "@/utils/job";
import { hasSameAspectRatio } from "@/utils/size";
import { estimateLayoutBytes, MAX_PDF_BYTES, planImages } from "./images/image-plan";
import { fitImagesToBudget, prepareImages } from "./images/prepare-images";
import type { PreparedImage, PreparedImageCache } from "./images/prepared-image-cache";
import type { ReportDocument, ReportLocale } from "./layout/report-document";
import { setDocumentProperties } from "./pdf/document-properties";
import { type PrintedLayout, printWithInlineImages, printWithMarkers, splitIntoBatches } from "./pdf/print-layout";
import type { PrintHtml } from "./pdf/print-queue";
import { writePdf } from "./pdf/write-pdf";
import type { LoadReportDocument } from "./report-document-loader";
import type { ReportItem } from "./report-queries";

/** The bookmarks, the image dictionaries and the growth from rewriting the printed objects. */
const ASSEMBLY_OVERHEAD_BYTES = 200_000;

export interface ReportAssembler {
  /** Fills the image cache, so that a later assemblePdf has little left to do. */
  prefetchImages(
    report: Report,
    items: readonly ReportItem[],
    lease: TempFileLease,
    options: JobOptions,
  ): Promise<void>;
  /** Writes a checked PDF to a temporary file of `lease`. */
  assemblePdf(
    report: Report,
    items: readonly ReportItem[],
    locale: ReportLocale,
    lease: TempFileLease,
    options: JobOptions,
  ): Promise<{ file: FileRef; bytes: number; pageCount: number }>;
}

interface Dependencies extends Pick<Platform, "fileSystem">, Pick<Stores, "photoStore"> {
  imageCache: PreparedImageCache;
  loadReportDocument: LoadReportDocument;
  printHtml: PrintHtml;
}

function fitImages(
  images: PreparedImage[],
  quality: ReportQuality,
  layoutBytes: number,
  signal: AbortSignal | undefined,
): Promise<PreparedImage[]> {
  // A layout within the estimate gets the budget that prefetchImages used, and so its cached images.
  const reservedBytes = Math.max(layoutBytes, estimateLayoutBytes(images.length)) + ASSEMBLY_OVERHEAD_BYTES;
  const budgetBytes = Math.max(MAX_PDF_BYTES[quality] - reservedBytes, MAX_PDF_BYTES[quality] / 3);
  return fitImagesToBudget(images, budgetBytes, signal);
}

export function createReportAssembler({
  fileSystem,
  photoStore,
  imageCache,
  loadReportDocument,
  printHtml,
}: Dependencies): ReportAssembler {
  function prepareItemImages(
    report: Report,
    items: readonly ReportItem[],
    lease: TempFileLease,
    options: JobOptions,
  ): Promise<PreparedImage[]> {
    const photos = items.map((item) => item.photo);
    return prepareImages(imageCache, photos, planImages(photos, report.options.quality), lease, options);
  }

  async function verifyPdfFile(file: FileRef, expectedBytes: number): Promise<void> {
    if (expectedBytes > MAX_PDF_BYTES.print) {
      throw new AppError("reports.errors.pdfTooLarge", `The PDF has ${expectedBytes} bytes`, {
        values: { max: MAX_PDF_BYTES.print / 1_000_000 },
      });
    }
    const actualBytes = (await fileSystem.getFileInfo(file))?.bytes;
    if (actualBytes !== expectedBytes) {
      throw new Error(`${file.path} has ${actualBytes} bytes instead of ${expectedBytes}`);
    }
  }

  return {
    async prefetchImages(report, items, lease, options) {
      await fitImages(
        await prepareItemImages(report, items, lease, options),
        report.options.quality,
        0,
        options.signal,
      );
    },

    async assemblePdf(report, items, locale, lease, options) {
      const { signal } = options;
      const printUnlessAborted: PrintHtml = (html, pageSize) => printHtml(html, pageSize, signal);
      async function printLayout(
        layoutItems: readonly ReportItem[],
      ): Promise<PrintedLayout & { document: ReportDocument }> {
        const document = await loadReportDocument(report, layoutItems, locale, signal);
        return { document, ...(await printWithMarkers(document, printUnlessAborted)) };
      }

      // The text prints while the photos shrink. Its rejection is handled where it is awaited.
      const pendingLayout = printLayout(items);
      pendingLayout.catch(noop);
      const fullImages = await prepareItemImages(report, items, lease, options);

      // Decoding corrects the record of a photo that another app has cropped or rotated.
      const currentItems = items.map((item) => ({ ...item, photo: photoStore.getRecord(item.photo.id) ?? item.photo }));
      const isLayoutCurrent = items.every(({ photo }) =>
        hasSameAspectRatio(photo, photoStore.getRecord(photo.id) ?? photo),
      );
      const { document, markerRefs, ...layout } = await (isLayoutCurrent ? pendingLayout : printLayout(currentItems));

      // Each inline print embeds the fonts again.
      const printCount = markerRefs ? 1 : splitIntoBatches(document.pages, fullImages).length;
      const images = await fitImages(fullImages, report.options.quality, printCount * layout.byteSize, signal);
      const pdf = markerRefs ? layout.pdf : await printWithInlineImages(document, images, printUnlessAborted);
      setDocumentProperties(pdf, document);

      const file = lease.createTempFile("reportWork", "report.pdf");
      const imagesByRef = new Map(markerRefs?.map((ref, slotIndex) => [ref, images[slotIndex]]));
      const bytes = await writePdf(pdf, imagesByRef, (chunk) => {
        throwIfAborted(signal);
        return fileSystem.appendFile(file, chunk);
      });
      await verifyPdfFile(file, bytes);
      return { file, bytes, pageCount: document.pages.length };
    },
  };
}
