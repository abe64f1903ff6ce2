import { createJpegFiles } from "@/test/images";
import { expect, test } from "./support/fixtures";
import { launchWithPhotos } from "./support/library";

async function searchFor(app, query) {
  await app.openTab("Search");
  await app.page.getByRole("searchbox").fill(query);
}

test("search ignores case and accents, and matches inside words and folder names", async ({ app }) => {
  const names = ["Façade", "北側屋根の破損", "والسقف"];
  const files = (await createJpegFiles(3)).map(({ bytes }, index) => ({ name: `${names[index]}.jpg`, bytes }));
  await app.launchApp();
  await app.createFolder("Elm Street", files);
  await app.pressButtons("Back");

  for (const [index, query] of ["FACA", "屋根", "سقف"].entries()) {
    await searchFor(app, query);
    await expect(app.getPhotoTiles()).toHaveText([names[index]]);
  }
  await searchFor(app, "street");
  await expect(app.getPhotoTiles()).toHaveCount(3);
});

test("a result that is renamed no longer matches", async ({ app }) => {
  await launchWithPhotos(app, 1);
  await app.pressButtons("Back");
  await searchFor(app, "photo");

  await app.pressButtons("photo-1", "Rename");
  await app.getField("Name").fill("kitchen");
  await app.pressButtons("Save", "Back");

  await expect(app.getText("No photos match")).toBeVisible();
});

test("a new query shows its results from the top", async ({ app }) => {
  await launchWithPhotos(app, 24);
  await app.pressButtons("Back");
  await searchFor(app, "photo");
  await app.getButton("photo-24").hover();
  await app.page.mouse.wheel(0, 2000);
  await expect(app.getButton("photo-24")).not.toBeInViewport();

  await searchFor(app, "roof");

  await expect(app.getButton("photo-24")).toBeInViewport();
});
