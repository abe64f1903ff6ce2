import { useIsMutating, useMutation } from "@tanstack/react-query";
import { type RefObject, useRef } from "react";
import { usePlatform, useServices } from "@/lib/app-context";
import type { Camera } from "@/platform/platform-views";
import { usePositionRef } from "./use-position-ref";
import { useSpaceRecovery } from "./use-space-recovery";

const MUTATION_KEY = ["capture"];

/** Every press is queued, however quickly the presses come. */
export function useShutter(): { cameraRef: RefObject<Camera | null>; isCapturing: boolean; pressShutter: () => void } {
  const { captureService } = useServices();
  const { haptics } = usePlatform();
  const runWithSpaceRecovery = useSpaceRecovery();
  const positionRef = usePositionRef();
  const cameraRef = useRef<Camera>(null);
  const isCapturing = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (camera: Camera) =>
      runWithSpaceRecovery(() => captureService.capturePhoto(camera, positionRef.current)),
  });

  function pressShutter(): void {
    if (cameraRef.current) {
      haptics.playFeedback("impact");
      mutate(cameraRef.current);
    }
  }

  return { cameraRef, isCapturing, pressShutter };
}
