import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { advanceClock, listCachePaths, writeCacheFiles } from "@/test/cache-files";
import { createTestApp } from "@/test/test-app";
import { IDLE_CHECK_INTERVAL_MS, scheduleAutomaticCleaning } from "./automatic-cleaning";

/** Each file has 100 bytes. */
async function createAppWithFileAges(ageDaysByPath, limits = {}) {
  const app = await createTestApp();
  app.cacheStore.updateState(limits);
  for (const [path, days] of Object.entries(ageDaysByPath)) {
    advanceClock(app, { days: -days });
    await writeCacheFiles(app, { [path]: 100 });
    advanceClock(app, { days });
  }
  return app;
}

describe("enforceLimits", () => {
  it("defaults to 7 days and 500 MB", async () => {
    expect((await createTestApp()).cacheStore.getState()).toMatchObject({ maxAgeDays: 7, maxBytes: 500_000_000 });
  });

  it.each([
    {
      title: "deletes the files over the age limit",
      ages: { "Print/old": 7.1, "Print/recent": 6.9 },
      limits: {},
      expectedPaths: ["Print/recent"],
    },
    {
      title: "deletes the oldest files until the rest fit the size limit",
      ages: { "Camera/a": 1, "Print/b": 4, "Camera/c": 3, "Print/d": 2 },
      limits: { maxBytes: 250 },
      expectedPaths: ["Camera/a", "Print/d"],
    },
    {
      title: "applies the size limit when the age limit is off",
      ages: { "Print/a": 90, "Print/b": 80 },
      limits: { maxAgeDays: null, maxBytes: 100 },
      expectedPaths: ["Print/b"],
    },
    {
      title: "deletes nothing when both limits are off",
      ages: { "Print/a": 90 },
      limits: { maxAgeDays: null, maxBytes: null },
      expectedPaths: ["Print/a"],
    },
    {
      title: "neither deletes nor counts the system's files",
      ages: { "WebView/a": 90, "Print/a": 1 },
      limits: { maxBytes: 100 },
      expectedPaths: ["Print/a", "WebView/a"],
    },
    {
      title: "deletes all thumbnails when the oldest one is due",
      ages: { "image_manager_disk_cache/a": 3, "Print/a": 2, "image_manager_disk_cache/b": 1 },
      limits: { maxBytes: 100 },
      expectedPaths: ["Print/a"],
    },
  ])("$title", async ({ ages, limits, expectedPaths }) => {
    const app = await createAppWithFileAges(ages, limits);

    await app.cacheCleaner.enforceLimits();

    expect(await listCachePaths(app)).toEqual(expectedPaths);
  });

  it("deletes a newer file instead of a leased one", async () => {
    const app = await createAppWithFileAges({ "Camera/a": 9, "Print/a": 1 }, { maxBytes: 100 });
    app.tempFileService.acquireLease().retainModuleOutput("camera");

    await app.cacheCleaner.enforceLimits();

    expect(await listCachePaths(app)).toEqual(["Camera/a"]);
  });

  it("records an automatic result", async () => {
    const app = await createAppWithFileAges({ "Print/a": 9 });

    await app.cacheCleaner.enforceLimits();

    expect(app.cacheStore.getState().lastResult).toMatchObject({ isAutomatic: true, freed: { bytes: 100 } });
  });

  it("records no result when nothing is due", async () => {
    const app = await createAppWithFileAges({ "Print/a": 1 });

    await app.cacheCleaner.enforceLimits();

    expect(app.cacheStore.getState().lastResult).toBeNull();
  });
});

describe("scheduleAutomaticCleaning", () => {
  let tempFileService;
  let enforceLimits;
  let cancelCleaning;

  beforeEach(async () => {
    ({ tempFileService } = await createTestApp());
    vi.useFakeTimers();
    enforceLimits = vi.fn(async () => {});
    cancelCleaning = scheduleAutomaticCleaning({ enforceLimits }, tempFileService);
  });
  afterEach(() => vi.useRealTimers());

  it("runs once for each launch", () => {
    vi.advanceTimersByTime(5 * IDLE_CHECK_INTERVAL_MS);

    expect(enforceLimits).toHaveBeenCalledOnce();
  });

  it("waits until no job is running", async () => {
    const lease = tempFileService.acquireLease();
    vi.advanceTimersByTime(5 * IDLE_CHECK_INTERVAL_MS);
    expect(enforceLimits).not.toHaveBeenCalled();

    await lease.releaseFiles();
    vi.advanceTimersByTime(IDLE_CHECK_INTERVAL_MS);

    expect(enforceLimits).toHaveBeenCalledOnce();
  });

  it("does not run after it is cancelled", () => {
    cancelCleaning();
    vi.advanceTimersByTime(IDLE_CHECK_INTERVAL_MS);

    expect(enforceLimits).not.toHaveBeenCalled();
  });
});
