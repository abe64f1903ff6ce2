import { noop } from "lodash-es";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { runInterleaving } from "@/test/cache-simulation";

const SEED_COUNT = 1000;

async function findFirstFailure(options) {
  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    const failures = await runInterleaving(seed, options);
    if (failures.length > 0) {
      return { seed, failures };
    }
  }
  return null;
}

describe("interleavings of capture, import, report, share, vault, clear, sweep and kill", { timeout: 300_000 }, () => {
  beforeEach(() => {
    // With a frozen clock no time slice elapses, so the seed alone determines the order.
    vi.useFakeTimers({ toFake: ["Date", "performance"] });
    vi.spyOn(console, "warn").mockImplementation(noop);
  });
  afterEach(() => vi.useRealTimers().restoreAllMocks());

  it("keep every photo, PDF and logo, fail no job and delete no file in use, for 1,000 seeds", async () => {
    expect(await findFirstFailure()).toBeNull();
    // A background job reports its failure only as a warning.
    expect(console.warn).not.toHaveBeenCalled();
  });

  it.each(["Camera", "ImagePicker", "ImageManipulator", "Print", "library-staging", "report-work", "share-copies"])(
    "lose a file in use when the leases on %s are off",
    async (unleasedDirectory) => {
      const result = await findFirstFailure({ unleasedDirectory });

      expect(result?.failures).toContainEqual(expect.stringContaining(`${unleasedDirectory}/`));
    },
  );
});
