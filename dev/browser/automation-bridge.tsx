import { type ReactNode, useEffect } from "react";
import type { Controls } from "@/dev/fakes/controls";
import type { DeviceHost } from "@/dev/fakes/device-host";
import type { FakeDevice } from "@/dev/fakes/fake-device";
import { loadSampleJobs } from "@/dev/sample-data/sample-jobs";
import { type AppDependencies, useAppDependencies } from "@/lib/app-context";

interface AutomationBridgeProps {
  controls: Controls;
  device: FakeDevice;
  host: DeviceHost;
}

declare global {
  /** Lets the browser tests and the benchmarks arrange and inspect the device. */
  var shotDocket: AppDependencies & AutomationBridgeProps & { loadSampleJobs: () => Promise<void> };
}

export function AutomationBridge({ controls, device, host }: AutomationBridgeProps): ReactNode {
  const dependencies = useAppDependencies();
  useEffect(() => {
    globalThis.shotDocket = {
      ...dependencies,
      controls,
      device,
      host,
      loadSampleJobs: () => loadSampleJobs(dependencies, device.photoLibrary, controls),
    };
  }, [dependencies, controls, device, host]);
  return null;
}
