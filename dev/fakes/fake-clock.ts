import type { Clock } from "@/platform/clock";
import type { Controls } from "./controls";

export function getTrueTime(controls: Controls): number {
  return Date.now() + controls.getState().elapsedMs;
}

export function createFakeClock(controls: Controls): Clock {
  return { getCurrentTime: () => getTrueTime(controls) + controls.getState().clockSkewMs };
}
