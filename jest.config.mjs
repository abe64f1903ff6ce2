import { MODULE_ALIASES } from "./test/expo-fakes/module-aliases.mjs";

/** The prefixes of the packages that ship ES modules, TypeScript or Flow. */
const UNTRANSPILED_PACKAGES =
  "react-native|@react-native|expo|@expo|@shopify|standard-navigation|uniwind|p-|yocto-queue";

export default {
  testTimeout: 600_000,
  // The query cache keeps five-minute timers, and the app has no reason to shut it down.
  forceExit: true,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/phone"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
    resolver: "<rootDir>/test/phone/resolver.js",
    moduleNameMapper: {
      ...MODULE_ALIASES,
      "^@/routes$": "<rootDir>/test/phone/routes.ts",
      "^@/theme\\.css$": "<rootDir>/test/phone/theme.ts",
      "^react-native-keyboard-controller$": "react-native-keyboard-controller/jest",
      // The same library as one CommonJS file, which saves transpiling 640 modules.
      "^lodash-es$": "lodash",
    },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform }, plugins: ["./test/phone/babel-dynamic-import.js"] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`],
  })),
};
