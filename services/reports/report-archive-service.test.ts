import { describe, expect, test } from "vitest";
import { createReportFixture, setUpChromiumPrinter } from "@/test/report-fixtures";
import { getIds } from "@/utils/get-ids";
import { movePhoto } from "./report-edits";
import { findRenumberedPhotos } from "./report-queries";

const printHtml = setUpChromiumPrinter();

async function createFinishedReport(controls) {
  const fixture = await createReportFixture({ printHtml, controls });
  const revision = await fixture.generateRevision();
  return { ...fixture, revision, bytes: await fixture.readRevision(revision) };
}

describe("a revision", () => {
  test("is unchanged by the next one", async () => {
    const { revision, bytes, setEntry, generateRevision, readRevision } = await createFinishedReport();
    setEntry(0, { caption: "Edited" });

    expect(await generateRevision()).toMatchObject({ revisionNumber: 2 });
    expect(await readRevision(revision)).toEqual(bytes);
  });

  test("records its numbers, so that the moved ones can be named", async () => {
    const { photos, revision, editDraft, getItems } = await createFinishedReport();
    editDraft((report) => movePhoto(report, photos[2].id, 1));

    expect(findRenumberedPhotos(getItems(), revision)).toMatchObject([
      { previousNumber: "CL-12-3", photoNumber: "CL-12-2" },
      { previousNumber: "CL-12-2", photoNumber: "CL-12-3" },
    ]);
  });

  test("outlives its folder, its photos and the cache", async () => {
    const { app, folder, photos, revision, bytes } = await createFinishedReport();
    app.photoStore.deleteRecords(getIds(photos));
    app.folderStore.deleteRecords([folder.id]);
    await app.database.flushChanges();
    await app.device.fileSystem.purgeCache();
    const nextApp = await app.relaunchApp();

    await nextApp.reportDeliveryService.sharePdf(nextApp.revisionStore.getRecord(revision.id));

    expect(app.host.deliveredFiles).toMatchObject([{ bytes }]);
  });

  test("is deleted with its report", async () => {
    const { app, reportId, revision, readRevision } = await createFinishedReport();

    await app.reportArchiveService.deleteReport(reportId);

    expect(app.revisionStore.listRecords()).toEqual([]);
    await expect(readRevision(revision)).rejects.toThrow("ENOENT");
  });

  test("is not deleted with a duplicate of its report", async () => {
    const { app, reportId, revision, bytes, readRevision } = await createFinishedReport();

    await app.reportArchiveService.deleteReport(app.reportDraftService.duplicateReport(reportId).id);

    expect(await readRevision(revision)).toEqual(bytes);
  });
});

describe("delivery", () => {
  test("email falls back to the share sheet without a mail account", async () => {
    const { app, revision } = await createFinishedReport({ hasMailAccount: false });

    await app.reportDeliveryService.emailPdf(revision, "Subject");

    expect(app.host.deliveredFiles).toMatchObject([{ channel: "share", fileName: "CL-12 Roof A.pdf" }]);
  });

  test("a reference with a slash gives a valid file name", async () => {
    const { app, setFields, generateRevision } = await createReportFixture({ printHtml });
    setFields({ referenceNumber: "24/17" });

    await app.reportDeliveryService.savePdf(await generateRevision());

    expect(app.host.deliveredFiles).toMatchObject([{ fileName: "24-17 Roof A.pdf" }]);
  });
});
