import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isRunning: boolean;
}

/** Wraps a user-triggered task. A failure is shown, and a second tap is ignored while the task runs. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => unknown): Action<Args> {
  // A ref, because both taps can arrive before the next render.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (args: Args) => task(...args),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  return {
    isRunning: isPending,
    run: (...args) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate(args);
      }
    },
  };
}
