import { noop } from "lodash-es";
import type { DevEnvironment } from "@/dev/dev-environment";
import type { Controls } from "@/dev/fakes/controls";
import type { DeviceHost } from "@/dev/fakes/device-host";
import { createFakeDevice } from "@/dev/fakes/fake-device";
import { createFakeNetworkMonitor } from "@/dev/fakes/fake-network-monitor";
import { DevPanel } from "@/dev/panel/dev-panel";
import { DeviceControls } from "@/dev/panel/device-controls";
import { SampleDataControls } from "@/dev/panel/sample-data-controls";
import { appLifecycle } from "@/platform/phone/app-lifecycle";
import { cryptography } from "@/platform/phone/cryptography";
import { locationTracker } from "@/platform/phone/location-tracker";
import { networkMonitor } from "@/platform/phone/network-monitor";
import { AutomationBridge } from "./automation-bridge";
import { BrowserCameraPreview } from "./browser-camera-preview";
import { BrowserDatePicker } from "./browser-date-picker";
import { createBrowserLocale } from "./browser-locale";
import { createBrowserSystemUi } from "./browser-system-ui";
import { canvasImageCodec, toDecodableBlob } from "./canvas-image-codec";
import { canvasKitGraphics } from "./canvaskit-graphics";
import { openIndexedDbStorage } from "./indexed-db-storage";
import { fetchFromPrintService } from "./print-service-client";

export async function createBrowserEnvironment(controls: Controls): Promise<DevEnvironment> {
  const host: DeviceHost = {
    storage: await openIndexedDbStorage(),
    imageCodec: canvasImageCodec,
    systemUi: createBrowserSystemUi(() => device.photoLibrary),
    printHtml: (html, { width, height }) =>
      fetchFromPrintService(`/print?width=${width}&height=${height}`, new TextEncoder().encode(html)),
    createImageUrl: async (bytes) => URL.createObjectURL(await toDecodableBlob(bytes)),
  };
  const device = await createFakeDevice(host, controls);

  return {
    adapters: {
      ...device,
      appLifecycle,
      cryptography,
      locationTracker,
      deviceLocale: createBrowserLocale(),
      graphics: canvasKitGraphics,
      haptics: { playFeedback: noop },
      networkMonitor: createFakeNetworkMonitor(controls, networkMonitor),
    },
    views: { CameraPreview: BrowserCameraPreview, DatePicker: BrowserDatePicker },
    overlay: (
      <>
        <DevPanel
          controls={controls}
          header={<SampleDataControls controls={controls} device={device} />}
          footer={<DeviceControls controls={controls} device={device} />}
        />
        <AutomationBridge controls={controls} device={device} host={host} />
      </>
    ),
  };
}
