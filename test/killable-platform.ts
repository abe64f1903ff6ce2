import { mapValues, noop } from "lodash-es";

const WRITE_METHODS = new Set([
  "writeEntries",
  "deleteEntries",
  "writeSecret",
  "deleteSecret",
  "writeFile",
  "appendFile",
  "copyFile",
  "moveFile",
  "deleteFile",
  "deleteEmptyDirectory",
  "createAsset",
  "deleteAssets",
  "clearThumbnails",
  "pickImages",
  "resizeImage",
  "renderPdf",
]);

/** Simulates a process kill: from then on, no write of this platform has an effect or settles. */
export function createKillablePlatform(platform) {
  let remainingWriteCount = Infinity;
  let notifyKilled = noop;

  function guardMethod(method, methodName) {
    if (!WRITE_METHODS.has(methodName)) {
      return method;
    }
    return (...args) => {
      if (remainingWriteCount-- > 0) {
        return method(...args);
      }
      notifyKilled();
      return new Promise(noop);
    };
  }

  return {
    platform: mapValues(platform, (adapter) =>
      adapter && typeof adapter === "object" ? mapValues(adapter, guardMethod) : adapter,
    ),
    /** Lets `writeCount` more writes through. Resolves when the app attempts the next one. */
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
      return new Promise((resolve) => {
        notifyKilled = resolve;
      });
    },
  };
}
