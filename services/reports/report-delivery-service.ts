import { AppError } from "@/models/app-error";
import type { ReportRevision } from "@/models/report";
import { type FileRef, toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import { createFileName } from "@/services/naming/file-names";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { TempFileService } from "@/services/temp-files/temp-file-service";

const PDF_MIME_TYPE = "application/pdf";

/** Hands finished PDFs to other apps. None of it depends on the tier. */
export interface ReportDeliveryService {
  sharePdf(revision: ReportRevision): Promise<void>;
  /** Falls back to the share sheet on a device without a mail account. */
  emailPdf(revision: ReportRevision, subject: string): Promise<void>;
  printPdf(revision: ReportRevision): Promise<void>;
  savePdf(revision: ReportRevision): Promise<boolean>;
  readPdfRange(revision: ReportRevision, offset: number, length: number): Promise<Uint8Array>;
}

interface Dependencies extends Pick<Platform, "fileSharer" | "fileSystem" | "mailComposer" | "printer"> {
  tempFileService: TempFileService;
}

export function createReportDeliveryService({
  fileSharer,
  fileSystem,
  mailComposer,
  printer,
  tempFileService,
}: Dependencies): ReportDeliveryService {
  /** The receiver gets a copy, so it cannot modify the stored revision. */
  async function createSharedCopy(revision: ReportRevision): Promise<FileRef> {
    const pdfFile = toDocumentRef(revision.pdfPath);
    if (!(await fileSystem.getFileInfo(pdfFile))) {
      throw new AppError("reports.errors.pdfUnreadable", `${revision.pdfPath} does not exist`);
    }
    await assertFreeSpace(fileSystem, revision.bytes);
    const sharedFile = tempFileService.createSharedFile(revision.id, createFileName(revision.name, "pdf"));
    await fileSystem.copyFile(pdfFile, sharedFile);
    return sharedFile;
  }

  async function sharePdf(revision: ReportRevision): Promise<void> {
    await fileSharer.shareFile(await createSharedCopy(revision), PDF_MIME_TYPE);
  }

  return {
    sharePdf,
    async emailPdf(revision, subject) {
      if (!(await mailComposer.isAvailable())) {
        return sharePdf(revision);
      }
      await mailComposer.composeMail({ subject, attachment: await createSharedCopy(revision) });
    },
    printPdf: async (revision) => printer.printPdf(await createSharedCopy(revision)),
    savePdf: async (revision) => fileSharer.saveFile(await createSharedCopy(revision), PDF_MIME_TYPE),
    readPdfRange: (revision, offset, length) =>
      fileSystem.readFileRange(toDocumentRef(revision.pdfPath), offset, length),
  };
}
