import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import type { Stores } from "@/store/stores";
import { createPreparedImageCache } from "./images/prepared-image-cache";
import { createPrintQueue } from "./pdf/print-queue";
import { createReportArchiveService, type ReportArchiveService } from "./report-archive-service";
import { createReportAssembler } from "./report-assembler";
import { createReportDeliveryService, type ReportDeliveryService } from "./report-delivery-service";
import { createReportDocumentLoader } from "./report-document-loader";
import { createReportDraftService, type ReportDraftService } from "./report-draft-service";
import { createReportGenerator, type ReportGenerator } from "./report-generator";

export interface ReportServices {
  reportArchiveService: ReportArchiveService;
  reportDeliveryService: ReportDeliveryService;
  reportDraftService: ReportDraftService;
  reportGenerator: ReportGenerator;
}

export function createReportServices(dependencies: Platform & Stores & CoreServices): ReportServices {
  const reportArchiveService = createReportArchiveService(dependencies);
  const reportAssembler = createReportAssembler({
    ...dependencies,
    imageCache: createPreparedImageCache(dependencies),
    loadReportDocument: createReportDocumentLoader(dependencies),
    printHtml: createPrintQueue(dependencies),
  });
  return {
    reportArchiveService,
    reportDeliveryService: createReportDeliveryService(dependencies),
    reportDraftService: createReportDraftService(dependencies),
    reportGenerator: createReportGenerator({ ...dependencies, reportArchiveService, reportAssembler }),
  };
}
