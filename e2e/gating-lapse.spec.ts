import { millisecondsInDay } from "date-fns/constants";
import { expect, test } from "./support/fixtures";
import {
  changeStoreTier,
  createFixedDateControls,
  getAd,
  getPaywall,
  launchInFolder,
  PIN_BUTTONS,
  returnAfterDays,
  START_TRIAL,
} from "./support/tiers";

test("gating a trial gives notice in its last 3 days and ends without a restart", async ({ app, page }) => {
  await page.clock.install();
  await app.launchApp(createFixedDateControls());
  await app.pressButtons("Vault Personal", START_TRIAL, "Back");

  await page.clock.fastForward(11 * millisecondsInDay);
  await expect(app.getText("Your Pro trial ends on May 15, 2030.")).toBeVisible();
  await page.clock.fastForward(3 * millisecondsInDay);

  await expect(getAd(app)).toBeVisible();
  await app.pressButtons("Vault Personal");
  await expect(getPaywall(app)).toBeVisible();
  await expect(app.getButton(START_TRIAL)).toHaveCount(0);
});

test("gating an offline subscription has 14 days of grace and returns on reconnect", async ({ app }) => {
  await app.launchApp(createFixedDateControls());
  await app.pressButtons("Vault Personal", "Subscribe to Personal", "Back");
  await app.setControls({ isOnline: false });

  await returnAfterDays(app, 31);
  await expect(app.getText("Personal stays on until Jun 14, 2030.")).toBeVisible();
  await expect(app.getButton("Vault")).toBeVisible();
  await returnAfterDays(app, 14);
  await expect(app.getButton("Vault Personal")).toBeVisible();
  await app.setControls({ isOnline: true });

  await expect(app.getButton("Vault")).toBeVisible();
});

test("gating a lapse keeps the open draft and still shares the saved PDF", async ({ app }) => {
  await launchInFolder(app, { tier: "personal" });
  await app.pressButtons("Report", "Generate");
  const originalPdf = await app.receiveFile();
  await app.pressButtons("Edit");
  await app.getField("Reference number").fill("CL-12");

  await changeStoreTier(app, "free");
  await expect(app.getText("Your draft is saved.")).toBeVisible();
  await expect(app.getButton("Generate")).toHaveCount(0);
  await app.relaunchApp("/reports");
  await app.pressButtons(/Revision 1/, "Share");
  expect((await app.receiveFile()).bytes.equals(originalPdf.bytes)).toBe(true);
  await app.pressButtons("Edit", "Subscribe to Personal");

  await expect(app.getField("Reference number")).toHaveValue("CL-12");
});

test("gating a report that is printing when the tier ends is delivered", async ({ app }) => {
  await launchInFolder(app, { tier: "personal", printMode: "hang" });
  await app.pressButtons("Report", "Generate");
  await expect(app.getText("Generating PDF")).toBeVisible();

  await changeStoreTier(app, "free");
  await expect(app.getText("Your draft is saved.")).toBeVisible();
  await app.setControls({ printMode: "succeed" });

  expect((await app.receiveFile()).name).toBe("Roof A.pdf");
  await app.pressButtons("Edit", "Subscribe to Personal");
  await expect(app.getButton("Generate")).not.toHaveAttribute("aria-busy", "true");
});

test("gating a lapse keeps a watermark text that was being typed", async ({ app }) => {
  await launchInFolder(app, { tier: "pro" });
  await app.pressButtons("More", "Watermark");
  await app.getField("Watermark text").fill("Alder Roofing");

  await changeStoreTier(app, "free");
  await expect(app.getButton("Apply to 3 photos")).toHaveCount(0);
  await app.pressButtons("Subscribe to Pro");

  await expect(app.getField("Watermark text")).toHaveValue("Alder Roofing");
});

test.describe("gating a lapse while tags are being typed", () => {
  function readEditedPhoto(page) {
    return page.evaluate(() => shotDocket.stores.photoStore.listRecords().find((photo) => photo.notes));
  }

  test.beforeEach(async ({ app }) => {
    await launchInFolder(app, { tier: "personal" });
    await app.pressButtons("photo-1", "Edit");
    await app.getField("Notes").fill("North slope");
    await app.getField("Add tags").fill("hail, gutter");
    await changeStoreTier(app, "free");
    await expect(app.getButton("Add tags Personal")).toBeVisible();
  });

  test("saves the tags after a purchase", async ({ app, page }) => {
    await app.pressButtons("Save", "Subscribe to Personal");

    await expect(app.getHeading("photo-1")).toBeVisible();
    expect(await readEditedPhoto(page)).toMatchObject({ notes: "North slope", tags: ["hail", "gutter"] });
  });

  test("saves the other fields once the new tags are removed", async ({ app, page }) => {
    await app.pressButtons("Remove tag hail", "Remove tag gutter", "Save");

    await expect(app.getHeading("photo-1")).toBeVisible();
    expect(await readEditedPhoto(page)).toMatchObject({ notes: "North slope", tags: [] });
  });
});

test("gating the vault opens and moves photos out after a lapse", async ({ app }) => {
  const folderRoute = await launchInFolder(app, { tier: "personal", deletePromptMode: "allow" });
  await app.selectPhotos("photo-2");
  await app.pressButtons("More", "Move to vault", ...PIN_BUTTONS, ...PIN_BUTTONS, "Move to vault", "OK");
  await changeStoreTier(app, "free");
  await expect(getAd(app)).toBeVisible();

  await app.pressButtons("Back", "Vault", ...PIN_BUTTONS, "photo-2", "Move out");
  await expect(app.getText("The vault is empty")).toBeVisible();

  await app.relaunchApp(folderRoute);
  await expect(app.getPhotoTiles()).toHaveCount(3);
});
