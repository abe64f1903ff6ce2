import type { KnipConfig } from "knip";

export default {
  entry: [
    "app/**/*.tsx",
    "dev/{app.config.ts,main.tsx,metro.config.js}",
    // Started by path, in a child process.
    "bench/cases/*.ts",
    "dev/scripts/serve-web-build.ts",
    "server/test/crashing-worker.ts",
  ],
  ignoreExportsUsedInFile: { interface: true, type: true },
} satisfies KnipConfig;
