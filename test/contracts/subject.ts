import { test as baseTest } from "vitest";
import { createControls } from "@/dev/fakes/controls";
import { createFakeDevice } from "@/dev/fakes/fake-device";
import { createNodeHost } from "@/test/node-host";
import { createNodePlatform } from "@/test/node-platform";

/** What the suites run against: the fakes of dev/, or the phone adapters as "ios" or "android". */
export const SUBJECT_NAME = process.env.EXPO_OS ?? "fake";

async function createFakeSubject() {
  const controls = createControls();
  const host = createNodeHost();
  const device = await createFakeDevice(host, controls);
  const { addAsset, listAllAssets } = device.photoLibrary;
  return { ...createNodePlatform(device, controls), controls, host, addAsset, listAllAssets };
}

/** `subject` has the platform interfaces, and the means to act as the user and the system behind them. */
export const test = baseTest.extend({
  // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  async subject({}, use) {
    const subject =
      SUBJECT_NAME === "fake" ? await createFakeSubject() : (await import("./phone-subject")).createPhoneSubject();
    subject.controls.setState({ photoLibraryPermission: "granted" });
    await use(subject);
    subject.dispose?.();
  },
});
