const SLICE_DURATION_MS = 24;

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns a function to await between blocking calls. It yields to the event loop once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async function yieldIfSliceElapsed() {
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await sleep(0);
      sliceStartTime = performance.now();
    }
  };
}
