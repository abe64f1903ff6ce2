import { isEqual, noop } from "lodash-es";
import pTimeout from "p-timeout";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/models/app-error";
import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from "@/models/entitlement";
import type { Platform } from "@/platform/platform";
import type { Stores } from "@/store/stores";
import { type Feature, FEATURE_TIERS, hasFeature } from "./feature-tiers";
import { type Plan, resolvePlan } from "./plan";

export const STORE_TIMEOUT_MS = 20_000;
const MAX_CHECK_INTERVAL_MS = 60_000;

export interface FeatureGuard {
  /** Every service calls this before it starts new work on a paid feature. */
  assertFeatureAccess(feature: Feature): void;
}

export interface EntitlementService extends FeatureGuard {
  planStore: StoreApi<Plan>;
  /** Evaluates the plan at this instant and publishes it to `planStore`. */
  getCurrentPlan(): Plan;
  /** Stores an answer from the store, unless a newer one has already arrived. */
  applyEntitlement(entitlement: Entitlement): void;
  /** Rejects, and keeps the last known entitlement, when the store does not answer. */
  refreshEntitlement(): Promise<void>;
  /** Refreshes now and on each return to the foreground, and applies expiries. Returns the function that stops it. */
  startMonitoring(): () => void;
}

type Dependencies = Pick<Platform, "appLifecycle" | "billing" | "clock"> & Pick<Stores, "entitlementStore">;

export function createEntitlementService({
  appLifecycle,
  billing,
  clock,
  entitlementStore,
}: Dependencies): EntitlementService {
  let latestAnswerTime = -Infinity;

  /** Never runs backwards: the offset absorbs whatever the device clock was set back by. */
  function estimateStoreTime(): number {
    const { clockOffsetMs: previousOffsetMs, lastDeviceTime } = entitlementStore.getState();
    const deviceTime = clock.getCurrentTime();
    const clockOffsetMs = previousOffsetMs + Math.max(0, lastDeviceTime - deviceTime);
    if (deviceTime < lastDeviceTime || deviceTime - lastDeviceTime >= MAX_CHECK_INTERVAL_MS) {
      entitlementStore.updateState({ clockOffsetMs, lastDeviceTime: deviceTime });
    }
    return deviceTime + clockOffsetMs;
  }

  function evaluatePlan(): Plan {
    return resolvePlan(billing ? entitlementStore.getState().entitlement : FREE_ENTITLEMENT, estimateStoreTime());
  }

  const planStore = createStore(evaluatePlan);

  function getCurrentPlan(): Plan {
    const plan = evaluatePlan();
    if (!isEqual(plan, planStore.getState())) {
      planStore.setState(plan);
    }
    return plan;
  }

  function applyEntitlement(answer: Entitlement): void {
    const entitlement = entitlementSchema.parse(answer);
    const answerTime = Date.parse(entitlement.checkedAt);
    if (answerTime < latestAnswerTime) {
      return;
    }
    latestAnswerTime = answerTime;
    const deviceTime = clock.getCurrentTime();
    entitlementStore.updateState({ entitlement, clockOffsetMs: answerTime - deviceTime, lastDeviceTime: deviceTime });
    getCurrentPlan();
  }

  async function refreshEntitlement(): Promise<void> {
    if (billing) {
      await pTimeout(billing.getEntitlement().then(applyEntitlement), { milliseconds: STORE_TIMEOUT_MS });
    }
  }

  function startMonitoring(): () => void {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleCheck(): void {
      clearTimeout(timer);
      const delayMs = Math.min(MAX_CHECK_INTERVAL_MS, planStore.getState().validUntil - estimateStoreTime());
      timer = setTimeout(() => checkPlan({ forceRefresh: false }), delayMs);
    }

    function checkPlan({ forceRefresh }: { forceRefresh: boolean }): void {
      const isAwaitingStore =
        getCurrentPlan().graceEndsAt !== null || entitlementStore.getState().entitlement.pendingTier !== null;
      if (forceRefresh || isAwaitingStore) {
        // Being offline is normal. The paywall reports it when it matters.
        refreshEntitlement().catch(noop);
      }
      scheduleCheck();
    }

    const unsubscribeFromPlan = planStore.subscribe(scheduleCheck);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => checkPlan({ forceRefresh: state === "active" }));
    checkPlan({ forceRefresh: true });
    return () => {
      unsubscribeFromPlan();
      unsubscribeFromLifecycle();
      clearTimeout(timer);
    };
  }

  return {
    planStore,
    getCurrentPlan,
    applyEntitlement,
    refreshEntitlement,
    startMonitoring,
    assertFeatureAccess(feature) {
      const { tier } = getCurrentPlan();
      if (!hasFeature(tier, feature)) {
        throw new AppError(
          "tiers.errors.locked",
          `feature ${feature} requires ${FEATURE_TIERS[feature]}, but tier is ${tier}`,
        );
      }
    },
  };
}
