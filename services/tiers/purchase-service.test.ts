import { millisecondsInDay } from "date-fns/constants";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { advanceDays } from "@/test/store-account";
import { createTestApp } from "@/test/test-app";
import { sleep } from "@/utils/time-slicing";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function getTier(app) {
  return app.entitlementService.getCurrentPlan().tier;
}

describe("purchaseTier", () => {
  test.each([
    ["succeed", "purchased", "pro"],
    ["cancelled", "cancelled", "personal"],
    ["pending", "pending", "personal"],
    ["declined", "declined", "personal"],
    ["unreachable", "unreachable", "personal"],
    ["hang", "timedOut", "personal"],
  ])("an upgrade in store mode %s returns %s and leaves %s", async (storeMode, expectedOutcome, expectedTier) => {
    const app = await createTestApp({ tier: "personal" });
    app.controls.setState({ storeMode });

    const pendingOutcome = app.purchaseService.purchaseTier("pro");
    await vi.advanceTimersByTimeAsync(120_000);

    expect(await pendingOutcome).toBe(expectedOutcome);
    expect(getTier(app)).toBe(expectedTier);
  });

  test("a double tap buys once", async () => {
    const { purchaseService, controls } = await createTestApp();

    const outcomes = await Promise.all([purchaseService.purchaseTier("pro"), purchaseService.purchaseTier("pro")]);

    expect(outcomes).toEqual(["purchased", "purchased"]);
    expect(controls.getState().purchaseRequestCount).toBe(1);
  });

  test("a purchase during a slow restore has its own outcome", async () => {
    const { purchaseService, controls } = await createTestApp();
    controls.setState({ storeMode: "hang" });

    const pendingOutcomes = Promise.all([purchaseService.restorePurchases(), purchaseService.purchaseTier("pro")]);
    controls.setState({ storeMode: "succeed" });

    expect(await pendingOutcomes).toEqual(["nothingToRestore", "purchased"]);
  });

  test("an answer that arrives after the timeout is applied", async () => {
    const app = await createTestApp();
    app.controls.setState({ storeMode: "hang" });
    const pendingOutcome = app.purchaseService.purchaseTier("pro");
    await vi.advanceTimersByTimeAsync(120_000);
    await pendingOutcome;

    app.controls.setState({ storeMode: "succeed" });
    await vi.advanceTimersByTimeAsync(0);

    expect(getTier(app)).toBe("pro");
  });

  test("a late answer does not overwrite a newer one", async () => {
    const app = await createTestApp();
    const staleEntitlement = await app.platform.billing.getEntitlement();
    app.platform.billing.getEntitlement = () => sleep(5000).then(() => staleEntitlement);
    const pendingRefresh = app.entitlementService.refreshEntitlement();
    await vi.advanceTimersByTimeAsync(1000);

    await app.purchaseService.purchaseTier("pro");
    await vi.advanceTimersByTimeAsync(4000);
    await pendingRefresh;

    expect(getTier(app)).toBe("pro");
  });

  test("a downgrade applies at the end of the period", async () => {
    const app = await createTestApp({ tier: "pro" });

    expect(await app.purchaseService.purchaseTier("personal")).toBe("downgradeScheduled");
    advanceDays(app, 29);
    await app.entitlementService.refreshEntitlement();
    expect(getTier(app)).toBe("pro");
    advanceDays(app, 1);
    await app.entitlementService.refreshEntitlement();
    expect(getTier(app)).toBe("personal");
  });
});

describe("startTrial", () => {
  test("gives Pro for 14 days", async () => {
    const app = await createTestApp();

    expect(await app.purchaseService.startTrial()).toBe("trialStarted");
    expect(getTier(app)).toBe("pro");
    expect(Date.parse(app.entitlementStore.getState().entitlement.trialEndsAt)).toBe(
      Date.now() + 14 * millisecondsInDay,
    );
  });

  test("works once", async () => {
    const app = await createTestApp();
    await app.purchaseService.startTrial();
    advanceDays(app, 14);

    expect(await app.purchaseService.startTrial()).toBe("trialAlreadyUsed");
    expect(getTier(app)).toBe("free");
  });

  test("leaves the trial unused when the store is unreachable", async () => {
    const app = await createTestApp({ controls: { isOnline: false } });

    expect(await app.purchaseService.startTrial()).toBe("unreachable");
    expect(app.entitlementService.getCurrentPlan()).toMatchObject({ tier: "free", trialStatus: "unused" });
  });
});

describe("restorePurchases", () => {
  test.each([
    [{ restorableTier: "personal" }, "restored", "personal"],
    [{ restorableTier: null }, "nothingToRestore", "free"],
    [{ storeMode: "unreachable" }, "restoreFailed", "free"],
    [{ storeMode: "hang" }, "restoreFailed", "free"],
  ])("with %o returns %s", async (controls, expectedOutcome, expectedTier) => {
    const app = await createTestApp();
    app.controls.setState(controls);

    const pendingOutcome = app.purchaseService.restorePurchases();
    await vi.advanceTimersByTimeAsync(120_000);

    expect(await pendingOutcome).toBe(expectedOutcome);
    expect(getTier(app)).toBe(expectedTier);
  });
});

test.each(["purchaseTier", "startTrial", "restorePurchases"])("%s is unavailable without Billing", async (method) => {
  const app = await createTestApp({ platform: { billing: null } });

  expect(await app.purchaseService[method]("pro")).toBe("unavailable");
  expect(getTier(app)).toBe("free");
});
