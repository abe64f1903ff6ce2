import sharp from "sharp";
import { createJpeg, createJpegFiles } from "@/test/images";
import { expect, test } from "./support/fixtures";
import { listAssetNames } from "./support/photo-library";

async function scanFiles(app, tabName, files) {
  await app.launchApp();
  await app.createFolder("Roof A", files);
  await app.pressButtons("Back");
  await app.openTab("Cleanup");
  await app.openTab(tabName);
  await app.pressButtons("Scan photos");
}

async function scanResizedCopy(app) {
  const files = await createJpegFiles(2);
  const resizedCopy = { name: "small.jpg", bytes: await sharp(files[0].bytes).resize(320).toBuffer() };
  await scanFiles(app, "Duplicates", [resizedCopy, ...files]);
}

function getCard({ page }, name) {
  return page.getByRole("group", { name, exact: true });
}

test("acceptance 06 a photo and its resized copy form one group with the larger as keeper", async ({ app }) => {
  await scanResizedCopy(app);
  await expect(app.getText("Group 1 of 1")).toBeVisible();
  await expect(app.page.getByRole("group")).toHaveText([/photo-1.*Keeper/, /small.*Smaller copy/]);
});

test("a selected copy is deleted only when the system prompt is allowed", async ({ app }) => {
  await scanResizedCopy(app);
  await app.pressButtons(/^Delete 1 photo/, "Delete from this device", "Don’t allow", "OK");
  expect(await listAssetNames(app)).toHaveLength(3);
  await app.pressButtons(/^Delete 1 photo/, "Delete from this device", "Allow");
  await expect(app.getText("No duplicates found")).toBeVisible();
  expect(await listAssetNames(app)).toEqual(["photo-1.jpg", "photo-2.jpg"]);
});

test("keeping the smaller copy does not select the larger photo", async ({ app }) => {
  await scanResizedCopy(app);
  await app.pressButtons("Keep this one");
  await expect(getCard(app, "small")).toContainText("Keeper");
  await expect(getCard(app, "photo-1").getByRole("checkbox")).not.toBeChecked();
});

test("picking the best shot of a burst deletes the rest", async ({ app }) => {
  const frames = ["00.100", "00.900", "01.700", "09.000"].map(async (seconds, index) => ({
    name: `frame-${index + 1}.jpg`,
    bytes: await createJpeg({ takenAt: `2026-05-12T09:00:${seconds}-06:00` }),
  }));
  await scanFiles(app, "Bursts", await Promise.all(frames));
  await expect(app.getButton(/^Delete 0 photos/)).toBeDisabled();
  await getCard(app, "frame-2").getByRole("button", { name: "Keep this one" }).click();
  await app.pressButtons(/^Delete 2 photos/, "Delete from this device", "Allow");
  await expect(app.getText("No bursts found")).toBeVisible();
  expect(await listAssetNames(app)).toEqual(["frame-2.jpg", "frame-4.jpg"]);
});
