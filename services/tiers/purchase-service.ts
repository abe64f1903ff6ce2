import pTimeout, { TimeoutError } from "p-timeout";
import type { PaidTier } from "@/models/entitlement";
import type { Billing, Offer, PurchaseResult } from "@/platform/billing";
import type { Platform } from "@/platform/platform";
import { type EntitlementService, STORE_TIMEOUT_MS } from "./entitlement-service";
import { isTierAtLeast } from "./feature-tiers";

/** Long enough to enter payment details in the store's sheet. A later answer is still applied. */
export const PURCHASE_TIMEOUT_MS = 120_000;

export type StoreOutcome =
  | PurchaseResult["status"]
  | "downgradeScheduled"
  | "trialStarted"
  | "trialAlreadyUsed"
  | "restored"
  | "nothingToRestore"
  | "restoreFailed"
  | "unreachable"
  | "timedOut"
  | "unavailable";

export interface PurchaseService {
  /** False in a build without a Billing implementation. */
  isAvailable: boolean;
  /** Also refreshes the entitlement. Rejects when the store does not answer. */
  loadOffers(): Promise<Offer[]>;
  purchaseTier(tier: PaidTier): Promise<StoreOutcome>;
  startTrial(): Promise<StoreOutcome>;
  restorePurchases(): Promise<StoreOutcome>;
}

interface Dependencies extends Pick<Platform, "billing"> {
  entitlementService: EntitlementService;
}

export function createPurchaseService({ billing, entitlementService }: Dependencies): PurchaseService {
  let activeRequest: Promise<StoreOutcome> | null = null;

  /** A call made while a request is in flight joins it, so a double tap buys once. */
  async function sendRequest(
    timeoutMs: number,
    request: (store: Billing) => Promise<StoreOutcome>,
  ): Promise<StoreOutcome> {
    if (!billing) {
      return "unavailable";
    }
    activeRequest ??= pTimeout(request(billing), { milliseconds: timeoutMs })
      .catch((error: unknown) => (error instanceof TimeoutError ? "timedOut" : "unreachable"))
      .finally(() => {
        activeRequest = null;
      });
    return activeRequest;
  }

  return {
    isAvailable: billing !== null,
    async loadOffers() {
      if (!billing) {
        return [];
      }
      const [offers] = await Promise.all([
        pTimeout(billing.getOffers(), { milliseconds: STORE_TIMEOUT_MS }),
        entitlementService.refreshEntitlement(),
      ]);
      return offers;
    },
    purchaseTier: (tier) =>
      sendRequest(PURCHASE_TIMEOUT_MS, async (store) => {
        const { status, entitlement } = await store.purchase(tier);
        entitlementService.applyEntitlement(entitlement);
        return status === "purchased" && !isTierAtLeast(tier, entitlement.tier) ? "downgradeScheduled" : status;
      }),
    startTrial: () =>
      sendRequest(STORE_TIMEOUT_MS, async (store) => {
        entitlementService.applyEntitlement(await store.startTrial());
        const { trialStatus } = entitlementService.getCurrentPlan();
        return trialStatus === "active" || trialStatus === "ending" ? "trialStarted" : "trialAlreadyUsed";
      }),
    async restorePurchases() {
      const outcome = await sendRequest(PURCHASE_TIMEOUT_MS, async (store) => {
        const entitlement = await store.restore();
        entitlementService.applyEntitlement(entitlement);
        return entitlement.tier === "free" ? "nothingToRestore" : "restored";
      });
      return outcome === "unreachable" || outcome === "timedOut" ? "restoreFailed" : outcome;
    },
  };
}
