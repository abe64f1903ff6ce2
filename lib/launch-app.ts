import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync as loadFonts } from "expo-font";
import type { Platform } from "@/platform/platform";
import type { PlatformViews } from "@/platform/platform-views";
import { resolveLanguage } from "@/services/language/resolve-language";
import { createServices } from "@/services/services";
import { openStores } from "@/store/stores";
import { runInBackground } from "@/utils/run-in-background";
import type { AppDependencies } from "./app-context";
import { applyLanguageSetting, loadLanguage } from "./i18n";
import { createQueryClient } from "./query-client";

export async function launchApp(platform: Platform, views: PlatformViews): Promise<AppDependencies> {
  try {
    const [stores] = await Promise.all([openStores(platform.keyValueStore), loadFonts(Ionicons.font)]);
    // The language applies synchronously. Changing the direction needs a write, which must not block the launch.
    runInBackground("applyLanguageSetting", applyLanguageSetting(platform.deviceLocale, stores));
    return {
      platform,
      views,
      stores,
      services: createServices(platform, stores),
      queryClient: createQueryClient(platform.appLifecycle),
    };
  } catch (error) {
    // The error screen needs a language, and the stored choice could not be read.
    await loadLanguage(resolveLanguage(null, platform.deviceLocale.getLanguageTags()));
    throw error;
  }
}
