import "@expo/metro-runtime";
import { Platform } from "react-native";
import { createHttpStampService } from "@/platform/phone/http-stamp-service";
import { registerApp } from "@/root";
import { createBrowserEnvironment } from "./browser/browser-environment";
import { createFakeAdSlot } from "./fakes/fake-ad-slot";
import { createFakeBilling } from "./fakes/fake-billing";
import { createFakeClock } from "./fakes/fake-clock";
import { createFakeStampService } from "./fakes/fake-stamp-service";
import { loadPersistentControls } from "./persistent-controls";

const stampUrl = process.env.EXPO_PUBLIC_STAMP_URL;

registerApp(async () => {
  const controls = await loadPersistentControls();
  // expo-media-library throws on import in a browser.
  const { adapters, views, overlay } =
    Platform.OS === "web"
      ? await createBrowserEnvironment(controls)
      : (await import("./phone-environment")).createPhoneEnvironment(controls);
  const { hasBilling, stampMode, stampUrlOverride } = controls.getState();
  const serverUrl = stampUrlOverride ?? stampUrl;
  const fakeStampService =
    stampMode === "notConfigured" ? null : createFakeStampService(controls, adapters.cryptography);

  return {
    platform: {
      ...adapters,
      clock: createFakeClock(controls),
      billing: hasBilling ? createFakeBilling(controls) : null,
      stampService: serverUrl ? createHttpStampService(serverUrl) : fakeStampService,
    },
    views: { ...views, AdSlot: createFakeAdSlot(controls) },
    overlay,
  };
});
