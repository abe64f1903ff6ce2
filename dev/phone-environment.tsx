import { phoneAdapters, phoneViews } from "@/platform/phone/phone-platform";
import type { DevEnvironment } from "./dev-environment";
import type { Controls } from "./fakes/controls";
import { createFakeNetworkMonitor } from "./fakes/fake-network-monitor";
import { DevPanel } from "./panel/dev-panel";

export function createPhoneEnvironment(controls: Controls): DevEnvironment {
  return {
    adapters: { ...phoneAdapters, networkMonitor: createFakeNetworkMonitor(controls, phoneAdapters.networkMonitor) },
    views: phoneViews,
    overlay: <DevPanel controls={controls} />,
  };
}
