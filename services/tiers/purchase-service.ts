import pTimeout, { TimeoutError } from "p-timeout";
import type { PaidTier } from "@/models/entitlement";
import type { Billing, Offer, PurchaseResult } from "@/platform/billing";
import type { Platform } from "@/platform/platform";
import { type EntitlementService, STORE_TIMEOUT_MS } from "./entitlement-service";
import { isTierAtLeast } from "./feature-tiers";

/** A purchase or a restore can open the store's sheet for payment or sign-in. A later answer is still applied. */
const REQUEST_TIMEOUTS_MS = { purchase: 120_000, restore: 120_000, trial: STORE_TIMEOUT_MS };

export type StoreRequestKind = keyof typeof REQUEST_TIMEOUTS_MS;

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
  const activeRequests = new Map<StoreRequestKind, Promise<StoreOutcome>>();

  /** A call made while a request of its kind is in flight joins that request, so a double tap buys once. */
  async function sendRequest(
    kind: StoreRequestKind,
    request: (store: Billing) => Promise<StoreOutcome>,
  ): Promise<StoreOutcome> {
    if (!billing) {
      return "unavailable";
    }
    const activeRequest =
      activeRequests.get(kind) ??
      pTimeout(request(billing), { milliseconds: REQUEST_TIMEOUTS_MS[kind] })
        .catch((error: unknown) => (error instanceof TimeoutError ? "timedOut" : "unreachable"))
        .finally(() => activeRequests.delete(kind));
    activeRequests.set(kind, activeRequest);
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
      sendRequest("purchase", async (store) => {
        const { status, entitlement } = await store.purchase(tier);
        entitlementService.applyEntitlement(entitlement);
        return status === "purchased" && !isTierAtLeast(tier, entitlement.tier) ? "downgradeScheduled" : status;
      }),
    startTrial: () =>
      sendRequest("trial", async (store) => {
        entitlementService.applyEntitlement(await store.startTrial());
        const { trialStatus } = entitlementService.getCurrentPlan();
        return trialStatus === "active" || trialStatus === "ending" ? "trialStarted" : "trialAlreadyUsed";
      }),
    async restorePurchases() {
      const outcome = await sendRequest("restore", async (store) => {
        const entitlement = await store.restore();
        entitlementService.applyEntitlement(entitlement);
        return entitlement.tier === "free" ? "nothingToRestore" : "restored";
      });
      return outcome === "unreachable" || outcome === "timedOut" ? "restoreFailed" : outcome;
    },
  };
}
