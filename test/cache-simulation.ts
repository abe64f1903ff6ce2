import { createHash } from "node:crypto";
import { difference, once, pick } from "lodash-es";
import pLimit from "p-limit";
import { createControls } from "@/dev/fakes/controls";
import { TABLE_NAMES } from "@/dev/fakes/device-storage";
import { createTierControls } from "@/dev/fakes/fake-billing";
import { createFakeDevice } from "@/dev/fakes/fake-device";
import { createRandom } from "@/dev/random";
import { toDocumentRef } from "@/platform/file-system";
import { recoverInterruptedWork } from "@/services/background-tasks";
import { createCacheCleaner } from "@/services/cache/cache-cleaner";
import { createCacheDirectory } from "@/services/cache/cache-directory";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";
import { createServices } from "@/services/services";
import { getVaultImageFile } from "@/services/vault/vault-files";
import { openStores } from "@/store/stores";
import { createInMemoryHost, PHOTO_SIZE } from "./cache-host";
import { OPERATIONS, VAULT_PIN } from "./cache-operations";
import { createScheduler } from "./cache-scheduler";
import { createJpeg } from "./images";
import { createNodePlatform } from "./node-platform";

const STEP_COUNT = 120;
const ACTION_PROBABILITY = 0.1;
/** On a phone, a small cache is cleared within one time slice, between two calls of a job. */
const UNINTERRUPTED_CLEAR_PROBABILITY = 0.08;
const ACTION_NAMES = [...Object.keys(OPERATIONS), "killProcess"];
const BASE_JPEG = await createJpeg(PHOTO_SIZE);

function computeHash(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Jobs retry after a lost file, so a missing lease may show only as an access to a deleted path. */
function detectUseAfterDelete(fileSystem, failures) {
  const deletedPaths = new Set();
  function observeCalls(methodName, observe) {
    const method = fileSystem[methodName];
    fileSystem[methodName] = (...args) => {
      observe(...args);
      return method(...args);
    };
  }
  observeCalls("deleteFile", ({ root, path }) => root === "cache" && deletedPaths.add(path));
  observeCalls("moveFile", (_, destination) => deletedPaths.delete(destination.path));
  for (const methodName of ["readFile", "readFileRange", "appendFile", "copyFile", "moveFile"]) {
    observeCalls(methodName, ({ path }) => deletedPaths.has(path) && failures.push(`${path} was deleted while in use`));
  }
}

async function createSimulation(seed, host, unleasedDirectory) {
  const random = createRandom(seed);
  const scheduler = createScheduler(random);
  const controls = createControls({ photoLibraryPermission: "granted", ...createTierControls("pro") });
  const device = await createFakeDevice(host, controls);
  const failures = [];
  const expectedHashes = [];
  let photoCount = 0;

  detectUseAfterDelete(device.fileSystem, failures);
  scheduler.delayMethods(device.fileSystem, Object.keys(device.fileSystem));
  scheduler.delayMethods(device.keyValueStore, ["writeEntries", "deleteEntries"]);
  scheduler.delayMethods(device.photoLibrary, ["createAsset", "deleteAssets"]);
  // Like an Android receiver, this one reads the file after the share sheet has closed.
  device.fileSharer.shareFile = async (file) =>
    startJob("readSharedFile", () => scheduler.waitRandomDelay().then(() => device.fileSystem.readFile(file)));

  function startJob(name, job) {
    const { runningJobs } = simulation;
    const runningJob = { name };
    runningJobs.add(runningJob);
    job(simulation)
      .catch((error) => failures.push(`${name} failed: ${error.stack}`))
      .finally(() => runningJobs.delete(runningJob));
  }

  const simulation = {
    device,
    host,
    random,
    scheduler,
    failures,
    expectedHashes,
    startJob,
    pickRandom: (items) => items[Math.floor(random() * items.length)],
    createPhotoBytes: () => writeCaptureMetadata(BASE_JPEG, { takenAt: null, lat: ++photoCount, lon: 1 }),
    expectStored: (bytes) => expectedHashes.push(computeHash(bytes)),
    async finishJobs() {
      await scheduler.runSteps(Infinity);
      simulation.runningJobs.forEach(({ name }) => failures.push(`${name} never settled`));
    },
    /** Kills the running process, if any. Recovery runs concurrently with whatever starts next. */
    async launchProcess() {
      scheduler.dropSuspendedCalls();
      const platform = createNodePlatform(device, controls);
      const [stores] = await Promise.all([openStores(platform.keyValueStore), scheduler.runSteps(Infinity)]);
      const app = { ...stores, ...createServices(platform, stores) };
      if (unleasedDirectory) {
        const isLeased = (path) => !path.startsWith(unleasedDirectory) && app.tempFileService.isLeased(path);
        const cacheDirectory = createCacheDirectory(platform);
        app.cacheCleaner = createCacheCleaner({ ...platform, ...stores, cacheDirectory, isLeased });
      }
      Object.assign(simulation, { app, runningJobs: new Set(), runModally: pLimit(1) });
      startJob("recoverInterruptedWork", () => recoverInterruptedWork(app));
    },
  };
  return simulation;
}

/** Creates a session, a logo, a two-photo report with one PDF, and a photo outside the report. */
async function createInitialData(simulation) {
  const { app, device, host } = simulation;
  await app.entitlementService.refreshEntitlement();
  await app.vaultLock.createPin(VAULT_PIN);
  simulation.folderId = app.folderService.createFolder("Roof A").id;
  app.sessionService.startSession(simulation.folderId, "{folder}_{seq}");

  host.pickedAssetIds = [await device.photoLibrary.addAsset("logo.jpg", simulation.createPhotoBytes())];
  await app.logoService.pickBusinessLogo();
  simulation.expectStored(await readDocument(simulation, app.businessProfileStore.getState().logoPath));

  await OPERATIONS.importPhoto(simulation);
  await OPERATIONS.importPhoto(simulation);
  simulation.reportPhotoIds = [...app.photoStore.getState().keys()];
  simulation.reportId = app.reportDraftService.createDraft(simulation.folderId).id;
  await OPERATIONS.generateReport(simulation);
  await OPERATIONS.importPhoto(simulation);
}

/** Runs once. Every interleaving starts on a copy of its device. */
const getInitialSimulation = once(async () => {
  const simulation = await createSimulation(0, createInMemoryHost());
  await runAfterLaunch(simulation, createInitialData);
  return simulation;
});

async function copySimulation(source, seed, unleasedDirectory) {
  const host = createInMemoryHost();
  for (const name of TABLE_NAMES) {
    await host.storage.openTable(name).writeValues([...(await source.host.storage.openTable(name).readAll())]);
  }
  const simulation = await createSimulation(seed, host, unleasedDirectory);
  simulation.failures.push(...source.failures);
  simulation.expectedHashes.push(...source.expectedHashes);
  return Object.assign(simulation, pick(source, "folderId", "reportId", "reportPhotoIds"));
}

async function runAfterLaunch({ launchProcess, finishJobs, startJob }, job) {
  await launchProcess();
  await finishJobs();
  startJob(job.name, job);
  await finishJobs();
}

function readDocument({ device }, path) {
  return device.fileSystem.readFile(toDocumentRef(path));
}

/** Reads every file through its record, as the user would reach it. */
async function checkStoredFiles(simulation) {
  const { app, device, expectedHashes, failures } = simulation;
  await app.vaultLock.unlockWithPin(VAULT_PIN);
  const { entries } = await app.vaultContents.listEntries();
  const contents = await Promise.all([
    ...app.photoStore.listRecords().map((photo) => app.photoFileService.readPhoto(photo)),
    ...entries.map(({ photo }) => device.fileSystem.readFile(getVaultImageFile(photo))),
    ...app.revisionStore.listRecords().map(({ pdfPath }) => readDocument(simulation, pdfPath)),
    readDocument(simulation, app.businessProfileStore.getState().logoPath),
  ]);
  for (const hash of difference(expectedHashes, contents.map(computeHash))) {
    failures.push(`The file with hash ${hash} was lost or altered`);
  }
}

/**
 * Runs one random interleaving and resolves to its violations.
 * The cleaner ignores the leases on paths that start with `unleasedDirectory`.
 */
export async function runInterleaving(seed, { unleasedDirectory } = {}) {
  const simulation = await copySimulation(await getInitialSimulation(), seed, unleasedDirectory);
  const { random, scheduler, pickRandom, startJob, finishJobs, launchProcess } = simulation;
  await launchProcess();

  for (let step = 0; step < STEP_COUNT; step++) {
    const name = random() < ACTION_PROBABILITY && pickRandom(ACTION_NAMES);
    if (name === "killProcess") {
      await launchProcess();
    } else if (name) {
      startJob(name, OPERATIONS[name]);
    }
    await scheduler.runSteps(1);
    if (random() < UNINTERRUPTED_CLEAR_PROBABILITY) {
      await scheduler.runWithoutDelays(() => startJob("clearCache", OPERATIONS.clearCache));
    }
  }
  await finishJobs();

  await runAfterLaunch(simulation, checkStoredFiles);
  return simulation.failures;
}
