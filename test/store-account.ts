import { millisecondsInDay } from "date-fns/constants";
import { createSubscription, updateStoreEntitlement } from "@/dev/fakes/fake-billing";
import { getTrueTime } from "@/dev/fakes/fake-clock";

/** Moves both the device's and the store's time, and runs no timer. */
export function advanceDays({ controls }, dayCount) {
  controls.setState(({ elapsedMs }) => ({ elapsedMs: elapsedMs + dayCount * millisecondsInDay }));
}

export function setClockSkewDays({ controls }, dayCount) {
  controls.setState({ clockSkewMs: dayCount * millisecondsInDay });
}

/** Changes the store's record only. The app learns of it at its next refresh. */
export function setStoreTier({ controls }, tier) {
  updateStoreEntitlement(controls, createSubscription(tier, getTrueTime(controls)));
}

export async function refundSubscription(app) {
  setStoreTier(app, "free");
  await app.entitlementService.refreshEntitlement();
}
