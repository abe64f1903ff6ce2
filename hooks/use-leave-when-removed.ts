import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { goBack } from "@/lib/navigation";

/** Leaves the screen once its record, which existed when the screen opened, is gone. Returns true from then on. */
export function useLeaveWhenRemoved(recordExists: boolean): boolean {
  const [existedAtMount] = useState(recordExists);
  const isFocused = useIsFocused();
  const wasRemoved = existedAtMount && !recordExists;

  useEffect(() => {
    if (wasRemoved && isFocused) {
      goBack();
    }
  }, [wasRemoved, isFocused]);

  return wasRemoved;
}
