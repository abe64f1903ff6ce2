import { randomUUID } from "node:crypto";
import { mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { createControls } from "@/dev/fakes/controls";
import { createNodeHost } from "@/test/node-host";

export const IS_IOS = process.env.EXPO_OS === "ios";

const ROOT_PATH = realpathSync(mkdtempSync(path.join(tmpdir(), "shotdocket-phone-")));

function createPhoneState() {
  return {
    /** The same controls and host as the fakes of dev/ take, so that one test can arrange both. */
    controls: createControls(),
    host: createNodeHost(),
    assets: new Map(),
    keyValues: new Map(),
    secrets: new Map(),
    /** The name of a system dialog that the user cancels: "directory" or "print". */
    cancelledDialog: null,
    isScreenProtected: false,
    locale: { languageTag: "en-GB", regionCode: "GB" },
    libraryListeners: new Set(),
    positionListeners: new Set(),
    resizeSteps: [],
    unreleasedObjectCount: 0,
  };
}

/** The operating system's state, which the fake Expo modules share. Its files are in a temporary directory. */
export const phone = createPhoneState();

export function getPhonePath(...segments) {
  return path.join(ROOT_PATH, ...segments);
}

export function deletePhoneFiles() {
  rmSync(ROOT_PATH, { recursive: true, force: true });
}

export function resetPhone() {
  deletePhoneFiles();
  ["cache", "documents", "library"].forEach((name) => mkdirSync(getPhonePath(name), { recursive: true }));
  return Object.assign(phone, createPhoneState());
}

export function readFileUri(uri) {
  return new Uint8Array(readFileSync(fileURLToPath(uri)));
}

/** Returns the new file's URI. */
export function writeUniqueFile(directoryPath, extension, bytes) {
  const filePath = getPhonePath(directoryPath, `${randomUUID()}.${extension}`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
  return pathToFileURL(filePath).href;
}

export function deliverFileUri(uri, details) {
  const fileName = path.basename(fileURLToPath(uri));
  return phone.host.systemUi.deliverFile({ ...details, fileName, bytes: readFileUri(uri) });
}

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}
