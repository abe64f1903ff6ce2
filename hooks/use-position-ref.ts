import { noop } from "lodash-es";
import { type RefObject, useEffect, useRef } from "react";
import { usePlatform } from "@/lib/app-context";
import type { Position } from "@/platform/location-tracker";
import { usePermission } from "./use-permission";

/** Holds the latest position while the component is mounted, so that the shutter never waits for one. */
export function usePositionRef(): RefObject<Position | null> {
  const { locationTracker } = usePlatform();
  const { status } = usePermission("location");
  const positionRef = useRef<Position | null>(null);

  useEffect(() => {
    if (status !== "granted") {
      return;
    }
    // With location services off, photos are taken without a position.
    const pendingStop = locationTracker
      .watchPosition((position) => {
        positionRef.current = position;
      })
      .catch(() => noop);
    return () => void pendingStop.then((stopWatching) => stopWatching());
  }, [locationTracker, status]);

  return positionRef;
}
