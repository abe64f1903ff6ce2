import { MARKUP_PALETTE } from "@/services/reports/markup-geometry";
import { listExpectedPhotos, listPrintedPhotos } from "@/test/report-assertions";
import { createCodedFiles } from "@/test/report-photos";
import { expect, test } from "./support/fixtures";
import { expectPhotoOrder, generatePdf, getCaptionField, openBuilder, openFolder } from "./support/report-steps";

/** The steps are small, because in a browser gesture-handler drops each move that crosses the dragged view's edge. */
async function moveMouseTo(locator, xFraction = 0.5, yFraction = 0.5) {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().mouse.move(x + width * xFraction, y + height * yFraction, { steps: 40 });
}

test("report captions: Enter, Next, same as previous and a recent phrase", async ({ app, page }) => {
  await openBuilder(app);

  await getCaptionField(app, 1).click();
  await page.keyboard.type("Hail strike\n");
  await expect(getCaptionField(app, 2)).toBeFocused();
  await app.pressButtons("Same as previous", "Next");
  await expect(getCaptionField(app, 3)).toBeFocused();
  await page.keyboard.type("Ridge:");
  await app.pressButtons("Hail strike");
  await expect(getCaptionField(app, 3)).toBeFocused();
  await page.keyboard.type("s\n");

  await expect(getCaptionField(app, 1)).toHaveValue("Hail strike");
  await expect(getCaptionField(app, 2)).toHaveValue("Hail strike");
  await expect(getCaptionField(app, 3)).toHaveValue("Ridge: Hail strikes");
  await expect(app.getButton("Generate")).toBeVisible();
});

test("report captions: typed text that same as previous replaces can be restored", async ({ app }) => {
  await openBuilder(app, 2);
  await getCaptionField(app, 1).fill("Hail strike");
  await getCaptionField(app, 2).fill("Gutter");

  await app.pressButtons("Same as previous", "Undo");

  await expect(getCaptionField(app, 2)).toHaveValue("Gutter");
});

test("report captions: apply to a selection, and undo", async ({ app, page }) => {
  await openBuilder(app);
  await getCaptionField(app, 3).fill("Gutter");
  await getCaptionField(app, 1).fill("Hail strike");

  await app.pressButtons("Apply to…");
  await page.getByRole("checkbox", { name: "photo-3" }).click();
  await app.pressButtons("Apply to 1 photo");

  await expect(getCaptionField(app, 3)).toHaveValue("Hail strike");
  await app.pressButtons("Undo");
  await expect(getCaptionField(app, 3)).toHaveValue("Gutter");
  await expect(getCaptionField(app, 2)).toHaveValue("");
});

test("report captions: text over the limit is counted, kept and named", async ({ app }) => {
  await openBuilder(app, 1);

  await getCaptionField(app, 1).fill("x".repeat(501));
  await app.pressButtons("Done", "Generate");

  await expect(app.getText("The caption of photo CL-12-1 is too long.")).toBeVisible();
  await expect(app.getText("501/500")).toBeVisible();
});

test("report fields stay in view on a small phone when a keyboard shortens the screen", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openBuilder(app, 14);
  await app.getField("Description").click();
  await page.setViewportSize({ width: 320, height: 310 });
  await expect(app.getField("Description")).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 320, height: 568 });
  await getCaptionField(app, 1).click();
  await page.setViewportSize({ width: 320, height: 310 });
  for (let index = 1; index <= 14; index++) {
    await expect(getCaptionField(app, index)).toBeFocused();
    await expect(getCaptionField(app, index)).toBeInViewport({ ratio: 1 });
    await page.keyboard.press("Enter");
  }
});

test("report draft survives a restart", async ({ app }) => {
  await openBuilder(app);
  await getCaptionField(app, 2).fill("Dented gutter");

  await app.relaunchApp();
  await app.pressButtons(/^Roof inspection/, "Report", "Continue the draft");

  await expect(getCaptionField(app, 2)).toHaveValue("Dented gutter");
});

test("report order: a drag changes the PDF", async ({ app, page }) => {
  await openBuilder(app, 4);
  await app.pressButtons("Reorder");
  const tile = app.getButton("1. photo-1");
  await tile.hover();
  const { width } = await tile.boundingBox();

  await page.mouse.down();
  // The tile grows when the long press starts the drag.
  await expect.poll(async () => (await tile.boundingBox()).width).toBeGreaterThan(width * 1.05);
  const targetTile = app.getButton("3. photo-3");
  const { x: targetX } = await targetTile.boundingBox();
  await moveMouseTo(targetTile);
  // The grid handles a move on a later frame, and then shifts the tile under the pointer.
  await expect.poll(async () => (await targetTile.boundingBox()).x).toBeLessThan(targetX - width / 2);
  await page.mouse.up();
  await expect(app.getButton("3. photo-1")).toBeVisible();
  await app.pressButtons("Done");

  expect(listPrintedPhotos(await generatePdf(app))).toEqual(listExpectedPhotos([2, 3, 1, 4]));
});

test("report order: move to a position, then sort", async ({ app }) => {
  await openBuilder(app);

  await app.pressButtons("Actions for photo-1", "Move to position");
  await app.getField("Position").fill("4");
  await app.getField("Position").press("Enter");
  await expect(app.getText("Enter a number from 1 to 3.")).toBeVisible();
  await app.getField("Position").fill("3");
  await app.pressButtons("Move");
  await expectPhotoOrder(app, [2, 3, 1]);

  await app.pressButtons("Sort", "By name");
  await expectPhotoOrder(app, [1, 2, 3]);
});

test("report photos: start from a selection, include one and leave one out", async ({ app, page }) => {
  await openFolder(app, 4);
  await app.selectPhotos("photo-2", "photo-4");
  await app.pressButtons("Report");
  await app.getField("Reference number").fill("CL-12");
  await expectPhotoOrder(app, [2, 4]);

  await app.pressButtons("Choose photos");
  await page.getByRole("checkbox", { name: "photo-3" }).click();
  await app.pressButtons("Done", "Actions for photo-2", "Leave out");

  await expectPhotoOrder(app, [3, 4]);
});

test("report of more than 200 photos splits into parts whose numbers run on", async ({ app }) => {
  test.slow();
  await openBuilder(app, 202);

  await app.pressButtons("Generate", "Split into parts", "OK");
  await expect(app.getText(/^100 pages/)).toBeVisible();
  await app.relaunchApp("/reports");
  await app.pressButtons(/^CL-12 Roof inspection \(part 2\)/);

  expect(listPrintedPhotos(await generatePdf(app))).toEqual([
    { pageNumber: 1, serialNumber: 201, photoNumber: "CL-12-201" },
    { pageNumber: 1, serialNumber: 202, photoNumber: "CL-12-202" },
  ]);
});

test("report markup prints, without the shape that was undone", async ({ app, page }) => {
  await openBuilder(app, 1);
  await app.pressButtons("Mark up photo CL-12-1");
  const canvas = page.getByTestId("markup-canvas");

  for (const [shape, color] of [
    ["Arrow", "Red"],
    ["Ellipse", "Yellow"],
    ["Box", "Blue"],
  ]) {
    await page.getByRole("radio", { name: shape }).click();
    await page.getByRole("radio", { name: color }).click();
    await moveMouseTo(canvas, 0.2, 0.2);
    await page.mouse.down();
    await moveMouseTo(canvas, 0.7, 0.8);
    await page.mouse.up();
  }
  await app.pressButtons("Undo", "Done");

  const [{ strokeColors }] = (await generatePdf(app)).pages;
  expect(strokeColors).toEqual(expect.arrayContaining([MARKUP_PALETTE.red.stroke, MARKUP_PALETTE.yellow.stroke]));
  expect(strokeColors).not.toContain(MARKUP_PALETTE.blue.stroke);
});

test("report heading, job details and business profile reach the PDF", async ({ app, page }) => {
  await openBuilder(app, 1);
  await app.pressButtons("Actions for photo-1", "Section heading");
  await page.getByRole("dialog").getByRole("textbox").fill("North slope");
  await app.pressButtons("Save", /^Job details/);
  await app.getField("Client").fill("Alder Court Association");
  await app.pressButtons(/^Business profile/);
  await app.getField("Business name").fill("Sample Adjusting");
  await app.pressButtons("Choose a logo");
  await app.pickFiles(await createCodedFiles(1));
  await expect(app.getButton("Remove logo")).toBeVisible();
  await app.pressButtons("Done", "Done");

  const { author, bookmarks, pages } = await generatePdf(app);

  expect(author).toBe("Sample Adjusting");
  expect(bookmarks).toEqual([{ title: "North slope", pageNumber: 1 }]);
  expect(pages[0].text).toContain("Alder Court Association");
  expect(pages[0].images).toHaveLength(2);
});

test("report options change the estimate and are remembered", async ({ app, page }) => {
  await openBuilder(app);
  await expect(app.getText(/^2 pages · US Letter · about/)).toBeVisible();

  await app.pressButtons(/^Options/);
  await page.getByRole("switch", { name: "Cover page" }).click();
  await page.getByRole("radio", { name: "A4" }).click();
  await app.pressButtons("Done", "Back", "Report", "New report");

  await expect(app.getText(/^3 pages · A4 · about/)).toBeVisible();
});
