import { range } from "lodash-es";
import { afterEach, describe, expect, test, vi } from "vitest";
import { readPdf } from "@/test/pdf-reader";
import { listExpectedPhotos, listPrintedPhotos } from "@/test/report-assertions";
import { createReportFixture, ENGLISH_LOCALE, setUpChromiumPrinter } from "@/test/report-fixtures";
import { AbortError } from "@/utils/job";
import { PRINT_TIMEOUT_MS } from "./pdf/print-queue";

const printHtml = setUpChromiumPrinter();

afterEach(() => {
  vi.useRealTimers();
});

async function listFilePaths(fileSystem, { root, path }) {
  const paths = [];
  for (const { name, isDirectory } of await fileSystem.listDirectory({ root, path })) {
    const entry = { root, path: path ? `${path}/${name}` : name };
    paths.push(...(isDirectory ? await listFilePaths(fileSystem, entry) : [entry.path]));
  }
  return paths;
}

async function listPdfPaths({ device }) {
  const paths = await Promise.all(
    ["cache", "documents"].map((root) => listFilePaths(device.fileSystem, { root, path: "" })),
  );
  return paths.flat().filter((path) => path.endsWith(".pdf"));
}

describe("validation", () => {
  test.each([
    ["no photos", { photoOrder: [] }, "reports.errors.noPhotos"],
    ["a title of 121 characters", { title: "x".repeat(121) }, "reports.errors.detailsTooLong"],
    ["a description of 7 lines", { description: "x\n".repeat(7) }, "reports.errors.detailsTooLong"],
  ])("rejects %s", async (_, fields, code) => {
    const { setFields, generateRevision } = await createReportFixture();
    setFields(fields);

    await expect(generateRevision()).rejects.toMatchObject({ code });
  });

  test("rejects 201 photos instead of dropping one", async () => {
    const { generateRevision } = await createReportFixture({ photoCount: 201 });

    await expect(generateRevision()).rejects.toMatchObject({ code: "reports.errors.tooManyPhotos" });
  });

  test("names the photo whose caption is too long", async () => {
    const { setEntry, generateRevision } = await createReportFixture();
    setEntry(1, { caption: "x".repeat(501) });

    await expect(generateRevision()).rejects.toMatchObject({ values: { photoNumber: "CL-12-2" } });
  });
});

describe("unusable photos", () => {
  test("missing and cloud-only photos are named before any decoding", async () => {
    const { app, photos, generateRevision } = await createReportFixture({ printHtml });
    await app.device.photoLibrary.removeAsset(photos[0].assetUri);
    await app.device.photoLibrary.updateAsset(photos[2].assetUri, { isCloudOnly: true });
    const resizeImage = vi.spyOn(app.platform.imageResizer, "resizeImage");

    await expect(generateRevision()).rejects.toMatchObject({
      failures: [
        { photo: { id: photos[0].id }, error: { code: "photos.errors.missing" } },
        { photo: { id: photos[2].id }, error: { code: "photos.errors.cloudOnly" } },
      ],
    });
    expect(resizeImage).not.toHaveBeenCalled();
  });

  test("a photo that fails to decode is named", async () => {
    const { app, photos, generateRevision } = await createReportFixture({ printHtml });
    await app.host.storage.openTable("contents").writeValues([[photos[1].assetUri, new Uint8Array(100)]]);

    await expect(generateRevision()).rejects.toMatchObject({
      failures: [{ photo: { id: photos[1].id }, error: { code: "photos.errors.damaged" } }],
    });
  });

  test("a skipped photo leaves the PDF and stays in the draft", async () => {
    const { photos, getDraft, generatePdf } = await createReportFixture({ printHtml });

    const pdf = await generatePdf({ skippedPhotoIds: [photos[1].id] });

    expect(listPrintedPhotos(pdf)).toEqual(listExpectedPhotos([1, 3]));
    expect(getDraft().photoOrder).toHaveLength(3);
  });
});

describe("cancellation", () => {
  test.each([1, 12])("after %i of 12 photos leaves no PDF", async (cancelCount) => {
    const { app, generateRevision } = await createReportFixture({ printHtml, photoCount: 12 });
    const abortController = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === cancelCount && abortController.abort();

    await expect(generateRevision({ signal: abortController.signal, onProgress })).rejects.toThrow(AbortError);

    await expect.poll(app.tempFileService.hasActiveLease, { timeout: 30_000 }).toBe(false);
    expect(await listPdfPaths(app)).toEqual([]);
    expect(app.revisionStore.listRecords()).toEqual([]);
  });

  test("does not wait for a print engine that hangs", async () => {
    const { app, generateRevision } = await createReportFixture();
    const abortController = new AbortController();
    vi.spyOn(app.platform.printer, "renderPdf").mockImplementation(() => new Promise(() => abortController.abort()));

    await expect(generateRevision({ signal: abortController.signal })).rejects.toThrow(AbortError);
  });
});

describe("faults", () => {
  test.each([
    ["a full disk", { diskCapacityBytes: 0 }, "storage.errors.diskFull"],
    ["a failing print engine", { printMode: "fail" }, "reports.errors.printFailed"],
  ])("%s is reported and keeps the draft", async (_, controls, code) => {
    const { app, getDraft, generateRevision } = await createReportFixture({ printHtml });
    const draft = getDraft();
    app.controls.setState(controls);

    await expect(generateRevision()).rejects.toMatchObject({ code });

    expect(getDraft()).toEqual(draft);
    expect(await listPdfPaths(app)).toEqual([]);
  });

  test("a disk that fills during the job is reported as full", async () => {
    const { app, generateRevision } = await createReportFixture({ printHtml, photoCount: 12 });
    const onProgress = () => app.controls.setState({ diskCapacityBytes: 0 });

    await expect(generateRevision({ onProgress })).rejects.toMatchObject({ code: "storage.errors.diskFull" });
  });

  test("a hanging print engine times out, and the next attempt succeeds", async () => {
    const { app, generateRevision } = await createReportFixture({ printHtml });
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldAdvanceTime: true });
    vi.spyOn(app.platform.printer, "renderPdf").mockImplementationOnce(
      () => new Promise(() => setImmediate(() => vi.advanceTimersByTime(PRINT_TIMEOUT_MS))),
    );

    await expect(generateRevision()).rejects.toMatchObject({ code: "reports.errors.printTimedOut" });

    expect(await generateRevision()).toMatchObject({ revisionNumber: 1 });
  });

  test.each([
    ["drops one of two photos of the same shape", (html) => html.replace(/<image [^>]*>/, "")],
    ["adds a page", (html) => html.replace("</body>", '<p style="break-before: page">x</p></body>')],
  ])("the PDF of an engine that %s is discarded", async (_, alterHtml) => {
    const { app, generateRevision } = await createReportFixture({
      printHtml: (html, pageSize) => printHtml(alterHtml(html), pageSize),
    });

    await expect(generateRevision()).rejects.toMatchObject({ code: "reports.errors.checkFailed" });

    expect(await listPdfPaths(app)).toEqual([]);
  });

  test("a missing logo file is reported", async () => {
    const { app, generateRevision } = await createReportFixture({ printHtml });
    app.businessProfileStore.updateState({ logoPath: "logos/missing.jpg" });

    await expect(generateRevision()).rejects.toMatchObject({ code: "reports.errors.logoMissing" });
  });

  test.each([
    ["imageResizer", "resizeImage"],
    ["fileSystem", "writeFile"],
    ["fileSystem", "moveFile"],
    ["printer", "renderPdf"],
    ["fileSystem", "appendFile"],
  ])("a cache purge after %s.%s still gives a complete PDF", async (adapterName, methodName) => {
    const { app, generatePdf } = await createReportFixture({ printHtml, photoCount: 6 });
    vi.spyOn(app.platform[adapterName], methodName).mockImplementationOnce((...args) =>
      app.device[adapterName][methodName](...args).finally(app.device.fileSystem.purgeCache),
    );

    expect(listPrintedPhotos(await generatePdf())).toEqual(listExpectedPhotos(range(1, 7)));
  });

  test.each(range(0, 12, 2))(
    "after a kill at write %i, the next launch generates a complete PDF",
    async (writeCount) => {
      const { app, reportId, generateRevision, readRevision } = await createReportFixture({ printHtml, photoCount: 1 });
      await app.database.flushChanges();
      await Promise.race([app.killAfterWrites(writeCount), generateRevision()]);

      const revision = await (await app.relaunchApp()).reportGenerator.generateReport(reportId, ENGLISH_LOCALE);

      expect(listPrintedPhotos(await readPdf(await readRevision(revision)))).toEqual(listExpectedPhotos([1]));
    },
  );
});

describe("preparation", () => {
  test("leaves Generate nothing to decode", async () => {
    const { app, reportId, setEntry, generateRevision } = await createReportFixture({ printHtml });
    await app.reportGenerator.preparePhotos(reportId);
    setEntry(0, { caption: "Edited" });
    const resizeImage = vi.spyOn(app.platform.imageResizer, "resizeImage");

    await generateRevision();

    expect(resizeImage).not.toHaveBeenCalled();
  });

  test("shares its decoding with a concurrent Generate", async () => {
    const { app, reportId, generateRevision } = await createReportFixture({ printHtml, photoCount: 10 });
    const resizeImage = vi.spyOn(app.platform.imageResizer, "resizeImage");

    await Promise.all([app.reportGenerator.preparePhotos(reportId), generateRevision()]);

    expect(resizeImage).toHaveBeenCalledTimes(10);
  });

  test("decodes a photo again after another app has edited it", async () => {
    const { app, photos, reportId } = await createReportFixture();
    await app.reportGenerator.preparePhotos(reportId);
    await app.device.photoLibrary.updateAsset(photos[0].assetUri, { modifiedAt: 1 });
    const resizeImage = vi.spyOn(app.platform.imageResizer, "resizeImage");

    await app.reportGenerator.preparePhotos(reportId);

    expect(resizeImage).toHaveBeenCalledOnce();
  });

  test.each([
    [2, { width: 4000, height: 3000 }],
    [1, { width: 8000, height: 6000 }],
  ])("decodes at most %i at a time of the size %o", async (expectedCount, size) => {
    const { app, photos, reportId } = await createReportFixture({ photoCount: 8 });
    photos.forEach((photo) => app.photoStore.updateRecord(photo.id, size));
    const activeCounts = [];
    let activeCount = 0;
    vi.spyOn(app.platform.imageResizer, "resizeImage").mockImplementation((...args) => {
      activeCounts.push(++activeCount);
      return app.device.imageResizer.resizeImage(...args).finally(() => activeCount--);
    });

    await app.reportGenerator.preparePhotos(reportId);

    expect(Math.max(...activeCounts)).toBe(expectedCount);
  });
});
