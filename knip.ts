import type { KnipConfig } from "knip";

export default {
  workspaces: {
    ".": {
      // Routes, and the files that are loaded by path or through a test alias.
      entry: ["app/**/*.tsx", "bench/cases/*.ts", "server/test/crashing-worker.ts"],
      // The print service serves the first two as files, and expo pins the third.
      ignoreDependencies: [/^@fontsource\//, "canvaskit-wasm", "babel-preset-expo"],
    },
    dev: { entry: ["**/*.test.ts"] },
  },
  ignoreExportsUsedInFile: { interface: true, type: true },
} satisfies KnipConfig;
