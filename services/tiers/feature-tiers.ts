import { type PaidTier, type Tier, TIERS } from "@/models/entitlement";

/** The lowest tier that includes each feature. Anything that is not listed is free. */
export const FEATURE_TIERS = {
  reports: "personal",
  vault: "personal",
  tags: "personal",
  noAds: "personal",
  batchRename: "pro",
  watermark: "pro",
  shareOptimizer: "pro",
} as const satisfies Record<string, PaidTier>;

export type Feature = keyof typeof FEATURE_TIERS;

export const FEATURES = Object.keys(FEATURE_TIERS) as Feature[];

export function isTierAtLeast(tier: Tier, minimumTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(minimumTier);
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return isTierAtLeast(tier, FEATURE_TIERS[feature]);
}

/** The cheapest tier that has `feature`, or the next tier up without one. */
export function getRecommendedTier(currentTier: Tier, feature?: Feature): PaidTier {
  if (feature) {
    return FEATURE_TIERS[feature];
  }
  return currentTier === "free" ? "personal" : "pro";
}
