export interface JobProgress {
  completedCount: number;
  totalCount: number;
}

/** Passed to every long-running service call. */
export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

export class AbortError extends Error {
  constructor() {
    super("The job was aborted through its signal");
  }
}

/** React Native's AbortSignal has no throwIfAborted(). */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AbortError();
  }
}

/** Rejects as soon as `signal` aborts. `promise` keeps running, so it must release its own resources. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    signal?.addEventListener("abort", () => reject(new AbortError()));
    throwIfAborted(signal);
  });
}
