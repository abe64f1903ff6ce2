import type { Entitlement, PaidTier } from "@/models/entitlement";

export interface Offer {
  tier: PaidTier;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  period: "month" | "year";
}

export interface PurchaseResult {
  status: "purchased" | "cancelled" | "pending" | "declined";
  entitlement: Entitlement;
}

/** Every method rejects when the store is unreachable. None answers from a cache, because `checkedAt` sets the time. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  getOffers(): Promise<Offer[]>;
  /** An upgrade applies at once. A downgrade sets `scheduledTier`. */
  purchase(tier: PaidTier): Promise<PurchaseResult>;
  /** Works once per device. A later call returns the first trial's dates. */
  startTrial(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
