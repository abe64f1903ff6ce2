import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";
import { I18nManager } from "react-native";
import type { DeviceLocale } from "@/platform/device-locale";

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegionCode: () => getLocales()[0].regionCode,
  getLayoutDirection: () => (I18nManager.isRTL ? "rtl" : "ltr"),
  async setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");
    await reloadAppAsync("The layout direction changed");
  },
};
