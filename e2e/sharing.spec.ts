import { createJpegFiles } from "@/test/images";
import { readTags } from "@/test/jpeg-fixtures";
import { expect, test } from "./support/fixtures";

test("an optimized copy has a location only when the user keeps it", async ({ app }) => {
  await app.launchApp({ tier: "pro" });
  await app.createFolder("Roof A", await createJpegFiles(1, { lat: 39.5, lon: -105.25 }));
  await app.pressButtons("photo-1", "Share optimized", "Share");
  expect(readTags((await app.receiveFile()).bytes).gps).toBeUndefined();

  await app.pressButtons("Share optimized");
  await app.page.getByRole("switch", { name: "Keep location" }).click();
  await app.pressButtons("Share");
  expect(readTags((await app.receiveFile()).bytes).gps).toEqual({ Latitude: 39.5, Longitude: -105.25 });
});
