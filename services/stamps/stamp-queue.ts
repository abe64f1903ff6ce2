import pLimit from "p-limit";
import pTimeout from "p-timeout";
import type { Stamp } from "@/models/stamp";
import { buildStampProofFile, type StampResponse } from "@/models/stamp-api";
import type { Platform } from "@/platform/platform";
import { STAMP_TIMEOUT_MS, StampHttpError, type StampService } from "@/platform/stamp-service";
import type { Stores } from "@/store/stores";
import { runInBackground } from "@/utils/run-in-background";

const MAX_FAILURE_COUNT = 3;
const INITIAL_RETRY_DELAY_MS = 5000;
const RETRY_BACKOFF_FACTOR = 4;
const INITIAL_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 60_000;

export interface StampQueue {
  /** Sends, or polls, every pending stamp now. */
  flushQueue(): void;
  /** Flushes now and on each reconnect. Returns the function that stops the queue. */
  startQueue(): () => void;
}

function sendRequest(stampService: StampService, { txRef, sha256, takenAt, lat, lon }: Stamp): Promise<StampResponse> {
  const location = lat === null || lon === null ? null : { lat, lon };
  return pTimeout(txRef ? stampService.status(txRef) : stampService.submit(sha256, takenAt, location), {
    milliseconds: STAMP_TIMEOUT_MS,
  });
}

export function createStampQueue({
  networkMonitor,
  stampService,
  stampStore,
}: Pick<Platform, "networkMonitor" | "stampService"> & Pick<Stores, "stampStore">): StampQueue {
  const runSerially = pLimit(1);
  const timersByStampId = new Map<string, ReturnType<typeof setTimeout>>();
  const queuedStampIds = new Set<string>();

  function scheduleAttempt(stampId: string, delayMs: number): void {
    timersByStampId.set(
      stampId,
      setTimeout(() => enqueueAttempt(stampId, delayMs), delayMs),
    );
  }

  function recordFailure(stamp: Stamp, error: unknown): void {
    const httpError = error instanceof StampHttpError ? error : null;
    const isRefused = httpError !== null && httpError.statusCode >= 400 && httpError.statusCode < 500;
    const failureCount = stamp.failureCount + 1;
    if (isRefused || failureCount >= MAX_FAILURE_COUNT) {
      stampStore.updateRecord(stamp.id, { failureCount, status: "failed" });
      return;
    }
    stampStore.updateRecord(stamp.id, { failureCount });
    const backoffMs = INITIAL_RETRY_DELAY_MS * RETRY_BACKOFF_FACTOR ** stamp.failureCount;
    scheduleAttempt(stamp.id, Math.max(backoffMs, httpError?.retryAfterMs ?? 0));
  }

  async function runAttempt(stampId: string, previousDelayMs: number): Promise<void> {
    const stamp = stampStore.getRecord(stampId);
    if (!stampService || stamp?.status !== "pending" || !(await networkMonitor.isOnline())) {
      return;
    }
    try {
      const response = await sendRequest(stampService, stamp);
      const proof = response.status === "confirmed" ? buildStampProofFile(stamp, response) : null;
      stampStore.updateRecord(stampId, { status: response.status, txRef: response.txRef, failureCount: 0, proof });
      if (!proof) {
        scheduleAttempt(stampId, Math.min(MAX_POLL_DELAY_MS, 2 * previousDelayMs || INITIAL_POLL_DELAY_MS));
      }
    } catch (error) {
      // Losing the connection during a request is not a failure. The reconnect resends it.
      if (await networkMonitor.isOnline()) {
        recordFailure(stamp, error);
      }
    }
  }

  function enqueueAttempt(stampId: string, previousDelayMs: number): void {
    clearTimeout(timersByStampId.get(stampId));
    timersByStampId.delete(stampId);
    if (!queuedStampIds.has(stampId)) {
      queuedStampIds.add(stampId);
      runInBackground(
        "runAttempt",
        runSerially(runAttempt, stampId, previousDelayMs).finally(() => queuedStampIds.delete(stampId)),
      );
    }
  }

  function flushQueue(): void {
    for (const stamp of stampStore.listRecords().filter(({ status }) => status === "pending")) {
      enqueueAttempt(stamp.id, 0);
    }
  }

  return {
    flushQueue,
    startQueue() {
      flushQueue();
      const unsubscribe = networkMonitor.subscribe((isOnline) => {
        if (isOnline) {
          flushQueue();
        }
      });
      return () => {
        unsubscribe();
        timersByStampId.forEach((timer) => clearTimeout(timer));
      };
    },
  };
}
