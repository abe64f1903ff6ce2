import { millisecondsInDay } from "date-fns/constants";
import { toCacheRef } from "@/platform/file-system";
import { createTestApp } from "./test-app";

export async function writeCacheFiles(app, bytesByPath) {
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    await app.device.fileSystem.writeFile(toCacheRef(path), new Uint8Array(bytes));
  }
}

export async function createAppWithCache(bytesByPath, options = {}) {
  const app = await createTestApp(options);
  await writeCacheFiles(app, bytesByPath);
  return app;
}

/** Reads the fake device's storage directly, so that it shares no code with the scan under test. */
export async function listCachePaths(app) {
  const keys = [...(await app.host.storage.openTable("files").readAll()).keys()];
  return keys
    .filter((key) => key.startsWith("cache/"))
    .map((key) => key.slice("cache/".length))
    .sort();
}

export function advanceClock(app, { days = 0, milliseconds = 0 }) {
  app.controls.setState(({ elapsedMs }) => ({ elapsedMs: elapsedMs + days * millisecondsInDay + milliseconds }));
}
