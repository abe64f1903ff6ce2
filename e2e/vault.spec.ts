import { createJpegFiles } from "@/test/images";
import { expect, test } from "./support/fixtures";
import { isInLibrary, listAssetNames } from "./support/photo-library";

const PIN = "2468";
const OTHER_PIN = "1357";

function enterPin(app, pin = PIN) {
  return app.pressButtons(...pin.split(""), "Confirm PIN");
}

async function choosePin(app, pin = PIN) {
  await expect(app.getText(/forget the PIN or uninstall/)).toBeVisible();
  await enterPin(app, pin);
  await enterPin(app, pin);
}

/** The screen behind the dialog has a button of the same name. */
async function confirmMove(app, systemPromptAnswer) {
  await app.page.getByRole("dialog").getByRole("button", { name: "Move to vault" }).click();
  await app.pressButtons(systemPromptAnswer);
}

async function createFolder(app) {
  const files = await createJpegFiles(2);
  await app.launchApp({ tier: "personal" });
  await app.createFolder("Roof A", files);
  return files;
}

/** Ends on Folders with photo-1 in the vault. Returns the link that opened the photo. */
async function hideFirstPhoto(app) {
  await createFolder(app);
  await app.pressButtons("photo-1", "Move to vault");
  const photoUrl = app.page.url();
  await choosePin(app);
  await confirmMove(app, "Allow");
  await expect(app.getText(/Recently Deleted/)).toBeVisible();
  await app.pressButtons("OK", "Back");
  return photoUrl;
}

function setAppVisibility({ page }, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

test("acceptance 08 five wrong PINs lock the vault, and its photo is not in the library", async ({ app }) => {
  await hideFirstPhoto(app);
  await app.pressButtons("Vault");
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPin(app, OTHER_PIN);
    await expect(app.getText(`Not correct. ${remainingCount} attempt`)).toBeVisible();
  }
  await enterPin(app, OTHER_PIN);
  await expect(app.getText("Locked for 5 minutes.")).toBeVisible();
  expect(await listAssetNames(app)).toEqual(["photo-2.jpg"]);

  await app.relaunchApp("/vault");
  await expect(app.getButton("2")).toBeDisabled();
  await app.setControls({ elapsedMs: 5 * 60_000 });
  await enterPin(app);
  await expect(app.getButton("photo-1")).toBeVisible();
});

test("neither search nor a link finds a vaulted photo", async ({ app }) => {
  const photoUrl = await hideFirstPhoto(app);
  await app.openTab("Search");
  await app.page.getByRole("searchbox").fill("photo");
  await expect(app.page.getByRole("button", { name: /^photo-/ })).toHaveText(["photo-2"]);
  await app.relaunchApp(photoUrl);
  await expect(app.getText("This item has been moved or deleted.")).toBeVisible();
});

test("leaving the app hides an open vault photo", async ({ app }) => {
  await hideFirstPhoto(app);
  await app.pressButtons("Vault");
  await enterPin(app);
  await app.pressButtons("photo-1", "Delete");
  expect(await app.page.evaluate(() => shotDocket.device.isScreenProtected())).toBe(true);
  await setAppVisibility(app, "hidden");
  await setAppVisibility(app, "visible");
  await expect(app.getHeading("Enter your current PIN")).toBeVisible();
  await expect(app.getText("photo-1")).toHaveCount(0);
});

test("a folder moves into the vault and back out", async ({ app }) => {
  const files = await createFolder(app);
  await app.pressButtons("More", "Move folder to vault");
  await choosePin(app);
  await confirmMove(app, "Allow");
  await app.pressButtons("OK");
  await expect(app.getText("Create your first folder or start a session")).toBeVisible();
  expect(await listAssetNames(app)).toEqual([]);

  await app.pressButtons("Vault");
  await enterPin(app);
  await app.pressButtons("Move folder out");
  await expect(app.getText("The vault is empty")).toBeVisible();
  await app.pressButtons("Back", /^Roof A/);
  await expect(app.getPhotoTiles()).toHaveText(["photo-1", "photo-2"]);
  expect(await isInLibrary(app, files[0])).toBe(true);
});

test("a refused prompt says that the photo is not hidden", async ({ app }) => {
  await createFolder(app);
  await app.pressButtons("photo-1", "Move to vault");
  await choosePin(app);
  await confirmMove(app, "Don’t allow");
  await expect(app.getText("1 photo is not hidden")).toBeVisible();
  expect(await listAssetNames(app)).toEqual(["photo-1.jpg", "photo-2.jpg"]);
});

test("biometrics unlock the vault once they are enabled", async ({ app }) => {
  await app.launchApp({ tier: "personal" });
  await app.pressButtons("Vault");
  await choosePin(app);
  await app.page.getByRole("switch").click();
  await expect(app.page.getByRole("switch")).toBeChecked();
  await app.pressButtons("Back", "Vault", "Unlock with face or fingerprint");
  await expect(app.getText("The vault is empty")).toBeVisible();
});

test("the PIN changes in Settings after the current one is entered", async ({ app }) => {
  await app.launchApp({ tier: "personal" });
  await app.pressButtons("Vault");
  await choosePin(app);
  await expect(app.getText("The vault is empty")).toBeVisible();
  await app.pressButtons("Back");
  await app.openTab("Settings");
  await app.pressButtons("Change PIN");
  await enterPin(app);
  await choosePin(app, OTHER_PIN);
  await app.openTab("Folders");
  await app.pressButtons("Vault");
  await enterPin(app, OTHER_PIN);
  await expect(app.getText("The vault is empty")).toBeVisible();
});

test("a forgotten PIN leads to a reset that erases the vault", async ({ app }) => {
  await hideFirstPhoto(app);
  await app.pressButtons("Vault", "Forgot your PIN?", "Erase and reset");
  await choosePin(app, OTHER_PIN);
  await expect(app.getText("The vault is empty")).toBeVisible();
});
