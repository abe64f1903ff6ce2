import { millisecondsInDay } from "date-fns/constants";
import { type Entitlement, FREE_ENTITLEMENT, type Tier } from "@/models/entitlement";
import type { Billing, Offer } from "@/platform/billing";
import { isTierAtLeast } from "@/services/tiers/feature-tiers";
import { TRIAL_DAYS } from "@/services/tiers/plan";
import { type Controls, type ControlState, waitWhileHanging } from "./controls";
import { getTrueTime } from "./fake-clock";

const PERIOD_DAYS = 30;
const SAMPLE_OFFERS: Offer[] = [
  { tier: "personal", displayPrice: "$4.99", period: "month" },
  { tier: "pro", displayPrice: "$9.99", period: "month" },
];

function addDaysTo(time: number, dayCount: number): string {
  return new Date(time + dayCount * millisecondsInDay).toISOString();
}

/** The entitlement fields of a billing period that starts at `time`. */
export function createSubscription(tier: Tier, time: number): Partial<Entitlement> {
  return {
    tier,
    expiresAt: tier === "free" ? null : addDaysTo(time, PERIOD_DAYS),
    scheduledTier: null,
    pendingTier: null,
  };
}

export function createTrial(time: number): Partial<Entitlement> {
  return { trialStartedAt: addDaysTo(time, 0), trialEndsAt: addDaysTo(time, TRIAL_DAYS) };
}

export function updateStoreEntitlement(controls: Controls, changes: Partial<Entitlement>): Entitlement {
  const storeEntitlement = {
    ...controls.getState().storeEntitlement,
    ...changes,
    checkedAt: new Date(getTrueTime(controls)).toISOString(),
  };
  controls.setState({ storeEntitlement });
  return storeEntitlement;
}

export function createFakeBilling(controls: Controls): Billing {
  /** A pending purchase gets the outcome of the first other store mode. */
  function settlePendingPurchase(): void {
    const { storeMode, storeEntitlement } = controls.getState();
    const { pendingTier } = storeEntitlement;
    if (pendingTier && storeMode !== "pending") {
      const subscription = createSubscription(pendingTier, getTrueTime(controls));
      updateStoreEntitlement(controls, storeMode === "succeed" ? subscription : { pendingTier: null });
    }
  }

  /** Connects, and renews or ends a subscription whose period is over. */
  async function getEntitlement(): Promise<Entitlement> {
    await waitWhileHanging(controls, "storeMode");
    const { isOnline, storeMode } = controls.getState();
    if (!isOnline || storeMode === "unreachable") {
      throw new Error("The fake store is unreachable");
    }
    settlePendingPurchase();
    const { tier, scheduledTier, expiresAt } = controls.getState().storeEntitlement;
    const time = getTrueTime(controls);
    const hasExpired = expiresAt !== null && Date.parse(expiresAt) <= time;
    return updateStoreEntitlement(controls, hasExpired ? createSubscription(scheduledTier ?? tier, time) : {});
  }

  return {
    getEntitlement,
    getOffers: () => getEntitlement().then(() => SAMPLE_OFFERS),
    async purchase(tier) {
      controls.setState((state) => ({ purchaseRequestCount: state.purchaseRequestCount + 1 }));
      const entitlement = await getEntitlement();
      const { storeMode } = controls.getState();
      if (storeMode === "cancelled" || storeMode === "declined") {
        return { status: storeMode, entitlement };
      }
      if (storeMode === "pending") {
        return { status: storeMode, entitlement: updateStoreEntitlement(controls, { pendingTier: tier }) };
      }
      const changes = isTierAtLeast(entitlement.tier, tier)
        ? { scheduledTier: tier === entitlement.tier ? null : tier }
        : createSubscription(tier, getTrueTime(controls));
      return { status: "purchased", entitlement: updateStoreEntitlement(controls, changes) };
    },
    async startTrial() {
      const entitlement = await getEntitlement();
      return entitlement.trialStartedAt
        ? entitlement
        : updateStoreEntitlement(controls, createTrial(getTrueTime(controls)));
    },
    async restore() {
      const entitlement = await getEntitlement();
      const { restorableTier } = controls.getState();
      return restorableTier && !isTierAtLeast(entitlement.tier, restorableTier)
        ? updateStoreEntitlement(controls, createSubscription(restorableTier, getTrueTime(controls)))
        : entitlement;
    },
  };
}

/** The controls of a store account that has `tier`. */
export function createTierControls(tier: Tier): Pick<ControlState, "storeEntitlement"> {
  return { storeEntitlement: { ...FREE_ENTITLEMENT, ...createSubscription(tier, Date.now()) } };
}
