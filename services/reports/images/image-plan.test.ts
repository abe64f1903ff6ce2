import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { createReportFixture, setUpChromiumPrinter } from "@/test/report-fixtures";
import { createCodedFiles, createNoiseFiles } from "@/test/report-photos";
import { findByteLimit, MAX_PDF_BYTES, planImages } from "./image-plan";
import { createPreparedImageCache } from "./prepared-image-cache";

const printHtml = setUpChromiumPrinter();

const CAMERA_SIZE = { width: 4032, height: 3024 };

test.each([
  [20, "email", 300],
  [120, "email", 170],
  [200, "email", 135],
  [200, "print", 300],
])("%i photos for %s are planned at %i dpi, within the budget", (photoCount, quality, expectedDpi) => {
  const plan = planImages(Array(photoCount).fill(CAMERA_SIZE), quality);

  expect(plan.dpi).toBe(expectedDpi);
  expect(plan.estimatedPdfBytes).toBeLessThanOrEqual(MAX_PDF_BYTES[quality]);
});

describe("findByteLimit", () => {
  test("sets no limit when the images fit", () => {
    expect(findByteLimit([10, 50, 40], 100)).toBe(Infinity);
  });

  test("gives the large images what the small ones leave", () => {
    expect(findByteLimit([90, 10, 80], 100)).toBe(45);
  });
});

test.each(["a4", "letter"])("a short report has at least 300 dpi on %s paper", async (paperSize) => {
  const files = await createCodedFiles(3, [
    { width: 3000, height: 1000 },
    { width: 1500, height: 2000 },
    { width: 2000, height: 1500 },
  ]);
  const { setOptions, generatePdf } = await createReportFixture({ printHtml, files });
  setOptions({ paperSize });

  const images = (await generatePdf()).pages.flatMap((page) => page.images);

  expect(Math.min(...images.map((image) => (image.pixelWidth / image.width) * 72))).toBeGreaterThanOrEqual(299.5);
});

test.each(["succeed", "dropMarkers"])(
  "photos that compress badly fill the Email budget without exceeding it, with printMode %s",
  { timeout: 180_000 },
  async (printMode) => {
    const files = await createNoiseFiles(20, { width: 1800, height: 1350 });
    const { app, generateRevision } = await createReportFixture({ printHtml, files, controls: { printMode } });
    const renderPdf = vi.spyOn(app.platform.printer, "renderPdf");

    const { bytes } = await generateRevision();

    expect(bytes).toBeLessThanOrEqual(MAX_PDF_BYTES.email);
    expect(bytes).toBeGreaterThan(MAX_PDF_BYTES.email * 0.7);
    expect(Math.max(...renderPdf.mock.calls.map(([html]) => html.length))).toBeLessThan(5_000_000);
  },
);

test("a Print image that exceeds its share keeps its resolution", async () => {
  const size = { width: 900, height: 600 };
  const { app, photos } = await createReportFixture({ files: await createNoiseFiles(1, size) });
  const imageCache = createPreparedImageCache({ ...app.platform, ...app });
  const image = await imageCache.prepareImage(
    photos[0],
    planImages(photos, "print"),
    app.tempFileService.acquireLease(),
  );
  const byteLimit = Math.floor(image.byteSize / 2);

  const reducedImage = await image.reduceToLimit(byteLimit);

  expect(reducedImage.byteSize).toBeLessThanOrEqual(byteLimit);
  expect(await sharp(await reducedImage.readBytes()).metadata()).toMatchObject(size);
});
