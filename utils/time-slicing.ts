const SLICE_DURATION_MS = 10;

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The timer starts with the slice. One started at its end would add the minimum timer delay to every slice. */
function startSlice(): { endTime: number; timer: Promise<void> } {
  return { endTime: performance.now() + SLICE_DURATION_MS, timer: sleep(SLICE_DURATION_MS) };
}

/** Returns a function to await between blocking calls. It yields to the event loop once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let slice = startSlice();
  return async function yieldIfSliceElapsed() {
    if (performance.now() >= slice.endTime) {
      await slice.timer;
      slice = startSlice();
    }
  };
}
