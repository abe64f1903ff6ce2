import { millisecondsInDay } from "date-fns/constants";
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { updateStoreEntitlement } from "@/dev/fakes/fake-billing";
import { advanceDays, setClockSkewDays, setStoreTier } from "@/test/store-account";
import { createTestApp } from "@/test/test-app";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function getTier(app) {
  return app.entitlementService.getCurrentPlan().tier;
}

function getDisplayedPlan(app) {
  return app.entitlementService.planStore.getState();
}

async function relaunchApp(app) {
  await app.database.flushChanges();
  return app.relaunchApp();
}

/** Returns an array that collects every plan that the screens are given. */
async function startMonitoring(app) {
  const displayedPlans = [getDisplayedPlan(app)];
  app.entitlementService.planStore.subscribe((plan) => displayedPlans.push(plan));
  onTestFinished(app.entitlementService.startMonitoring());
  await vi.advanceTimersByTimeAsync(0);
  return displayedPlans;
}

async function createOfflineTrialApp() {
  const app = await createTestApp();
  await app.purchaseService.startTrial();
  app.controls.setState({ isOnline: false });
  return app;
}

describe("launch", () => {
  test("shows the stored tier while the store is unreachable", async () => {
    const app = await createTestApp({ tier: "pro" });
    app.controls.setState({ isOnline: false });

    expect(await startMonitoring(await relaunchApp(app))).toMatchObject([{ tier: "pro" }]);
  });

  test.each([31, 90])("shows no lock or notice to a subscriber who renewed during %i days away", async (dayCount) => {
    const app = await createTestApp({ tier: "pro" });
    advanceDays(app, dayCount);

    const displayedPlans = await startMonitoring(await relaunchApp(app));

    expect(displayedPlans.filter((plan) => plan.tier !== "pro" || plan.graceEndsAt !== null)).toEqual([]);
  });

  test("starts no paid work after the grace period while the store has yet to answer", async () => {
    const app = await createTestApp({ tier: "pro" });
    advanceDays(app, 45);
    app.controls.setState({ storeMode: "hang" });
    const nextApp = await relaunchApp(app);
    await startMonitoring(nextApp);

    expect(() => nextApp.entitlementService.assertFeatureAccess("reports")).toThrow("tier is free");
  });

  test("never shows a tier again once it has lapsed", async () => {
    const app = await createTestApp({ tier: "pro" });
    advanceDays(app, 45);
    app.controls.setState({ isOnline: false });
    await startMonitoring(app);

    expect(await startMonitoring(await relaunchApp(app))).toMatchObject([{ tier: "free" }]);
  });

  test("ignores a stored tier in a build without Billing", async () => {
    const app = await createTestApp({ tier: "pro", platform: { billing: null } });
    app.entitlementStore.updateState({ entitlement: app.controls.getState().storeEntitlement });

    expect(getTier(await relaunchApp(app))).toBe("free");
  });
});

describe("monitoring", () => {
  test("refreshes at launch", async () => {
    const app = await createTestApp();
    setStoreTier(app, "personal");

    await startMonitoring(app);

    expect(getDisplayedPlan(app).tier).toBe("personal");
  });

  test("refreshes on return to the foreground", async () => {
    const app = await createTestApp({ tier: "pro" });
    await startMonitoring(app);
    setStoreTier(app, "free");

    app.platform.appLifecycle.emitState("active");
    await vi.advanceTimersByTimeAsync(0);

    expect(getDisplayedPlan(app).tier).toBe("free");
  });

  test("restores a lapsed tier on reconnect", async () => {
    const app = await createTestApp({ tier: "pro" });
    app.controls.setState({ isOnline: false });
    advanceDays(app, 45);
    const displayedPlans = await startMonitoring(app);

    app.controls.setState({ isOnline: true });
    await vi.advanceTimersByTimeAsync(0);

    expect(displayedPlans.slice(-2)).toMatchObject([{ tier: "free" }, { tier: "pro" }]);
  });

  test("restores a lapsed tier within a minute of the end of a store outage", async () => {
    const app = await createTestApp({ tier: "pro" });
    app.controls.setState({ storeMode: "unreachable" });
    advanceDays(app, 45);
    const displayedPlans = await startMonitoring(app);

    app.controls.setState({ storeMode: "succeed" });
    await vi.advanceTimersByTimeAsync(60_000);

    expect(displayedPlans.slice(-2)).toMatchObject([{ tier: "free" }, { tier: "pro" }]);
  });

  test("ends a trial at its exact time without a restart", async () => {
    const app = await createOfflineTrialApp();
    app.controls.setState({ elapsedMs: 14 * millisecondsInDay - 90_000 });
    await startMonitoring(app);

    await vi.advanceTimersByTimeAsync(89_999);
    expect(getDisplayedPlan(app).tier).toBe("pro");
    await vi.advanceTimersByTimeAsync(1);
    expect(getDisplayedPlan(app).tier).toBe("free");
  });

  test("shows the grace period once the store has not answered for 20 s", async () => {
    const app = await createTestApp({ tier: "personal" });
    advanceDays(app, 30);
    app.controls.setState({ storeMode: "hang" });
    const graceEndsAt = Date.now() + 44 * millisecondsInDay;
    await startMonitoring(app);

    await vi.advanceTimersByTimeAsync(20_000);

    expect(getDisplayedPlan(app)).toMatchObject({ tier: "personal", graceEndsAt });
  });

  test("gives no grace when the store reports the end", async () => {
    const app = await createTestApp({ tier: "personal" });
    updateStoreEntitlement(app.controls, { scheduledTier: "free" });
    app.controls.setState({ elapsedMs: 30 * millisecondsInDay - 1000 });
    const displayedPlans = await startMonitoring(app);

    await vi.advanceTimersByTimeAsync(1000);

    expect(displayedPlans).toMatchObject([{ tier: "personal", graceEndsAt: null }, { tier: "free" }]);
  });

  test("applies the approval of a pending purchase within a minute", async () => {
    const app = await createTestApp({ controls: { storeMode: "pending" } });
    await startMonitoring(app);
    await app.purchaseService.purchaseTier("pro");

    setStoreTier(app, "pro");
    await vi.advanceTimersByTimeAsync(60_000);

    expect(getDisplayedPlan(app).tier).toBe("pro");
  });

  test("keeps the last known entitlement when an answer is malformed", async () => {
    const app = await createTestApp({ tier: "pro" });
    updateStoreEntitlement(app.controls, { tier: "unknown" });

    expect(await startMonitoring(app)).toMatchObject([{ tier: "pro" }]);
  });
});

describe("a wrong device clock", () => {
  test.each([1, 10, 365])("set back by %i days does not extend a trial", async (dayCount) => {
    const app = await createOfflineTrialApp();
    advanceDays(app, 10);
    getTier(app);

    setClockSkewDays(app, -dayCount);
    const nextApp = await relaunchApp(app);
    advanceDays(nextApp, 3);
    expect(getTier(nextApp)).toBe("pro");
    advanceDays(nextApp, 1);
    expect(getTier(nextApp)).toBe("free");
  });

  test.each([20_000, 5 * millisecondsInDay])("set back by %i ms does not revive a trial", async (skewMs) => {
    const app = await createOfflineTrialApp();
    app.controls.setState({ elapsedMs: 14 * millisecondsInDay - 30_000 });
    await startMonitoring(app);
    await vi.advanceTimersByTimeAsync(30_000);

    app.controls.setState({ clockSkewMs: -skewMs });

    expect(getTier(await relaunchApp(app))).toBe("free");
  });

  test("set back while the app was closed ends the trial once the store answers", async () => {
    const app = await createOfflineTrialApp();
    advanceDays(app, 15);
    setClockSkewDays(app, -15);
    app.controls.setState({ isOnline: true });
    const nextApp = await relaunchApp(app);

    await startMonitoring(nextApp);

    expect(getTier(nextApp)).toBe("free");
  });

  test("that is ahead when a trial starts does not extend it", async () => {
    const app = await createTestApp({ controls: { clockSkewMs: 365 * millisecondsInDay } });
    await app.purchaseService.startTrial();

    setClockSkewDays(app, 0);
    expect(getTier(app)).toBe("pro");
    advanceDays(app, 14);
    expect(getTier(app)).toBe("free");
  });

  test.each([
    ["is still ahead", 365],
    ["was ahead", 0],
  ])("that %s does not lock a subscriber out once the store answers", async (_description, finalSkewDays) => {
    const app = await createTestApp({ tier: "pro" });
    setClockSkewDays(app, 365);
    expect(getTier(app)).toBe("free");
    setClockSkewDays(app, finalSkewDays);

    await app.entitlementService.refreshEntitlement();

    expect(getTier(await relaunchApp(app))).toBe("pro");
  });

  test.each([14, 60, 3650])("that was %i days behind does not lock an offline subscriber out", async (dayCount) => {
    const app = await createTestApp({ tier: "pro" });
    advanceDays(app, 29);
    getTier(app);
    setClockSkewDays(app, -dayCount);
    getTier(app);

    setClockSkewDays(app, 0);

    expect(getTier(await relaunchApp(app))).toBe("pro");
  });
});
