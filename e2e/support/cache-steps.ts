import { expect } from "@playwright/test";
import { sum } from "lodash-es";

export function writeCacheFiles(app, bytesByPath) {
  return app.page.evaluate(async (entries) => {
    for (const [path, bytes] of entries) {
      await shotDocket.device.fileSystem.writeFile({ root: "cache", path }, new Uint8Array(bytes));
    }
  }, Object.entries(bytesByPath));
}

/** Sizes by path, from the stored contents. It uses neither the app's scan nor the file system's listing. */
export function readFileSizes(app, pathPrefix = "") {
  return app.page.evaluate(async (prefix) => {
    const { storage } = shotDocket.host;
    const contents = await storage.openTable("contents").readAll();
    const files = [...(await storage.openTable("files").readAll())].filter(([path]) => path.startsWith(prefix));
    const sumChunks = (chunks) => chunks.reduce((total, chunk) => total + contents.get(chunk.contentKey)?.length, 0);
    return Object.fromEntries(files.map(([path, { chunks }]) => [path, sumChunks(chunks)]));
  }, pathPrefix);
}

export async function readFileTotals(app, pathPrefix) {
  const sizes = Object.values(await readFileSizes(app, pathPrefix));
  return { fileCount: sizes.length, bytes: sum(sizes) };
}

export async function expectFileCount(app, pathPrefix, fileCount) {
  await expect.poll(() => readFileTotals(app, pathPrefix), { timeout: 90_000 }).toMatchObject({ fileCount });
}

export function getUsageTotal(app) {
  return app.page.getByTestId("usage-total");
}

/** The innermost element whose text is a row's title followed by its value. */
export function getRow(app, title, value) {
  return app.page.getByText(`${title}${value}`, { exact: true }).filter({ visible: true });
}

/** Starts on any tab and ends with the result on the screen. */
export async function clearCache(app) {
  await app.openTab("Cleanup");
  await app.pressButtons("Clear cache");
  await expect(app.getText("Last cleared")).toBeVisible();
}

export async function expectLoadedTiles(app, tileCount) {
  const countLoaded = (tiles) => tiles.filter((tile) => tile.querySelector("img")?.naturalWidth > 0).length;
  await expect.poll(() => app.getPhotoTiles().evaluateAll(countLoaded)).toBe(tileCount);
}

export async function openCamera(app) {
  await app.pressButtons("Start session");
  await app.getField("Folder name").fill("Roof A");
  await app.pressButtons("Open camera");
}

/** Suspends each call of a file system method until the returned function is called. */
export async function suspendFileCalls(app, methodName) {
  const resumeHandle = await app.page.evaluateHandle((name) => {
    const { fileSystem } = shotDocket.device;
    const method = fileSystem[name];
    const { promise, resolve } = Promise.withResolvers();
    fileSystem[name] = (...args) => promise.then(() => method(...args));
    return resolve;
  }, methodName);
  return () => resumeHandle.evaluate((resume) => resume());
}
