import { createJpegFiles } from "@/test/images";
import { readTags } from "@/test/jpeg-fixtures";
import { expect, test } from "./support/fixtures";
import { listAssetNames, readAssetByName } from "./support/photo-library";

const DESCRIPTION = "Roof <hail> & سقف 屋根";

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.createFolder("Roof A", await createJpegFiles(1));
  await app.pressButtons("photo-1", "Edit");
  await app.getField("Description").fill(DESCRIPTION);
  await app.pressButtons("Save", "Embed metadata");
});

test("embedding replaces the library's photo with one that holds the description", async ({ app }) => {
  await expect(app.page.getByRole("dialog")).toContainText(DESCRIPTION);
  await app.pressButtons("Save new version", "Allow");
  await expect(app.getButton("Metadata embedded")).toBeVisible();
  expect(await listAssetNames(app)).toEqual(["photo-1.jpg"]);
  const { iptc, xmp } = readTags(await readAssetByName(app, "photo-1.jpg"));
  expect([iptc["Caption/Abstract"].description, xmp.description.description]).toEqual([DESCRIPTION, DESCRIPTION]);
});

test("a failed embedding offers a retry", async ({ app }) => {
  await app.setControls({ librarySaveMode: "fail" });
  await app.pressButtons("Save new version");
  await expect(app.getText(/could not be saved to your library/)).toBeVisible();
  await app.setControls({ librarySaveMode: "succeed" });
  await app.pressButtons("Try again", "Allow");
  await expect(app.getButton("Metadata embedded")).toBeVisible();
});
