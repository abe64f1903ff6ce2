import { createSubscription } from "@/dev/fakes/fake-billing";
import { FREE_ENTITLEMENT } from "@/models/entitlement";

export const GRANTED_PERMISSIONS = {
  photoLibraryPermission: "granted",
  cameraPermission: "granted",
  locationPermission: "granted",
};

/** The controls of a store account that has `tier`. */
export function createTierControls(tier) {
  return { storeEntitlement: { ...FREE_ENTITLEMENT, ...createSubscription(tier, Date.now()) } };
}
