import { isEqual } from "lodash-es";
import pTimeout from "p-timeout";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/models/app-error";
import { type Entitlement, entitlementSchema, FREE_ENTITLEMENT } from "@/models/entitlement";
import type { Platform } from "@/platform/platform";
import type { Stores } from "@/store/stores";
import { runInBackground } from "@/utils/run-in-background";
import { type Feature, FEATURE_TIERS, hasFeature } from "./feature-tiers";
import { isRenewalDue, type Plan, resolvePlan } from "./plan";
import { createStoreClock } from "./store-clock";

export const STORE_TIMEOUT_MS = 20_000;
const MAX_CHECK_INTERVAL_MS = 60_000;

export interface FeatureGuard {
  /** Every service calls this before it starts new work on a paid feature. */
  assertFeatureAccess(feature: Feature): void;
}

export interface EntitlementService extends FeatureGuard {
  /** The plan that the screens show. */
  planStore: StoreApi<Plan>;
  /** Evaluates the plan at this instant and publishes it to `planStore`. */
  getCurrentPlan(): Plan;
  /** Stores an answer from the store, unless a newer one has already arrived. */
  applyEntitlement(entitlement: Entitlement): void;
  /** Rejects, and keeps the last known entitlement, when the store does not answer. */
  refreshEntitlement(): Promise<void>;
  /** Refreshes now, in the foreground and on reconnect, and applies expiries. Returns the function that stops it. */
  startMonitoring(): () => void;
}

type Dependencies = Pick<Platform, "appLifecycle" | "billing" | "clock" | "networkMonitor"> &
  Pick<Stores, "entitlementStore">;

export function createEntitlementService({
  appLifecycle,
  billing,
  clock,
  networkMonitor,
  entitlementStore,
}: Dependencies): EntitlementService {
  const storeClock = createStoreClock({ clock, entitlementStore });
  let latestAnswerTime = -Infinity;

  function getEntitlement(): Entitlement {
    return billing ? entitlementStore.getState().entitlement : FREE_ENTITLEMENT;
  }

  /** A subscription usually renews while the app is closed, so the last known plan shows until the store is asked. */
  function resolveLaunchPlan(): Plan {
    const previousTime = storeClock.getLastEstimate();
    const time = storeClock.estimateTime();
    return resolvePlan(getEntitlement(), isRenewalDue(getEntitlement(), time) ? previousTime : time);
  }

  const planStore = createStore(resolveLaunchPlan);

  function getCurrentPlan(): Plan {
    const plan = resolvePlan(getEntitlement(), storeClock.estimateTime());
    if (!isEqual(plan, planStore.getState())) {
      storeClock.saveEstimate();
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
    storeClock.synchronizeTime(answerTime);
    entitlementStore.updateState({ entitlement });
    getCurrentPlan();
  }

  async function refreshEntitlement(): Promise<void> {
    if (billing) {
      await pTimeout(billing.getEntitlement().then(applyEntitlement), { milliseconds: STORE_TIMEOUT_MS });
    }
  }

  function startMonitoring(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    let hasRefreshFailed = false;

    async function refreshPlan(): Promise<void> {
      hasRefreshFailed = false;
      try {
        await refreshEntitlement();
      } catch {
        // Being offline is normal. The paywall reports it when it matters.
        hasRefreshFailed = true;
      }
      getCurrentPlan();
    }

    function scheduleCheck(): void {
      clearTimeout(timer);
      const time = storeClock.estimateTime();
      const delayMs = Math.min(MAX_CHECK_INTERVAL_MS, resolvePlan(getEntitlement(), time).validUntil - time);
      timer = setTimeout(() => checkPlan({ forceRefresh: false }), delayMs);
    }

    function checkPlan({ forceRefresh }: { forceRefresh: boolean }): void {
      const isAwaitingRenewal = isRenewalDue(getEntitlement(), storeClock.estimateTime());
      // A due renewal is published only after the refresh, so that a subscriber sees no lock, ad or notice meanwhile.
      if (!isAwaitingRenewal) {
        getCurrentPlan();
      }
      if (forceRefresh || isAwaitingRenewal || getEntitlement().pendingTier !== null) {
        runInBackground("refreshPlan", refreshPlan());
      }
      scheduleCheck();
    }

    const unsubscribeFunctions = [
      planStore.subscribe(scheduleCheck),
      appLifecycle.subscribe((state) => checkPlan({ forceRefresh: state === "active" })),
      networkMonitor.subscribe((isOnline) => checkPlan({ forceRefresh: isOnline && hasRefreshFailed })),
    ];
    checkPlan({ forceRefresh: true });
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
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
