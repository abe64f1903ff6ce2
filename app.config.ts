import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withGradleProperties } from "expo/config-plugins";

const BRAND_COLOR = "#0B7A75";
const LOCALES_DIRECTORY = path.join(__dirname, "locales");
const LANGUAGES = readdirSync(LOCALES_DIRECTORY)
  .filter((name) => name.endsWith(".json"))
  .map((name) => path.parse(name).name);

function readPermissionTexts(language: string): Record<string, string> {
  const texts = JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), "utf8")).systemPermissions;
  return {
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photoLibrary,
    NSPhotoLibraryAddUsageDescription: texts.photoLibrary,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSFaceIDUsageDescription: texts.faceId,
  };
}

function toNativeLocale(language: string): string {
  return language === "zh" ? "zh-Hans" : language;
}

/** Android caps AsyncStorage at 6 MB by default. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== "property" || item.key !== key);
    return { ...gradleConfig, modResults: [...otherItems, { type: "property", key, value: "256" }] };
  });
}

/**
 * expo-screen-capture declares READ_MEDIA_IMAGES with maxSdkVersion 33. The manifest merger would copy that limit
 * to the app's own declaration, and the photo library would be unreadable from Android 14 on.
 */
function withUnlimitedPhotoPermission(config: ExpoConfig): ExpoConfig {
  const name = "android.permission.READ_MEDIA_IMAGES";
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest["uses-permission"] ?? []).filter((item) => item.$["android:name"] !== name);
    manifest["uses-permission"] = [...otherPermissions, { $: { "android:name": name, "tools:node": "replace" } }];
    return manifestConfig;
  });
}

/** expo-file-system reads a whole file into the Java heap, which is too small by default for the largest photos. */
function withLargeHeap(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$["android:largeHeap"] = "true";
    return manifestConfig;
  });
}

const appConfig: ExpoConfig = {
  name: "ShotDocket",
  slug: "shotdocket",
  scheme: "shotdocket",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [toNativeLocale(language), { ios: readPermissionTexts(language) }]),
  ),
  ios: {
    bundleIdentifier: "app.shotdocket",
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...readPermissionTexts("en"),
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: "app.shotdocket",
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: BRAND_COLOR,
    },
    // Added by the template or by a library's manifest, but unused.
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
      "RECORD_AUDIO",
      "READ_MEDIA_AUDIO",
      "READ_MEDIA_VIDEO",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    "expo-router",
    "expo-secure-store",
    "expo-local-authentication",
    ["expo-splash-screen", { image: "./assets/icon-foreground.png", imageWidth: 240, backgroundColor: BRAND_COLOR }],
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ["expo-image-picker", { microphonePermission: false }],
    // Without the media location permission, Android zeroes the GPS bytes on read, which changes the hash.
    [
      "expo-media-library",
      { granularPermissions: ["photo"], isAccessMediaLocationEnabled: true, preventAutomaticLimitedAccessAlert: true },
    ],
    [
      "expo-location",
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    // The RTL options are omitted: on iOS they reset the in-app language's direction at each launch.
    ["expo-localization", { supportedLocales: LANGUAGES.map(toNativeLocale) }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withLargeHeap(withUnlimitedPhotoPermission(withLargerAsyncStorage(appConfig)));
