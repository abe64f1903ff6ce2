import { createStore, type StoreApi } from "zustand/vanilla";
import { type Entitlement, FREE_ENTITLEMENT, type PaidTier } from "@/models/entitlement";
import type { BiometricResult } from "@/platform/biometrics";
import type { PermissionStatus } from "@/platform/permissions";

/** The state of the simulated world. The dev panel and the tests set it, and the fakes read it. */
export interface ControlState {
  isPanelButtonVisible: boolean;
  isOnline: boolean;
  /** Simulated time that has passed for both the device and the store. */
  elapsedMs: number;
  /** How far the device's clock is from the true time. */
  clockSkewMs: number;

  photoLibraryPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  permissionResponse: "granted" | "limited" | "denied";

  diskCapacityBytes: number;
  undeletableFileName: string | null;
  keyValueWriteMode: "succeed" | "fail";
  librarySaveMode: "succeed" | "fail" | "hang";
  deletePromptMode: "ask" | "allow" | "refuse";
  pickerReturnsAssetIds: boolean;
  printMode: "succeed" | "dropMarkers" | "fail" | "hang";
  hasMailAccount: boolean;
  biometricResult: BiometricResult | "notEnrolled";

  hasBilling: boolean;
  storeMode: "succeed" | "cancelled" | "pending" | "declined" | "unreachable" | "hang";
  storeEntitlement: Entitlement;
  /** A subscription that was bought on another device. */
  restorableTier: PaidTier | null;
  purchaseRequestCount: number;
  adMode: "succeed" | "fail";
  adRequestCount: number;

  stampMode: "succeed" | "delay" | "offline" | "refuse" | "notConfigured";
  stampUrlOverride: string | null;
}

export type Controls = StoreApi<ControlState>;

export const DEFAULT_CONTROLS: ControlState = {
  isPanelButtonVisible: true,
  isOnline: true,
  elapsedMs: 0,
  clockSkewMs: 0,
  photoLibraryPermission: "undetermined",
  cameraPermission: "undetermined",
  locationPermission: "undetermined",
  permissionResponse: "granted",
  diskCapacityBytes: 64_000_000_000,
  undeletableFileName: null,
  keyValueWriteMode: "succeed",
  librarySaveMode: "succeed",
  deletePromptMode: "ask",
  pickerReturnsAssetIds: true,
  printMode: "succeed",
  hasMailAccount: true,
  biometricResult: "success",
  hasBilling: true,
  storeMode: "succeed",
  storeEntitlement: FREE_ENTITLEMENT,
  restorableTier: null,
  purchaseRequestCount: 0,
  adMode: "succeed",
  adRequestCount: 0,
  stampMode: "succeed",
  stampUrlOverride: null,
};

export function createControls(overrides: Partial<ControlState> = {}): Controls {
  return createStore(() => ({ ...DEFAULT_CONTROLS, ...overrides }));
}

/** Simulates a hang that ends when the control changes. */
export function waitWhileHanging(
  controls: Controls,
  key: "librarySaveMode" | "printMode" | "storeMode",
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = controls.subscribe(resolveUnlessHanging);
    function resolveUnlessHanging(): void {
      if (controls.getState()[key] !== "hang") {
        unsubscribe();
        resolve();
      }
    }
    resolveUnlessHanging();
  });
}
