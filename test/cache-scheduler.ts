import { setImmediate } from "node:timers/promises";
import { minBy, pull } from "lodash-es";

/** Orders asynchronous calls by a virtual clock, so that a seed determines the whole interleaving. */
export function createScheduler(random) {
  let currentTime = 0;
  let suspendedCalls = [];
  let hasDelays = true;

  /** Most delays are short and a few are long, so that one job often stays suspended for many calls of another. */
  function waitRandomDelay() {
    const dueTime = currentTime + random() * (random() < 0.1 ? 100 : 1);
    return new Promise((resume) => suspendedCalls.push({ resume, dueTime }));
  }

  return {
    waitRandomDelay,
    /** Each method still takes effect at once, but resolves after a random delay. */
    delayMethods(adapter, methodNames) {
      for (const name of methodNames) {
        const method = adapter[name];
        adapter[name] = (...args) => method(...args).finally(() => hasDelays && waitRandomDelay());
      }
    },
    /** Resumes up to `stepCount` calls in order. */
    async runSteps(stepCount) {
      await setImmediate();
      for (let step = 0; step < stepCount && suspendedCalls.length > 0; step++) {
        const call = minBy(suspendedCalls, "dueTime");
        pull(suspendedCalls, call);
        currentTime = call.dueTime;
        call.resume();
        await setImmediate();
      }
    },
    /** The job that `startJob` starts runs while every other job stays suspended. */
    async runWithoutDelays(startJob) {
      hasDelays = false;
      startJob();
      await setImmediate();
      hasDelays = true;
    },
    /** Simulates a process kill: no suspended call ever resumes. */
    dropSuspendedCalls() {
      suspendedCalls = [];
    },
  };
}
