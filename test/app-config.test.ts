import { execFileSync } from "node:child_process";
import { expect, test } from "vitest";

const output = execFileSync(
  process.execPath,
  ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
  {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
const { android, ios } = JSON.parse(output)._internal.modResults;
const androidPermissions = android.manifest.manifest["uses-permission"].map((permission) => permission.$);

test("iOS has a usage description only for what the app uses", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    // A build phase of expo-dev-client removes it from a release build.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android requests no audio, video or background permission", () => {
  const requestedPermissions = androidPermissions.filter((permission) => permission["tools:node"] !== "remove");
  expect(requestedPermissions.map((permission) => permission["android:name"]).join()).not.toMatch(
    /AUDIO|VIDEO|BACKGROUND/,
  );
});

test("no library's manifest can limit the photo permission to older Android versions", () => {
  expect(androidPermissions).toContainEqual({
    "android:name": "android.permission.READ_MEDIA_IMAGES",
    "tools:node": "replace",
  });
});
