import { readFile } from "node:fs/promises";
import { PRINT_TIMEOUT_MS } from "@/services/reports/pdf/print-queue";
import { listExpectedPhotos, listPrintedPhotos } from "@/test/report-assertions";
import { expect, test } from "./support/fixtures";
import { generatePdf, getCaptionField, openBuilder, receivePdf } from "./support/report-steps";

test("acceptance 04 a report of five captioned photos is a 3-page PDF in a share sheet", async ({ app, page }) => {
  const indexes = [1, 2, 3, 4, 5];
  await openBuilder(app, 5);
  await getCaptionField(app, 1).click();
  for (const index of indexes) {
    await expect(getCaptionField(app, index)).toBeFocused();
    await page.keyboard.type(`Slope ${index}\n`);
  }

  await app.pressButtons("Generate");
  await expect(page.getByRole("dialog", { name: "System share sheet" })).toContainText("CL-12 Roof inspection.pdf");
  const pdf = await receivePdf(app);

  expect(listPrintedPhotos(pdf)).toEqual(listExpectedPhotos(indexes));
  expect(pdf.pages.map(({ text }) => text.match(/Slope \d/g))).toEqual([
    ["Slope 1", "Slope 2"],
    ["Slope 3", "Slope 4"],
    ["Slope 5"],
  ]);
});

test("report without photos is blocked", async ({ app, page }) => {
  await openBuilder(app, 1);

  await app.pressButtons("Choose photos", "Select none", "Done", "Generate");

  await expect(page.getByRole("dialog")).toContainText("Add photos first");
});

test("report names a missing photo and continues without it", async ({ app, page }) => {
  await openBuilder(app);
  await page.evaluate(() => {
    const { photoLibrary } = shotDocket.device;
    return photoLibrary.removeAsset(
      photoLibrary.listAllAssets().find((asset) => asset.fileName === "photo-2.jpg").assetId,
    );
  });

  await app.pressButtons("Generate");
  await expect(page.getByRole("dialog", { name: "Some photos cannot be printed" })).toContainText("photo-2");
  await app.pressButtons("Continue without them");

  expect(listPrintedPhotos(await receivePdf(app))).toEqual(listExpectedPhotos([1, 3]));
});

test("report warns before a new revision moves a number", async ({ app, page }) => {
  await openBuilder(app, 2);
  await generatePdf(app);

  await app.pressButtons("Edit", "Actions for photo-1", "Leave out", "Generate");
  await expect(page.getByRole("dialog", { name: "Photo numbers will change" })).toContainText("CL-12-2 → CL-12-1");
  await app.pressButtons("Generate anyway");

  expect(listPrintedPhotos(await receivePdf(app))).toEqual(listExpectedPhotos([2]));
  await app.pressButtons("Revisions", /^Revision 1/, "Share");
  expect(listPrintedPhotos(await receivePdf(app))).toEqual(listExpectedPhotos([1, 2]));
});

test("report generation can be cancelled, and leaves a draft", async ({ app, page }) => {
  await openBuilder(app);
  await app.setControls({ printMode: "hang" });

  await app.pressButtons("Generate");
  await expect(page.getByRole("progressbar", { name: "Generating PDF" })).toContainText("3 of 3");
  await app.pressButtons("Cancel", "Back", "Back");
  await app.openTab("Reports");

  await expect(app.getButton(/^CL-12 Roof inspection.*Draft$/)).toBeVisible();
});

test("report generation times out when the print engine hangs, and can be retried", async ({ app, page }) => {
  await page.clock.install();
  await openBuilder(app);
  await app.setControls({ printMode: "hang" });

  await app.pressButtons("Generate");
  await expect(app.getText("3 of 3")).toBeVisible();
  await page.clock.fastForward(PRINT_TIMEOUT_MS);
  await expect(app.getText("print engine stopped responding")).toBeVisible();
  await app.setControls({ printMode: "succeed" });
  await app.pressButtons("OK");

  expect((await generatePdf(app)).pages).toHaveLength(2);
});

test("report generation on a full disk gives an error and keeps the draft", async ({ app }) => {
  await openBuilder(app);
  await getCaptionField(app, 1).fill("Ridge");
  await app.setControls({ diskCapacityBytes: 0 });

  await app.pressButtons("Done", "Generate", "Clear cache and continue");
  await expect(app.getText("There is not enough free space")).toBeVisible();
  await app.pressButtons("OK");

  await expect(getCaptionField(app, 1)).toHaveValue("Ridge");
});

test("report preview draws the PDF, counts its pages and zooms", async ({ app, page }) => {
  await openBuilder(app, 9);
  await generatePdf(app);
  const viewer = page.getByRole("document", { name: "CL-12 Roof inspection" });
  const getCanvasWidth = () =>
    viewer
      .locator("canvas")
      .first()
      .evaluate((canvas) => canvas.width);
  await expect(app.getText("Page 1 of 5")).toBeVisible();
  const initialWidth = await getCanvasWidth();

  await viewer.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  await expect(app.getText("Page 5 of 5")).toBeVisible();
  await app.pressButtons("Zoom in");

  await expect.poll(getCanvasWidth).toBeGreaterThan(initialWidth * 1.5);
});

test("report is delivered as the same file by Share, Email, Print and Save", async ({ app, page }) => {
  await openBuilder(app, 1);
  await app.pressButtons("Generate");
  const expectedFile = await app.receiveFile();

  for (const [buttonName, sheetText] of [
    ["Share", "System share sheet"],
    ["Email", "Subject: Photo report: CL-12 Roof inspection"],
    ["Print", "System print sheet"],
  ]) {
    await app.pressButtons(buttonName);
    await expect(app.getText(sheetText)).toBeVisible();
    expect(await app.receiveFile()).toEqual(expectedFile);
  }
  const [download] = await Promise.all([page.waitForEvent("download"), app.pressButtons("Save")]);
  expect({ name: download.suggestedFilename(), bytes: await readFile(await download.path()) }).toEqual(expectedFile);
});

test("report on the Reports tab can be shared again, duplicated and deleted", async ({ app }) => {
  const menuButton = app.getButton("Actions for CL-12 Roof inspection");
  await openBuilder(app);
  await generatePdf(app);
  await app.relaunchApp("/reports");

  await menuButton.click();
  await app.pressButtons("Share");
  expect((await receivePdf(app)).pages).toHaveLength(2);

  await menuButton.click();
  await app.pressButtons("Duplicate");
  await app.getField("Title").fill("Second visit");
  await app.pressButtons("Back");
  await expect(app.getButton(/^CL-12 Roof inspection.*Revision 1$/)).toBeVisible();

  await menuButton.click();
  await app.pressButtons("Delete", "Delete");
  await expect(menuButton).toBeHidden();
  await expect(app.getButton(/^CL-12 Second visit.*Draft$/)).toBeVisible();
});
