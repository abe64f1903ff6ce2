import { clamp } from "lodash-es";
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
  /** Sends a stored pending stamp. The other stamps keep their schedules. */
  enqueueStamp(stampId: string): void;
  /** Sends, or polls, every pending stamp now and on each reconnect. Returns the function that stops the queue. */
  startQueue(): () => void;
}

function sendRequest(stampService: StampService, { txRef, sha256, takenAt, lat, lon }: Stamp): Promise<StampResponse> {
  const location = lat === null || lon === null ? null : { lat, lon };
  return pTimeout(txRef ? stampService.status(txRef) : stampService.submit(sha256, takenAt, location), {
    milliseconds: STAMP_TIMEOUT_MS,
  });
}

function getPollDelay(previousDelayMs: number): number {
  return clamp(2 * previousDelayMs, INITIAL_POLL_DELAY_MS, MAX_POLL_DELAY_MS);
}

export function createStampQueue({
  appLifecycle,
  networkMonitor,
  stampService,
  stampStore,
}: Pick<Platform, "appLifecycle" | "networkMonitor" | "stampService"> & Pick<Stores, "stampStore">): StampQueue {
  const runSerially = pLimit(1);
  const timersByStampId = new Map<string, ReturnType<typeof setTimeout>>();
  const queuedStampIds = new Set<string>();
  let isAwaitingReconnect = false;
  let reconnectCount = 0;
  let isStopped = false;

  async function checkConnection(): Promise<boolean> {
    const isOnline = await networkMonitor.isOnline();
    isAwaitingReconnect ||= !isOnline;
    return isOnline;
  }

  function scheduleAttempt(stampId: string, delayMs: number): void {
    timersByStampId.set(
      stampId,
      setTimeout(() => enqueueAttempt(stampId, delayMs), delayMs),
    );
  }

  function handleResponse(stamp: Stamp, response: StampResponse, previousDelayMs: number): void {
    if (response.status === "confirmed") {
      const proof = buildStampProofFile(stamp, response);
      stampStore.updateRecord(stamp.id, { status: "confirmed", txRef: response.txRef, proof });
      return;
    }
    if (!stamp.txRef) {
      stampStore.updateRecord(stamp.id, { txRef: response.txRef });
    }
    scheduleAttempt(stamp.id, getPollDelay(previousDelayMs));
  }

  function handleError(stamp: Stamp, error: unknown, previousDelayMs: number): void {
    const httpError = error instanceof StampHttpError ? error : null;
    const isRefused = httpError !== null && httpError.statusCode >= 400 && httpError.statusCode < 500;
    const retryAfterMs = httpError?.retryAfterMs ?? 0;
    const failureCount = stamp.failureCount + 1;
    if (stamp.txRef && !isRefused) {
      // The server anchors an accepted stamp whether or not it can be polled.
      scheduleAttempt(stamp.id, Math.max(getPollDelay(previousDelayMs), retryAfterMs));
    } else if (isRefused || failureCount >= MAX_FAILURE_COUNT) {
      stampStore.updateRecord(stamp.id, { failureCount, status: "failed" });
    } else {
      stampStore.updateRecord(stamp.id, { failureCount });
      const backoffMs = INITIAL_RETRY_DELAY_MS * RETRY_BACKOFF_FACTOR ** stamp.failureCount;
      scheduleAttempt(stamp.id, Math.max(backoffMs, retryAfterMs));
    }
  }

  async function runAttempt(stampId: string, previousDelayMs: number): Promise<void> {
    queuedStampIds.delete(stampId);
    clearTimeout(timersByStampId.get(stampId));
    timersByStampId.delete(stampId);
    const stamp = stampStore.getRecord(stampId);
    if (isStopped || !stampService || stamp?.status !== "pending" || !(await checkConnection())) {
      return;
    }
    const initialReconnectCount = reconnectCount;
    try {
      handleResponse(stamp, await sendRequest(stampService, stamp), previousDelayMs);
    } catch (error) {
      // Losing the connection during a request is not a failure. The reconnect resends it.
      if ((await checkConnection()) && reconnectCount === initialReconnectCount) {
        handleError(stamp, error, previousDelayMs);
      }
    }
  }

  function enqueueAttempt(stampId: string, previousDelayMs: number): void {
    if (!queuedStampIds.has(stampId)) {
      queuedStampIds.add(stampId);
      runInBackground("runAttempt", runSerially(runAttempt, stampId, previousDelayMs));
    }
  }

  function enqueuePendingStamps(): void {
    for (const stamp of stampStore.listRecords().filter(({ status }) => status === "pending")) {
      enqueueAttempt(stamp.id, 0);
    }
  }

  /** The monitor also reports changes between two online states, which must not cut a backoff short. */
  function resumeAfterReconnect(): void {
    if (isAwaitingReconnect) {
      isAwaitingReconnect = false;
      reconnectCount++;
      enqueuePendingStamps();
    }
  }

  return {
    enqueueStamp: (stampId) => enqueueAttempt(stampId, 0),
    startQueue() {
      isStopped = false;
      enqueuePendingStamps();
      const unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => {
        if (isOnline) {
          resumeAfterReconnect();
        } else {
          isAwaitingReconnect = true;
        }
      });
      // A suspended app can miss the reconnect event.
      const unsubscribeFromLifecycle = appLifecycle.subscribe(resumeAfterReconnect);
      return () => {
        isStopped = true;
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
        timersByStampId.forEach((timer) => clearTimeout(timer));
      };
    },
  };
}
