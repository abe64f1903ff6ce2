import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform, useServices } from "@/lib/app-context";
import { showToast } from "@/lib/toast";
import type { PaidTier, Tier } from "@/models/entitlement";
import type { StoreOutcome, StoreRequestKind } from "@/services/tiers/purchase-service";
import { useAction } from "./use-action";
import { useEntitlement, usePlan } from "./use-plan";

/** These can close the paywall, so they show as a toast, which outlives it. */
const UNLOCKING_OUTCOMES: StoreOutcome[] = ["purchased", "trialStarted", "restored"];

interface StoreRequests {
  /** The result for the paywall to show. */
  outcome: StoreOutcome | null;
  /** The request that awaits the store's answer. */
  activeRequest: StoreRequestKind | null;
  purchaseTier: (tier: PaidTier) => void;
  startTrial: () => void;
  restorePurchases: () => void;
}

export function useStoreRequests(): StoreRequests {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { entitlementService, purchaseService } = useServices();
  const { pendingTier } = useEntitlement();
  const plan = usePlan();
  const [lastRequest, setLastRequest] = useState<StoreRequestKind | null>(null);
  const [lastResult, setLastResult] = useState<{ outcome: StoreOutcome; tier: Tier } | null>(null);

  const storeRequest = useAction(async (kind: StoreRequestKind, sendRequest: () => Promise<StoreOutcome>) => {
    setLastRequest(kind);
    setLastResult(null);
    const outcome = await sendRequest();
    if (UNLOCKING_OUTCOMES.includes(outcome)) {
      haptics.playFeedback("success");
      showToast(t(`paywall.outcomes.${outcome}`));
    } else if (outcome !== "pending") {
      setLastResult({ outcome, tier: entitlementService.getCurrentPlan().tier });
    }
  });

  // A late answer that changes the tier makes the last outcome obsolete.
  const lastOutcome = lastResult?.tier === plan.tier ? lastResult.outcome : null;
  return {
    outcome: lastOutcome ?? (pendingTier ? "pending" : null),
    activeRequest: storeRequest.isRunning ? lastRequest : null,
    purchaseTier: (tier) => storeRequest.run("purchase", () => purchaseService.purchaseTier(tier)),
    startTrial: () => storeRequest.run("trial", purchaseService.startTrial),
    restorePurchases: () => storeRequest.run("restore", purchaseService.restorePurchases),
  };
}
