import { createJpegFiles } from "@/test/images";
import { expect, test } from "./support/fixtures";

test("an empty folder shows the photo that was taken while it was behind the camera", async ({ app }) => {
  await app.launchApp();
  await app.createFolder("Roof A");

  await app.pressButtons("Camera", "Open camera", "Take photo");
  await expect(app.getButton("Last photo: Roof A_001")).toBeEnabled();
  await app.pressButtons("End session");

  await expect(app.getPhotoTiles()).toHaveText(["Roof A_001"]);
});

test("the empty Reports tab shows the draft that was created in front of it", async ({ app }) => {
  await app.launchApp({ tier: "personal" });
  await app.createFolder("Roof A", await createJpegFiles(1));
  await app.pressButtons("Back");
  await app.openTab("Reports");

  await app.pressButtons("New report", "Roof A");
  await app.getField("Title").fill("Hail claim");
  await app.pressButtons("Back");

  await expect(app.getButton(/^Hail claim/)).toBeVisible();
});

test("the empty Reports tab shows the draft that was created from a folder", async ({ app }) => {
  await app.launchApp({ tier: "personal" });
  await app.openTab("Reports");
  await app.openTab("Folders");
  await app.createFolder("Roof A", await createJpegFiles(1));

  await app.pressButtons("Report");
  await app.getField("Title").fill("Hail claim");
  await app.pressButtons("Back", "Back");
  await app.openTab("Reports");

  await expect(app.getButton(/^Hail claim/)).toBeVisible();
});
