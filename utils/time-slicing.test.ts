import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createTimeSlicer } from "./time-slicing";

function queueTask() {
  const task = vi.fn();
  setTimeout(task, 0);
  return task;
}

async function runBlockingCall(yieldIfSliceElapsed, durationMs) {
  vi.advanceTimersByTime(durationMs);
  await yieldIfSliceElapsed();
}

describe("createTimeSlicer", () => {
  beforeEach(() => vi.useFakeTimers({ toFake: ["performance"] }));
  afterEach(() => vi.useRealTimers());

  it("does not yield within a slice", async () => {
    const task = queueTask();

    await runBlockingCall(createTimeSlicer(), 5);

    expect(task).not.toHaveBeenCalled();
  });

  it("yields to other tasks once the slice has elapsed", async () => {
    const task = queueTask();

    await runBlockingCall(createTimeSlicer(), 20);

    expect(task).toHaveBeenCalled();
  });

  it("starts a new slice after yielding", async () => {
    const yieldIfSliceElapsed = createTimeSlicer();
    await runBlockingCall(yieldIfSliceElapsed, 20);
    const task = queueTask();

    await runBlockingCall(yieldIfSliceElapsed, 5);

    expect(task).not.toHaveBeenCalled();
  });
});
