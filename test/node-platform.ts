import { createHash, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { once } from "lodash-es";
import { createCanvasKitTextEngine } from "@/dev/canvaskit-text-engine";
import { createFakeBilling } from "@/dev/fakes/fake-billing";
import { createFakeClock } from "@/dev/fakes/fake-clock";
import { createFakeNetworkMonitor } from "@/dev/fakes/fake-network-monitor";
import { createFakeStampService } from "@/dev/fakes/fake-stamp-service";

const requireModule = createRequire(import.meta.url);

const loadSkia = once(async () => {
  const canvasKit = await requireModule("canvaskit-wasm/bin/full/canvaskit")();
  return requireModule("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(canvasKit);
});

const nodeGraphics = {
  loadSkia,
  loadTextEngine: once(async () =>
    createCanvasKitTextEngine(await loadSkia(), (fontPath) => readFile(`node_modules/@fontsource/${fontPath}`)),
  ),
};

export const nodeCryptography = {
  createUuid: randomUUID,
  computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
};

function createFakeLifecycle() {
  const listeners = new Set();
  return {
    emitState: (state) => listeners.forEach((listener) => listener(state)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createNodePlatform(device, controls) {
  return {
    ...device,
    appLifecycle: createFakeLifecycle(),
    billing: createFakeBilling(controls),
    clock: createFakeClock(controls),
    cryptography: nodeCryptography,
    deviceLocale: { getLanguageTags: () => ["en-GB"], getRegionCode: () => "GB" },
    graphics: nodeGraphics,
    networkMonitor: createFakeNetworkMonitor(controls),
    stampService: createFakeStampService(controls, nodeCryptography),
  };
}
