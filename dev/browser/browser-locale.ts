import type { DeviceLocale } from "@/platform/device-locale";
import { deviceLocale } from "@/platform/phone/device-locale";

const STORAGE_KEY = "dev-layout-direction";

/** I18nManager has no effect in a browser, where the document's `dir` mirrors the layout without a reload. */
export function createBrowserLocale(): DeviceLocale {
  document.dir = localStorage.getItem(STORAGE_KEY) ?? "ltr";
  return {
    ...deviceLocale,
    getLayoutDirection: () => (document.dir === "rtl" ? "rtl" : "ltr"),
    async setLayoutDirection(direction) {
      localStorage.setItem(STORAGE_KEY, direction);
      document.dir = direction;
    },
  };
}
