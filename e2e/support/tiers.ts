import { millisecondsInDay } from "date-fns/constants";
import { createTierControls } from "@/dev/fakes/fake-billing";
import { createJpegFiles } from "@/test/images";

export const START_TRIAL = "Try Pro free for 14 days";
export const PIN_BUTTONS = ["2", "4", "6", "8", "Confirm PIN"];

export function getPaywall(app) {
  return app.getHeading("Choose a plan");
}

/** An inactive tab stays in the layout, behind the active one. */
export function getAd(app) {
  return app.page.locator("[data-testid=ad-banner]:not([aria-hidden=true] *)").filter({ visible: true });
}

export function readControl(app, name) {
  return app.page.evaluate((key) => shotDocket.controls.getState()[key], name);
}

/** Ends in the folder "Roof A", which holds photo-1 to photo-3. Returns the folder's route. */
export async function launchInFolder(app, launchOptions = {}) {
  await app.launchApp(launchOptions);
  await app.createFolder("Roof A", await createJpegFiles(3));
  return new URL(app.page.url()).pathname;
}

async function returnToForeground(app) {
  await app.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

export async function returnAfterDays(app, dayCount) {
  await app.setControls({ elapsedMs: (await readControl(app, "elapsedMs")) + dayCount * millisecondsInDay });
  await returnToForeground(app);
}

/** A purchase, an approval or a refund that happens while the app is in the background. */
export async function changeStoreTier(app, tier) {
  await app.setControls(createTierControls(tier));
  await returnToForeground(app);
}

/** The controls under which the current time is noon on May 1, 2030, in the tests' time zone. */
export function createFixedDateControls() {
  return { elapsedMs: Date.parse("2030-05-01T12:00:00-06:00") - Date.now() };
}
