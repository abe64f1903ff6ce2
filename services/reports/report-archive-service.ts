import type { Report, ReportRevision } from "@/models/report";
import { type FileRef, toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import { getFirstIndex, listRevisions, listSupersededRevisions } from "./report-queries";

/** Stores and deletes finished PDFs. None of it depends on the tier. */
export interface ReportArchiveService {
  /** Moves `pdfFile` into the documents directory as the report's next revision. */
  addRevision(
    report: Report,
    pdfFile: FileRef,
    details: Pick<ReportRevision, "name" | "bytes" | "pageCount" | "photoNumbers">,
  ): Promise<ReportRevision>;
  deleteSupersededRevisions(): Promise<void>;
  deleteReport(reportId: string): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "clock" | "cryptography" | "fileSystem">,
    Pick<Stores, "database" | "photoStore" | "reportStore" | "revisionStore"> {
  tempFileService: TempFileService;
}

export function createReportArchiveService({
  clock,
  cryptography,
  fileSystem,
  database,
  photoStore,
  reportStore,
  revisionStore,
  tempFileService,
}: Dependencies): ReportArchiveService {
  async function deleteRevisions(revisions: readonly ReportRevision[]): Promise<void> {
    for (const revision of revisions) {
      await fileSystem.deleteFile(toDocumentRef(revision.pdfPath));
      revisionStore.deleteRecords([revision.id]);
    }
    await tempFileService.deleteOwnedFiles(getIds(revisions));
  }

  return {
    async addRevision(report, pdfFile, details) {
      const id = cryptography.createUuid();
      const pdfPath = `reports/${id}.pdf`;
      await fileSystem.moveFile(pdfFile, toDocumentRef(pdfPath));
      const [latestRevision] = listRevisions(revisionStore.getState(), report.id);
      const revision: ReportRevision = {
        ...details,
        id,
        pdfPath,
        reportId: report.id,
        revisionNumber: (latestRevision?.revisionNumber ?? 0) + 1,
        createdAt: new Date(clock.getCurrentTime()).toISOString(),
      };
      revisionStore.putRecords([revision]);
      reportStore.updateRecord(report.id, { pdfPath });
      await database.flushChanges();
      return revision;
    },
    deleteSupersededRevisions: () => deleteRevisions(listSupersededRevisions(revisionStore.getState())),
    async deleteReport(reportId) {
      await deleteRevisions(listRevisions(revisionStore.getState(), reportId));
      // The next part keeps the numbers that it has now.
      for (const part of reportStore.listRecords().filter((report) => report.previousPartId === reportId)) {
        const firstIndex = getFirstIndex(part, reportStore.getState(), photoStore.getState());
        reportStore.updateRecord(part.id, { previousPartId: null, firstIndex });
      }
      reportStore.deleteRecords([reportId]);
    },
  };
}
