import { noop } from "lodash-es";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { StampHttpError } from "@/platform/stamp-service";
import { createAppWithPhotos } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";

afterEach(() => void vi.useRealTimers());

async function createFixture(photoCount = 1, options = {}) {
  const { app, photos } = await createAppWithPhotos(photoCount, options);
  vi.useFakeTimers();
  const stopQueue = app.stampQueue.startQueue();
  onTestFinished(stopQueue);
  return {
    app,
    photos,
    stopQueue,
    submit: vi.spyOn(app.platform.stampService, "submit"),
    status: vi.spyOn(app.platform.stampService, "status"),
  };
}

async function stampPhotos(app, photos) {
  await app.photoStamper.stampPhotos(getIds(photos));
  await vi.advanceTimersByTimeAsync(0);
}

async function setControls(app, changes) {
  app.controls.setState(changes);
  await vi.advanceTimersByTimeAsync(0);
}

function getStamp(app) {
  return app.stampStore.listRecords()[0];
}

/** Replaces `spy` with `respond`, and returns an array that collects the seconds from now to each call. */
function recordCallTimes(spy, respond) {
  const startTime = Date.now();
  const callSeconds = [];
  spy.mockImplementation((...args) => {
    callSeconds.push((Date.now() - startTime) / 1000);
    return respond(...args);
  });
  return callSeconds;
}

describe("submitting", () => {
  test("a stamp is pending until the server confirms it", async () => {
    const { app, photos } = await createFixture();

    await stampPhotos(app, photos);
    expect(getStamp(app)).toMatchObject({ status: "pending", txRef: expect.any(String), proof: null });
    await vi.advanceTimersByTimeAsync(2000);
    expect(getStamp(app)).toMatchObject({ status: "confirmed", proof: { sha256: getStamp(app).sha256 } });
  });

  test("sends one request at a time", async () => {
    const { app, photos, submit } = await createFixture(3);
    const callSeconds = recordCallTimes(submit, () => new Promise(noop));

    await stampPhotos(app, photos);
    await vi.advanceTimersByTimeAsync(29_000);

    expect(callSeconds).toEqual([0, 10, 20]);
  });

  test("a request times out after 10 s", async () => {
    const { app, photos } = await createFixture(1, { controls: { stampMode: "delay" } });
    await stampPhotos(app, photos);

    await vi.advanceTimersByTimeAsync(9999);
    expect(getStamp(app).failureCount).toBe(0);
    await vi.advanceTimersByTimeAsync(1);
    expect(getStamp(app)).toMatchObject({ status: "pending", failureCount: 1 });
  });

  test.each([
    ["a 500", new StampHttpError(500), [0, 5, 25]],
    ["a network error", new TypeError("Network request failed"), [0, 5, 25]],
    ["a 503 with Retry-After", new StampHttpError(503, 60_000), [0, 60, 120]],
  ])("backs off after %s and fails at the third", async (_description, error, expectedSeconds) => {
    const { app, photos, submit } = await createFixture();
    const callSeconds = recordCallTimes(submit, () => Promise.reject(error));

    await stampPhotos(app, photos);
    await vi.runAllTimersAsync();

    expect(callSeconds).toEqual(expectedSeconds);
    expect(getStamp(app).status).toBe("failed");
  });

  test("a 4xx fails its stamp at once and does not affect the next", async () => {
    const { app, photos, submit } = await createFixture(2);
    submit.mockRejectedValueOnce(new StampHttpError(400));

    await stampPhotos(app, photos);
    await vi.runAllTimersAsync();

    expect(app.stampStore.listRecords()).toMatchObject([{ status: "failed" }, { status: "confirmed" }]);
    expect(submit).toHaveBeenCalledTimes(2);
  });

  test("a retry gives a failed stamp three more attempts", async () => {
    const { app, photos, submit } = await createFixture(1, { controls: { stampMode: "offline" } });
    await stampPhotos(app, photos);
    await vi.runAllTimersAsync();

    await stampPhotos(app, photos);
    await vi.advanceTimersByTimeAsync(5000);
    await setControls(app, { stampMode: "succeed" });
    await vi.runAllTimersAsync();

    expect(submit).toHaveBeenCalledTimes(6);
    expect(app.stampStore.listRecords()).toMatchObject([{ status: "confirmed" }]);
  });

  test("a new stamp does not cut short the backoff of another", async () => {
    const { app, photos } = await createFixture(3, { controls: { stampMode: "offline" } });

    for (const photo of photos) {
      await stampPhotos(app, [photo]);
    }

    expect(app.stampStore.listRecords().map((stamp) => stamp.failureCount)).toEqual([1, 1, 1]);
  });

  test("repeated online events do not cut short a backoff", async () => {
    const networkMonitor = { isOnline: async () => true, subscribe: vi.fn(() => noop) };
    const { app, photos, submit } = await createFixture(1, {
      controls: { stampMode: "offline" },
      platform: { networkMonitor },
    });
    await stampPhotos(app, photos);

    const [emitNetworkState] = networkMonitor.subscribe.mock.lastCall;
    emitNetworkState(true);
    await vi.advanceTimersByTimeAsync(4999);

    expect(submit).toHaveBeenCalledTimes(1);
  });
});

describe("offline", () => {
  test("makes no attempt until the device reconnects", async () => {
    const { app, photos, submit } = await createFixture(1, { controls: { isOnline: false } });
    await stampPhotos(app, photos);
    await vi.runAllTimersAsync();
    expect(submit).not.toHaveBeenCalled();

    await setControls(app, { isOnline: true });
    await vi.runAllTimersAsync();

    expect(getStamp(app)).toMatchObject({ status: "confirmed", failureCount: 0 });
  });

  test("a reconnect resends without waiting for the backoff", async () => {
    const { app, photos } = await createFixture(1, { controls: { stampMode: "offline" } });
    await stampPhotos(app, photos);

    await setControls(app, { isOnline: false });
    await setControls(app, { isOnline: true, stampMode: "succeed" });

    expect(getStamp(app).txRef).toEqual(expect.any(String));
  });

  test.each([1000, 60_000])("losing the connection for %i ms during a request is no failure", async (offlineMs) => {
    const { app, photos } = await createFixture(1, { controls: { stampMode: "delay" } });
    await stampPhotos(app, photos);

    await setControls(app, { isOnline: false });
    await vi.advanceTimersByTimeAsync(offlineMs);
    await setControls(app, { isOnline: true, stampMode: "succeed" });
    await vi.runAllTimersAsync();

    expect(getStamp(app)).toMatchObject({ status: "confirmed", failureCount: 0 });
  });

  test("resumes in the foreground when the reconnect event was missed", async () => {
    const networkMonitor = { isOnline: vi.fn(async () => false), subscribe: () => noop };
    const { app, photos } = await createFixture(1, { platform: { networkMonitor } });
    await stampPhotos(app, photos);

    networkMonitor.isOnline.mockResolvedValue(true);
    app.platform.appLifecycle.emitState("active");
    await vi.runAllTimersAsync();

    expect(getStamp(app).status).toBe("confirmed");
  });
});

describe("polling", () => {
  test.each([
    ["stays pending", async (txRef) => ({ txRef, status: "pending" })],
    ["cannot be polled", () => Promise.reject(new StampHttpError(503))],
  ])("an accepted stamp that %s is polled until it confirms", async (_description, respond) => {
    const { app, photos, status } = await createFixture();
    const callSeconds = recordCallTimes(status, respond);

    await stampPhotos(app, photos);
    await vi.advanceTimersByTimeAsync(200_000);
    status.mockRestore();
    await vi.runAllTimersAsync();

    expect(callSeconds).toEqual([2, 6, 14, 30, 62, 122, 182]);
    expect(getStamp(app)).toMatchObject({ status: "confirmed", failureCount: 0 });
  });

  test("a stamp that the server no longer knows fails, and a retry submits it again", async () => {
    const { app, photos, submit, status } = await createFixture();
    status.mockRejectedValueOnce(new StampHttpError(404));
    await stampPhotos(app, photos);
    await vi.runAllTimersAsync();
    expect(getStamp(app).status).toBe("failed");

    await stampPhotos(app, photos);
    await vi.runAllTimersAsync();

    expect(submit).toHaveBeenCalledTimes(2);
    expect(getStamp(app).status).toBe("confirmed");
  });
});

describe("relaunch", () => {
  async function relaunchApp({ app, stopQueue }) {
    stopQueue();
    await app.database.flushChanges();
    return app.relaunchApp();
  }

  test.each([
    ["submits a stamp that was queued offline", false, 1],
    ["polls a stamp that the server had accepted", true, 0],
  ])("%s", async (_description, isOnline, expectedSubmitCount) => {
    const fixture = await createFixture(1, { controls: { isOnline } });
    await stampPhotos(fixture.app, fixture.photos);
    const app = await relaunchApp(fixture);
    const submit = vi.spyOn(app.platform.stampService, "submit");
    await setControls(app, { isOnline: true });

    onTestFinished(app.stampQueue.startQueue());
    await vi.runAllTimersAsync();

    expect(getStamp(app).status).toBe("confirmed");
    expect(submit).toHaveBeenCalledTimes(expectedSubmitCount);
  });

  test("keeps a confirmed stamp's proof", async () => {
    const fixture = await createFixture();
    await stampPhotos(fixture.app, fixture.photos);
    await vi.runAllTimersAsync();

    expect(getStamp(await relaunchApp(fixture))).toEqual({ ...getStamp(fixture.app), status: "confirmed" });
  });

  test("a stopped queue sends nothing more", async () => {
    const { app, photos, submit, stopQueue } = await createFixture(2, { controls: { stampMode: "delay" } });
    await stampPhotos(app, photos);

    stopQueue();
    await vi.runAllTimersAsync();

    expect(submit).toHaveBeenCalledTimes(1);
  });
});
