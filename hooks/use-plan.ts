import { useStore } from "zustand";
import { useServices, useStores } from "@/lib/app-context";
import type { Entitlement } from "@/models/entitlement";
import { type Feature, hasFeature } from "@/services/tiers/feature-tiers";
import type { Plan } from "@/services/tiers/plan";

export function usePlan(): Plan {
  return useStore(useServices().entitlementService.planStore);
}

export function useHasFeature(feature: Feature): boolean {
  return hasFeature(usePlan().tier, feature);
}

/** For the dates to display. Access is decided by usePlan alone. */
export function useEntitlement(): Entitlement {
  return useStore(useStores().entitlementStore, (state) => state.entitlement);
}
