import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenPrivacy } from "@/platform/screen-privacy";

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  async setProtectionEnabled(isEnabled) {
    if (Platform.OS === "ios") {
      await (isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync());
    } else {
      // FLAG_SECURE also blanks the app switcher's preview.
      await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    }
  },
};
