import { afterAll, beforeAll } from "vitest";
import { launchChromiumPrinter } from "@/dev/print-service/chromium-printer";
import { createReportLocale } from "@/lib/report-locale";
import { toDocumentRef } from "@/platform/file-system";
import { updateEntries } from "@/services/reports/report-edits";
import { readPdf } from "./pdf-reader";
import { createCodedFiles } from "./report-photos";
import { createTestApp } from "./test-app";
import { createTranslator } from "./translations";

export const ENGLISH_LOCALE = createReportLocale("en-US", createTranslator());

/** Runs one Chromium for the test file, and returns the `printHtml` to pass as a host override. */
export function setUpChromiumPrinter() {
  let printer;
  beforeAll(async () => {
    printer = await launchChromiumPrinter();
  });
  afterAll(() => printer.close());
  return (html, pageSize) => printer.printHtml(html, pageSize);
}

/** A Personal app with the draft "CL-12 Roof A" of `files`, or of `photoCount` coded photos. */
export async function createReportFixture({ photoCount = 3, files, printHtml, controls, host } = {}) {
  const app = await createTestApp({ tier: "personal", controls, host: { printHtml, ...host } });
  const folder = app.folderService.createFolder("Roof A");
  const { photos } = await app.importFiles(folder.id, files ?? (await createCodedFiles(photoCount)));
  const reportId = app.reportDraftService.createDraft(folder.id).id;

  const editDraft = (edit) => app.reportDraftService.updateDraft(reportId, edit);
  const setFields = (fields) => editDraft((report) => ({ ...report, ...fields }));
  const generateRevision = ({ locale = ENGLISH_LOCALE, ...options } = {}) =>
    app.reportGenerator.generateReport(reportId, locale, options);
  const readRevision = (revision) => app.device.fileSystem.readFile(toDocumentRef(revision.pdfPath));
  setFields({ referenceNumber: "CL-12" });

  return {
    app,
    folder,
    photos,
    reportId,
    editDraft,
    setFields,
    generateRevision,
    readRevision,
    getDraft: () => app.reportStore.getRecord(reportId),
    getItems: () => app.reportGenerator.getPrintableItems(reportId),
    setEntry: (photoIndex, changes) => editDraft((report) => updateEntries(report, [photos[photoIndex].id], changes)),
    setOptions: (changes) => app.reportDraftService.updateOptions(reportId, changes),
    generatePdf: async (options) => readPdf(await readRevision(await generateRevision(options))),
    async pickLogo(bytes) {
      app.host.pickedAssetIds = [await app.device.photoLibrary.addAsset("logo.png", bytes)];
      await app.logoService.pickBusinessLogo();
    },
  };
}
