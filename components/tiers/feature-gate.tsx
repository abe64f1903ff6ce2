import { Activity, type ReactNode, useState } from "react";
import { useHasFeature } from "@/hooks/use-plan";
import type { Feature } from "@/services/tiers/feature-tiers";
import { Paywall, type PaywallProps } from "./paywall";

/** Guards a route. The paywall takes the screen's place, so a purchase lands on that same screen. */
export function FeatureGate({
  children,
  ...paywallProps
}: PaywallProps & { feature: Feature; children: ReactNode }): ReactNode {
  const isUnlocked = useHasFeature(paywallProps.feature);
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) {
    setWasUnlocked(true);
  }
  return (
    <>
      {/* A tier that ends mid-edit hides the screen without unmounting it, so its unsaved input survives. */}
      {wasUnlocked && <Activity mode={isUnlocked ? "visible" : "hidden"}>{children}</Activity>}
      {!isUnlocked && <Paywall {...paywallProps} />}
    </>
  );
}
