import { fileURLToPath } from "node:url";
import { defineConfig, type TestProjectInlineConfiguration } from "vitest/config";
import { MODULE_ALIASES } from "./test/expo-fakes/module-aliases.mjs";

/** Runs the contract suites against the phone adapters, with the packages beneath them replaced by fakes. */
function createPhoneProject(name: "ios" | "android"): TestProjectInlineConfiguration {
  const reactNativePath = fileURLToPath(new URL("test/expo-fakes/react-native.ts", import.meta.url));
  const aliases = Object.entries({ ...MODULE_ALIASES, "^react-native$": reactNativePath });
  return {
    extends: true,
    resolve: { alias: aliases.map(([pattern, replacement]) => ({ find: new RegExp(pattern), replacement })) },
    test: {
      name,
      env: { EXPO_OS: name },
      // Each test resets the fakes, so the files can share their imports.
      isolate: false,
      include: ["test/contracts/*.test.ts"],
      // These two interfaces have no adapter for an Expo module.
      exclude: ["test/contracts/{billing,stamp-service}*"],
    },
  };
}

export default defineConfig({
  resolve: { alias: [{ find: "@", replacement: fileURLToPath(new URL(".", import.meta.url)) }] },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["**/*.test.ts"], exclude: ["node_modules", "dist", "test/phone"] },
      },
      createPhoneProject("ios"),
      createPhoneProject("android"),
    ],
  },
});
