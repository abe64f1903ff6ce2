import type { ReactNode } from "react";
import { useHasFeature } from "@/hooks/use-plan";
import type { Feature } from "@/services/tiers/feature-tiers";
import { Paywall, type PaywallProps } from "./paywall";

/** Guards a route. The paywall takes the screen's place, so a purchase lands on that same screen. */
export function FeatureGate({
  children,
  ...paywallProps
}: PaywallProps & { feature: Feature; children: ReactNode }): ReactNode {
  return useHasFeature(paywallProps.feature) ? children : <Paywall {...paywallProps} />;
}
