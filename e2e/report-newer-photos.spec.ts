import { createCodedFiles } from "@/test/report-photos";
import { expect, test } from "./support/fixtures";
import { expectPhotoOrder, openBuilder } from "./support/report-steps";

const NOTICE = "This folder has newer photos that are not in the report.";

test.beforeEach(async ({ app }) => {
  await openBuilder(app, 2);
  await app.pressButtons("Back", "Import");
  await app.pickFiles((await createCodedFiles(4)).slice(2).reverse());
  await expect(app.getPhotoTiles()).toHaveCount(4);
  await app.pressButtons("Report", "Continue the draft");
});

test("report: photos that joined the folder after the draft are added in capture order", async ({ app }) => {
  await expect(app.getText(NOTICE)).toBeVisible();

  await app.pressButtons("Add them");

  await expectPhotoOrder(app, [1, 2, 3, 4]);
  await expect(app.getText(NOTICE)).toHaveCount(0);
});

test("report: newer photos that were left out are not offered again", async ({ app, page }) => {
  await app.pressButtons("Leave out");

  await app.relaunchApp(page.url());

  await expect(app.getText("Photos · 2 of 4")).toBeVisible();
  await expect(app.getText(NOTICE)).toHaveCount(0);
});
