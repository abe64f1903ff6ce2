import type { Platform } from "@/platform/platform";
import type { PlatformViews } from "@/platform/platform-views";
import { appLifecycle } from "./app-lifecycle";
import { biometrics } from "./biometrics";
import { CameraPreview } from "./camera-preview";
import { cryptography } from "./cryptography";
import { DatePicker } from "./date-picker";
import { deviceLocale } from "./device-locale";
import { fileSharer } from "./file-sharer";
import { fileSystem } from "./file-system";
import { graphics } from "./graphics";
import { haptics } from "./haptics";
import { imageResizer } from "./image-resizer";
import { keyValueStore } from "./key-value-store";
import { locationTracker } from "./location-tracker";
import { mailComposer } from "./mail-composer";
import { networkMonitor } from "./network-monitor";
import { permissions } from "./permissions";
import { photoLibrary } from "./photo-library";
import { photoPicker } from "./photo-picker";
import { printer } from "./printer";
import { screenPrivacy } from "./screen-privacy";
import { secretStore } from "./secret-store";
import { thumbnailCache } from "./thumbnail-cache";

export const phoneAdapters: Omit<Platform, "billing" | "stampService"> = {
  appLifecycle,
  biometrics,
  clock: { getCurrentTime: () => Date.now() },
  cryptography,
  deviceLocale,
  fileSharer,
  fileSystem,
  graphics,
  haptics,
  imageResizer,
  keyValueStore,
  locationTracker,
  mailComposer,
  networkMonitor,
  permissions,
  photoLibrary,
  photoPicker,
  printer,
  screenPrivacy,
  secretStore,
  thumbnailCache,
};

export const phoneViews: Omit<PlatformViews, "AdSlot"> = { CameraPreview, DatePicker };
