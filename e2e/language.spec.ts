import { readPdf } from "@/test/pdf-reader";
import { createTranslator } from "@/test/translations";
import { expect, test } from "./support/fixtures";

/** Ends in the session's folder, which holds two photos. */
async function captureSession(app, t, folderName) {
  await app.installApp({ tier: "personal" });
  await app.pressButtons(t("common.continue"), t("onboarding.finish"), t("sessions.start"));
  await app.getField(t("folders.name")).fill(folderName);
  await app.pressButtons(t("sessions.openCamera"), t("camera.shutter"), t("camera.shutter"));
  await expect(app.getButton(t("camera.lastPhoto", { name: `${folderName}_002` }))).toBeEnabled();
  await app.pressButtons(t("sessions.end"));
  await expect(app.getPhotoTiles()).toHaveText([`${folderName}_001`, `${folderName}_002`]);
}

async function generatePageText(app, t, caption) {
  await app.pressButtons(t("reports.report"));
  await app.getField(t("builder.reference")).fill("2024-17");
  await app.getField(t("builder.captionFor", { photoNumber: "2024-17-1" })).fill(caption);
  await app.pressButtons(t("common.done"), t("builder.generate"));
  const { pages } = await readPdf((await app.receiveFile()).bytes);
  expect(pages).toHaveLength(1);
  return pages[0].text.normalize("NFKC").replace(/\s/g, "");
}

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x;
}

test.describe(() => {
  const t = createTranslator("ar");
  test.use({ locale: "ar-AE" });

  test("language: a session becomes a PDF in Arabic", async ({ app }) => {
    await captureSession(app, t, "سقف");

    const text = await generatePageText(app, t, "تلف");

    expect(text).toContain("2024-17-1");
    // A PDF stores right-to-left text in visual order, which a reader may or may not reverse.
    expect(text).toMatch(/تلف|فلت/);
    expect(text).not.toMatch(/[a-z]/i);
  });

  test("language: Arabic mirrors the grid and the header", async ({ app }) => {
    await captureSession(app, t, "سقف");

    expect(await getLeftEdge(app.getPhotoTiles().first())).toBeGreaterThan(
      await getLeftEdge(app.getPhotoTiles().last()),
    );
    expect(await getLeftEdge(app.getButton(t("common.back")))).toBeGreaterThan(
      await getLeftEdge(app.getButton(t("common.more"))),
    );
  });

  test("language: dragging reorders a report's photos in Arabic", async ({ app, page }) => {
    await captureSession(app, t, "سقف");
    await app.pressButtons(t("reports.report"), t("builder.reorder"));
    const row = app.getButton("1. سقف_001");
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();

    await page.mouse.down();
    await expect.poll(async () => (await row.boundingBox()).height).toBeGreaterThan(height * 1.05);
    await page.mouse.move(x + width / 2, y + 1.8 * height, { steps: 20 });
    await expect.poll(async () => (await app.getButton("2. سقف_002").boundingBox()).y).toBeLessThan(y + height / 2);
    await page.mouse.up();

    await expect(app.getButton("2. سقف_001")).toBeVisible();
  });

  test("language: Arabic keeps the keypad's order", async ({ app }) => {
    await app.installApp({ tier: "personal" });

    await app.pressButtons(t("common.continue"), t("onboarding.finish"), t("features.vault.name"));

    expect(await getLeftEdge(app.getButton("1"))).toBeLessThan(await getLeftEdge(app.getButton("3")));
  });
});

test.describe(() => {
  const t = createTranslator("ja");
  test.use({ locale: "ja-JP" });

  test("language: a session becomes a PDF in Japanese", async ({ app }) => {
    await captureSession(app, t, "屋根");

    const text = await generatePageText(app, t, "雹による損傷");

    expect(text).toContain("雹による損傷");
    expect(text).toContain(t("pdf.photoReport"));
  });
});

test.describe(() => {
  test.use({ locale: "sv-SE" });

  test("language: an unsupported device language falls back to English", async ({ app }) => {
    await app.installApp();

    await expect(app.getButton("Continue")).toBeVisible();
  });
});

test("language: the override in Settings survives a relaunch", async ({ app, page }) => {
  const t = createTranslator("de");
  await app.launchApp();
  await app.openTab("Settings");
  await app.pressButtons(/^Language/);

  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(app.getHeading(t("settings.language"))).toBeVisible();
  await app.relaunchApp();

  await expect(app.getHeading(t("folders.title"))).toBeVisible();
});
