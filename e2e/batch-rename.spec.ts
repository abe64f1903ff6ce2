import { createJpegFiles } from "@/test/images";
import { expect, test } from "./support/fixtures";

test("batch rename applies the names that it previews", async ({ app }) => {
  const expectedNames = ["Roof A north_009", "Roof A north_010"];
  await app.launchApp({ tier: "pro" });
  await app.createFolder("Roof A", await createJpegFiles(2));
  await app.pressButtons("More", "Batch rename");
  await app.getField(/pattern/i).fill("{folder} north_{seq}");
  await app.getField("Start number").fill("9");
  await expect(app.getText(/^Roof A north_/)).toHaveText(expectedNames);
  await app.pressButtons("Apply to 2 photos");
  await expect(app.getPhotoTiles()).toHaveText(expectedNames);
});
