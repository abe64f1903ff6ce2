import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { useServices } from "@/lib/app-context";
import { type Feature, hasFeature } from "@/services/tiers/feature-tiers";

/**
 * Returns a function that runs an action at once if its feature is unlocked. Otherwise it opens the paywall,
 * and runs the action when the user returns with the feature unlocked.
 */
export function useFeatureGate(sampleFolderId?: string): (feature: Feature, action: () => void) => void {
  const { entitlementService } = useServices();
  const deferredRef = useRef<{ feature: Feature; action: () => void } | null>(null);

  useFocusEffect(
    useCallback(() => {
      const deferred = deferredRef.current;
      deferredRef.current = null;
      if (deferred && hasFeature(entitlementService.getCurrentPlan().tier, deferred.feature)) {
        deferred.action();
      }
    }, [entitlementService]),
  );

  return (feature, action) => {
    if (hasFeature(entitlementService.getCurrentPlan().tier, feature)) {
      action();
    } else {
      deferredRef.current = { feature, action };
      router.navigate({ pathname: "/paywall", params: { feature, folderId: sampleFolderId } });
    }
  };
}
