import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { Platform } from "@/platform/platform";
import type { Stores } from "@/store/stores";
import { GRACE_DAYS } from "./plan";

const SAVE_INTERVAL_MS = millisecondsInMinute;

/** Estimates the store's time from the device clock, which the user can set. */
interface StoreClock {
  /** Never decreases between two calls of `synchronizeTime`. */
  estimateTime(): number;
  /** The latest estimate, which at launch is the one that the previous process saved. */
  getLastEstimate(): number;
  synchronizeTime(storeTime: number): void;
  saveEstimate(): void;
}

/** Returns the offset from device time to store time after the device clock has moved by `stepMs`. */
function adjustOffset(offsetMs: number, stepMs: number): number {
  const wasSetBack = stepMs < 0;
  // Counting the correction of a slow clock as elapsed time would end a paid tier. Grace covers smaller offsets.
  const wasCorrected = offsetMs > GRACE_DAYS * millisecondsInDay && stepMs > offsetMs - millisecondsInMinute;
  if (wasCorrected) {
    return Math.max(0, offsetMs - stepMs);
  }
  return wasSetBack ? offsetMs - stepMs : offsetMs;
}

export function createStoreClock({
  clock,
  entitlementStore,
}: Pick<Platform, "clock"> & Pick<Stores, "entitlementStore">): StoreClock {
  let { clockOffsetMs, lastDeviceTime } = entitlementStore.getState();

  function getLastEstimate(): number {
    return lastDeviceTime + clockOffsetMs;
  }

  function saveEstimate(): void {
    entitlementStore.updateState({ clockOffsetMs, lastDeviceTime });
  }

  return {
    getLastEstimate,
    saveEstimate,
    estimateTime() {
      const deviceTime = clock.getCurrentTime();
      clockOffsetMs = adjustOffset(clockOffsetMs, deviceTime - lastDeviceTime);
      lastDeviceTime = deviceTime;
      const saved = entitlementStore.getState();
      if (clockOffsetMs !== saved.clockOffsetMs || deviceTime - saved.lastDeviceTime >= SAVE_INTERVAL_MS) {
        saveEstimate();
      }
      return getLastEstimate();
    },
    synchronizeTime(storeTime) {
      lastDeviceTime = clock.getCurrentTime();
      clockOffsetMs = storeTime - lastDeviceTime;
      saveEstimate();
    },
  };
}
