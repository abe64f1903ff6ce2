import { noop } from "lodash-es";
import { describe, expect, test } from "vitest";
import { DEFAULT_WATERMARK_PRESET } from "@/models/watermark";
import { ENGLISH_LOCALE, setUpChromiumPrinter } from "@/test/report-fixtures";
import { advanceDays, refundSubscription } from "@/test/store-account";
import { createAppWithPhotos } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";
import { FEATURES, hasFeature } from "./feature-tiers";

const PIN = "2468";
const LOCKED_ERROR = { code: "tiers.errors.locked" };

const printHtml = setUpChromiumPrinter();

async function createFixture(tier, photoCount = 1) {
  const fixture = await createAppWithPhotos(photoCount, { tier, host: { printHtml } });
  await fixture.app.vaultLock.createPin(PIN);
  return fixture;
}

function stayOffline(app, dayCount) {
  app.controls.setState({ isOnline: false });
  advanceDays(app, dayCount);
}

async function finishTrial(app) {
  await app.purchaseService.startTrial();
  advanceDays(app, 14);
}

function requestApproval(app) {
  app.controls.setState({ storeMode: "pending" });
  return app.purchaseService.purchaseTier("pro");
}

/** The tier that was bought, and what has happened since. A billing period is 30 days. */
const STATES = {
  free: ["free", noop],
  trial: ["free", (app) => app.purchaseService.startTrial()],
  "trial ended": ["free", finishTrial],
  personal: ["personal", noop],
  "personal on trial": ["personal", (app) => app.purchaseService.startTrial()],
  "personal after trial": ["personal", finishTrial],
  pro: ["pro", noop],
  "personal in grace": ["personal", (app) => stayOffline(app, 43)],
  "pro in grace": ["pro", (app) => stayOffline(app, 43)],
  lapsed: ["pro", (app) => stayOffline(app, 45)],
  refunded: ["pro", refundSubscription],
  "pro pending": ["free", requestApproval],
  "upgrade pending": ["personal", requestApproval],
};

const OPERATIONS = {
  reports: async ({ app, folder }) =>
    app.reportGenerator.generateReport(app.reportDraftService.createDraft(folder.id).id, ENGLISH_LOCALE),
  vault: ({ app, photos }) => app.vaultMoveIn.movePhotosIn(getIds(photos)),
  tags: async ({ app, photos: [photo] }) => app.photoService.updateDetails(photo.id, { ...photo, tags: ["roof"] }),
  batchRename: async ({ app, folder, photos }) =>
    app.batchRenamer.renamePhotos({
      folderId: folder.id,
      folderName: folder.name,
      photoIds: getIds(photos),
      pattern: "{folder}_{seq}",
      startNumber: "1",
    }),
  watermark: ({ app, photos }) =>
    app.watermarkService.watermarkPhotos(getIds(photos), { ...DEFAULT_WATERMARK_PRESET, text: "Roof" }, (name) => name),
  shareOptimizer: ({ app, photos: [photo] }) =>
    app.shareOptimizer.shareOptimizedPhoto(photo.id, { keepLocation: false }),
};

/** Each of OPERATIONS changes part of this. */
function readUserData({ app }) {
  return [app.photoStore.listRecords(), app.reportStore.listRecords(), app.host.deliveredFiles.length];
}

/** Resolves to true if the feature did its work, and to false if it was locked and changed nothing. */
async function attemptFeature(state, feature) {
  const [tier, arrangeState] = STATES[state];
  const fixture = await createFixture(tier);
  await arrangeState(fixture.app);
  if (feature === "noAds") {
    return hasFeature(fixture.app.entitlementService.getCurrentPlan().tier, feature);
  }
  const initialData = readUserData(fixture);
  try {
    await OPERATIONS[feature](fixture);
  } catch (error) {
    expect(error).toMatchObject(LOCKED_ERROR);
    expect(readUserData(fixture)).toEqual(initialData);
    return false;
  }
  expect(readUserData(fixture)).not.toEqual(initialData);
  return true;
}

// A feature that is added to FEATURE_TIERS fails here until it has a column and an operation.
describe.each`
  state                     | noAds    | reports  | vault    | tags     | batchRename | watermark | shareOptimizer
  ${"free"}                 | ${false} | ${false} | ${false} | ${false} | ${false}    | ${false}  | ${false}
  ${"trial"}                | ${true}  | ${true}  | ${true}  | ${true}  | ${true}     | ${true}   | ${true}
  ${"trial ended"}          | ${false} | ${false} | ${false} | ${false} | ${false}    | ${false}  | ${false}
  ${"personal"}             | ${true}  | ${true}  | ${true}  | ${true}  | ${false}    | ${false}  | ${false}
  ${"personal on trial"}    | ${true}  | ${true}  | ${true}  | ${true}  | ${true}     | ${true}   | ${true}
  ${"personal after trial"} | ${true}  | ${true}  | ${true}  | ${true}  | ${false}    | ${false}  | ${false}
  ${"pro"}                  | ${true}  | ${true}  | ${true}  | ${true}  | ${true}     | ${true}   | ${true}
  ${"personal in grace"}    | ${true}  | ${true}  | ${true}  | ${true}  | ${false}    | ${false}  | ${false}
  ${"pro in grace"}         | ${true}  | ${true}  | ${true}  | ${true}  | ${true}     | ${true}   | ${true}
  ${"lapsed"}               | ${false} | ${false} | ${false} | ${false} | ${false}    | ${false}  | ${false}
  ${"refunded"}             | ${false} | ${false} | ${false} | ${false} | ${false}    | ${false}  | ${false}
  ${"pro pending"}          | ${false} | ${false} | ${false} | ${false} | ${false}    | ${false}  | ${false}
  ${"upgrade pending"}      | ${true}  | ${true}  | ${true}  | ${true}  | ${false}    | ${false}  | ${false}
`("access in state $state", ({ state, ...expectedAccess }) => {
  test.each(FEATURES)("%s", async (feature) => {
    expect(await attemptFeature(state, feature)).toBe(expectedAccess[feature]);
  });
});

describe("the Free tier", () => {
  test("edits and embeds a description and notes", async () => {
    const { app, photos } = await createFixture("free");

    app.photoService.updateDetails(photos[0].id, { ...photos[0], description: "Hail damage", notes: "North slope" });
    await app.metadataEmbedder.embedMetadata(photos[0].id, "original");

    expect(app.photoStore.getRecord(photos[0].id)).toMatchObject({ notes: "North slope", metadataEmbedded: true });
  });

  test("stamps a photo", async () => {
    const { app, photos } = await createFixture("free");

    expect(await app.photoStamper.stampPhotos(getIds(photos))).toEqual({ succeededCount: 1, skippedItems: [] });
  });
});

describe("work that is running when the tier ends", () => {
  test.each([
    ["reports", { pageCount: 2 }],
    ["vault", { succeededCount: 3 }],
    ["watermark", { succeededCount: 3 }],
  ])("%s finishes", async (feature, expectedResult) => {
    const fixture = await createFixture("free", 3);
    await fixture.app.purchaseService.startTrial();

    const pendingResult = OPERATIONS[feature](fixture);
    advanceDays(fixture.app, 15);

    expect(fixture.app.entitlementService.getCurrentPlan().tier).toBe("free");
    expect(await pendingResult).toMatchObject(expectedResult);
  });
});

describe("after the tier has ended", () => {
  async function createRefundedFixture(feature) {
    const fixture = await createFixture("pro");
    const result = await OPERATIONS[feature](fixture);
    await refundSubscription(fixture.app);
    await fixture.app.database.flushChanges();
    const app = await fixture.app.relaunchApp();
    expect(app.entitlementService.getCurrentPlan().tier).toBe("free");
    return { ...fixture, app, result };
  }

  test.each(["sharePdf", "emailPdf", "printPdf", "savePdf"])("%s delivers a finished PDF", async (method) => {
    const { app, result: revision } = await createRefundedFixture("reports");

    await app.reportDeliveryService[method](revision, "Roof A");

    expect(app.host.deliveredFiles.map((file) => file.bytes.length)).toEqual([revision.bytes]);
  });

  test("a draft is kept, and cannot be edited, duplicated or generated", async () => {
    const { app, result } = await createRefundedFixture("reports");
    const { reportId } = result;
    const lockedError = expect.objectContaining(LOCKED_ERROR);

    expect(() => app.reportDraftService.updateDraft(reportId, (draft) => ({ ...draft, title: "" }))).toThrow(
      lockedError,
    );
    expect(() => app.reportDraftService.duplicateReport(reportId)).toThrow(lockedError);
    await expect(app.reportGenerator.generateReport(reportId, ENGLISH_LOCALE)).rejects.toThrow(lockedError);
    expect(app.reportStore.listRecords()).toMatchObject([{ title: "Roof A" }]);
  });

  test("the vault unlocks and moves its photos out", async () => {
    const { app, photos } = await createRefundedFixture("vault");

    await app.vaultLock.unlockWithPin(PIN);
    await app.vaultMoveOut.moveEntriesOut((await app.vaultContents.listEntries()).entries);

    expect(getIds(app.photoStore.listRecords())).toEqual(getIds(photos));
  });

  test.each([
    ["kept", ["roof"]],
    ["removed", []],
  ])("an existing tag can be %s while the notes change", async (_action, tags) => {
    const { app, photos } = await createRefundedFixture("tags");

    app.photoService.updateDetails(photos[0].id, { ...photos[0], notes: "Checked", tags });

    expect(app.photoStore.getRecord(photos[0].id)).toMatchObject({ notes: "Checked", tags });
  });

  test("an existing tag cannot be exchanged for a new one", async () => {
    const { app, photos } = await createRefundedFixture("tags");

    expect(() => app.photoService.updateDetails(photos[0].id, { ...photos[0], tags: ["attic"] })).toThrow(
      expect.objectContaining(LOCKED_ERROR),
    );
  });
});
