import { range } from "lodash-es";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { computeSha256, editAsset } from "@/test/library-fixtures";
import { readPdf } from "@/test/pdf-reader";
import { findOverflowingPageNumbers, listExpectedPhotos, listPrintedPhotos } from "@/test/report-assertions";
import { createReportFixture, setUpChromiumPrinter } from "@/test/report-fixtures";
import { createCodedFiles, createCodedImage, readSerialNumber } from "@/test/report-photos";
import { PAPER_DIMENSIONS } from "./layout/paper";
import { MARKUP_PALETTE } from "./markup-geometry";
import { movePhoto } from "./report-edits";

const printHtml = setUpChromiumPrinter();

const MIXED_SIZES = [
  { width: 96, height: 72 },
  { width: 72, height: 96 },
  { width: 320, height: 64 },
];

function findRun(page, text) {
  return page.textRuns.find((run) => run.text === text);
}

describe.each([
  ["marker", "succeed"],
  ["inline", "dropMarkers"],
])("the %s path", (_, printMode) => {
  const createFixture = (options) => createReportFixture({ printHtml, controls: { printMode }, ...options });

  describe.each(["a4", "letter"])("on %s paper", (paperSize) => {
    test.each([1, 2, 5, 199, 200])("prints each of %i photos over its own number", async (photoCount) => {
      const { setOptions, generatePdf } = await createFixture({
        files: await createCodedFiles(photoCount, MIXED_SIZES),
      });
      setOptions({ paperSize });

      const pdf = await generatePdf();

      expect(pdf.pages).toHaveLength(Math.ceil(photoCount / 2));
      expect(Math.abs(pdf.pages[0].height - PAPER_DIMENSIONS[paperSize].height)).toBeLessThan(2);
      expect(listPrintedPhotos(pdf)).toEqual(listExpectedPhotos(range(1, photoCount + 1)));
      expect(findOverflowingPageNumbers(pdf)).toEqual([]);
    });
  });

  test("keeps the shape of a landscape, a portrait and a panorama inside the margins", async () => {
    const { generatePdf } = await createFixture({ files: await createCodedFiles(3, MIXED_SIZES) });

    const images = (await generatePdf()).pages.flatMap((page) => page.images);

    expect(images.map((image) => image.width / image.height)).toEqual(
      MIXED_SIZES.map(({ width, height }) => expect.closeTo(width / height, 1)),
    );
    expect(images.filter((image) => image.left < 40 || image.right > PAPER_DIMENSIONS.a4.width - 40)).toEqual([]);
  });

  test("prints two identical photos on one page", async () => {
    const [file] = await createCodedFiles(1);
    const { app, photos, setFields, generatePdf } = await createFixture({ files: [file] });
    const copy = { ...photos[0], id: crypto.randomUUID() };
    app.photoStore.putRecords([copy]);
    setFields({ photoOrder: [photos[0].id, copy.id] });

    expect(listPrintedPhotos(await generatePdf())).toEqual(listExpectedPhotos([1, 1]));
  });

  test("embeds no EXIF segment", async () => {
    const files = await createCodedFiles(2);
    const { generateRevision, readRevision } = await createFixture({ files });

    const bytes = await readRevision(await generateRevision());

    expect(Buffer.from(files[0].bytes).includes("Exif")).toBe(true);
    expect(Buffer.from(bytes).includes("Exif")).toBe(false);
  });

  test("prints a heading above its photo and bookmarks it, without adding a page", async () => {
    const { setEntry, generatePdf } = await createFixture({ photoCount: 4 });
    setEntry(0, { heading: "北側" });
    setEntry(3, { heading: "West slope" });

    const { pages, bookmarks } = await generatePdf();

    expect(pages).toHaveLength(2);
    expect(findRun(pages[1], "West slope").top).toBeGreaterThan(findRun(pages[1], "CL-12-3").bottom);
    expect(findRun(pages[1], "West slope").bottom).toBeLessThan(pages[1].images[1].top);
    expect(bookmarks).toEqual([
      { title: "北側", pageNumber: 1 },
      { title: "West slope", pageNumber: 2 },
    ]);
  });

  test("draws markup as vectors and leaves the photo's pixels alone", async () => {
    const { setEntry, generatePdf } = await createFixture({ photoCount: 1 });
    setEntry(0, { shapes: [{ kind: "arrow", color: "red", start: { x: 0, y: 0 }, end: { x: 0.5, y: 0.5 } }] });

    const [page] = (await generatePdf()).pages;

    expect(page.strokeColors).toContain(MARKUP_PALETTE.red.stroke);
    expect(page.images.map(readSerialNumber)).toEqual([1]);
  });
});

describe("photos", () => {
  test("follow the draft's order", async () => {
    const { photos, editDraft, generatePdf } = await createReportFixture({ printHtml });
    editDraft((report) => movePhoto(report, photos[2].id, 0));

    expect(listPrintedPhotos(await generatePdf())).toEqual(listExpectedPhotos([3, 1, 2]));
  });

  test("print upright when the file has an EXIF rotation", async () => {
    const upright = await createCodedImage(7).png().toBuffer();
    const bytes = await sharp(upright).rotate(-90).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { generatePdf } = await createReportFixture({ printHtml, files: [{ name: "rotated.jpg", bytes }] });

    const [image] = (await generatePdf()).pages[0].images;

    expect(readSerialNumber(image)).toBe(7);
    expect(image.width / image.height).toBeCloseTo(4 / 3);
  });

  test("are not stretched after another app has cropped them", async () => {
    const { app, photos, generatePdf } = await createReportFixture({ printHtml, photoCount: 1 });
    app.photoStore.updateRecord(photos[0].id, { width: 96, height: 96 });

    const [image] = (await generatePdf()).pages[0].images;

    expect(image.width / image.height).toBeCloseTo(4 / 3);
  });
});

describe("the first page", () => {
  test("has the letterhead, the job details and the description above the photo", async () => {
    const { app, setFields, generatePdf } = await createReportFixture({ printHtml, photoCount: 1 });
    const fields = { title: "Roof inspection", client: "Alder Court", address: "18 Alder Court", description: "Hail" };
    setFields({ ...fields, jobDate: "2026-05-09" });
    app.businessProfileStore.updateState({ name: "Sample Adjusting", contact: "555-0100" });

    const [{ textRuns, images }] = (await generatePdf()).pages;

    expect(textRuns.filter((run) => run.bottom < images[0].top).map((run) => run.text)).toEqual(
      expect.arrayContaining([...Object.values(fields), "May 9, 2026", "Sample Adjusting", "555-0100"]),
    );
  });

  test("has the logo, with its transparent pixels white", async () => {
    const { pickLogo, generatePdf } = await createReportFixture({ printHtml, photoCount: 1 });
    await pickLogo(
      await sharp({ create: { width: 90, height: 30, channels: 4, background: "#0000" } })
        .png()
        .toBuffer(),
    );

    const [logo, photo] = (await generatePdf()).pages[0].images;

    expect(logo.getColor(0.5, 0.5)).toEqual([255, 255, 255]);
    expect(logo.width / logo.height).toBeCloseTo(3, 1);
    expect(logo.bottom).toBeLessThan(photo.top);
  });
});

describe("options", () => {
  test("by default, a later page has the running header, the number, the time and the page number", async () => {
    const { generatePdf } = await createReportFixture({ printHtml });

    const { title, pages } = await generatePdf();

    expect(title).toBe("Roof A");
    expect(pages[1].text.replace(/\s+/g, " ")).toBe("Roof A CL-12 CL-12-3 May 12, 2026, 9:02 AM Page 2 of 2");
  });

  test("the name and the coordinates can replace the time", async () => {
    const { setOptions, generatePdf } = await createReportFixture({ printHtml, photoCount: 1 });
    setOptions({ showCaptureTime: false, showPhotoName: true, showCoordinates: true });

    expect((await generatePdf()).pages[0].text).toContain("CL-12-1 photo-1 · 39.73920, -104.99030");
  });

  test("a blank reference prints the index alone", async () => {
    const { setFields, generatePdf } = await createReportFixture({ printHtml });
    setFields({ referenceNumber: " " });

    const printedPhotos = listPrintedPhotos(await generatePdf(), /^\d$/);

    expect(printedPhotos.map((photo) => photo.photoNumber)).toEqual(["1", "2", "3"]);
  });

  test("a cover page precedes the photos", async () => {
    const { setOptions, generatePdf } = await createReportFixture({ printHtml });
    setOptions({ hasCoverPage: true });

    const { pages } = await generatePdf();

    expect(pages.map((page) => page.images.length)).toEqual([0, 2, 1]);
    expect(pages[0].text).toContain("Roof A");
  });

  test("the photo log lists each original's name, time and SHA-256 over several pages", async () => {
    const files = await createCodedFiles(40);
    const { setOptions, generateRevision, readRevision } = await createReportFixture({ printHtml, files });
    setOptions({ hasPhotoLog: true, paperSize: "letter" });

    const revision = await generateRevision();
    const pdf = await readPdf(await readRevision(revision));

    const logText = pdf.pages
      .slice(20)
      .map((page) => page.text.replace(/\s+/g, " "))
      .join(" ");
    for (const [index, { name, bytes }] of files.entries()) {
      const time = `2026-05-12 09:${String(index).padStart(2, "0")}:00 -06:00`;
      const sha256 = await computeSha256(bytes);
      expect(logText).toContain(`CL-12-${index + 1} ${name} ${time} SHA-256 ${sha256}`);
    }
    expect(pdf.pages).toHaveLength(revision.pageCount);
    expect(findOverflowingPageNumbers(pdf)).toEqual([]);
  });

  test("the photo log has the current hash of a photo that another app has edited", async () => {
    const [file, editedFile] = await createCodedFiles(2);
    const { app, photos, setOptions, generatePdf } = await createReportFixture({ printHtml, files: [file] });
    await editAsset(app, photos[0], editedFile.bytes);
    setOptions({ hasPhotoLog: true });

    expect((await generatePdf()).pages[1].text).toContain(await computeSha256(editedFile.bytes));
  });
});
