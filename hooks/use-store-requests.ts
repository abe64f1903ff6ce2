import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlatform, useServices } from "@/lib/app-context";
import { showToast } from "@/lib/toast";
import type { PaidTier } from "@/models/entitlement";
import type { StoreOutcome } from "@/services/tiers/purchase-service";
import { useAction } from "./use-action";
import { useEntitlement } from "./use-plan";

/** These can close the paywall, so they show as a toast, which outlives it. */
const UNLOCKING_OUTCOMES: StoreOutcome[] = ["purchased", "trialStarted", "restored"];

interface StoreRequests {
  /** The result for the paywall to show. */
  outcome: StoreOutcome | null;
  isWaiting: boolean;
  purchaseTier: (tier: PaidTier) => void;
  startTrial: () => void;
  restorePurchases: () => void;
}

export function useStoreRequests(): StoreRequests {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { purchaseService } = useServices();
  const { pendingTier } = useEntitlement();
  const [lastOutcome, setLastOutcome] = useState<StoreOutcome | null>(null);

  const storeRequest = useAction(async (sendRequest: () => Promise<StoreOutcome>) => {
    setLastOutcome(null);
    const outcome = await sendRequest();
    if (UNLOCKING_OUTCOMES.includes(outcome)) {
      haptics.playFeedback("success");
      showToast(t(`paywall.outcomes.${outcome}`));
    } else if (outcome !== "pending") {
      setLastOutcome(outcome);
    }
  });

  return {
    outcome: lastOutcome ?? (pendingTier ? "pending" : null),
    isWaiting: storeRequest.isRunning,
    purchaseTier: (tier) => storeRequest.run(() => purchaseService.purchaseTier(tier)),
    startTrial: () => storeRequest.run(purchaseService.startTrial),
    restorePurchases: () => storeRequest.run(purchaseService.restorePurchases),
  };
}
