import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { usePlan } from "@/hooks/use-plan";
import { goBack } from "@/lib/navigation";
import { FEATURES, hasFeature } from "@/services/tiers/feature-tiers";
import { Paywall } from "./paywall";

export function PaywallScreen(): ReactNode {
  const params = useLocalSearchParams<{ feature?: string; folderId?: string }>();
  const feature = FEATURES.find((name) => name === params.feature);
  const { tier } = usePlan();
  const isFocused = useIsFocused();
  const isUnlocked = feature !== undefined && hasFeature(tier, feature);

  // Following the tier, not the button, also covers an approval or an answer that arrives late.
  useEffect(() => {
    if (isUnlocked && isFocused) {
      goBack();
    }
  }, [isUnlocked, isFocused]);

  return <Paywall feature={feature} folderId={params.folderId} />;
}
