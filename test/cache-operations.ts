import { writeModuleOutput } from "@/dev/fakes/module-output";
import { createReportLocale } from "@/lib/report-locale";
import { CACHE_KINDS } from "@/models/cache";
import { toDocumentRef } from "@/platform/file-system";
import { createTranslator } from "./translations";

export const VAULT_PIN = "2468";
const REPORT_LOCALE = createReportLocale("en-US", createTranslator());

function assertNothingSkipped({ skippedItems }) {
  if (skippedItems.length > 0) {
    throw skippedItems[0].error;
  }
}

/**
 * What a simulation can start at any moment. Each rejects if its job fails.
 * `runModally` serializes the jobs whose input the user selects in a modal screen.
 */
export const OPERATIONS = {
  async capturePhoto({ app, device, createPhotoBytes, expectStored }) {
    function captureImage() {
      const bytes = createPhotoBytes();
      // The photo must survive from the moment that the camera writes it.
      expectStored(bytes);
      return writeModuleOutput(device.fileSystem, "camera", "jpg", bytes);
    }
    await app.captureService.capturePhoto({ captureImage }, null);
  },

  async importPhoto({ app, device, host, folderId, createPhotoBytes, expectStored, runModally }) {
    await runModally(async () => {
      const bytes = createPhotoBytes();
      host.pickedAssetIds = [await device.photoLibrary.addAsset("import.jpg", bytes)];
      assertNothingSkipped(await app.importService.importPhotos(folderId));
      expectStored(bytes);
    });
  },

  async generateReport({ app, device, reportId, expectStored }) {
    const revision = await app.reportGenerator.generateReport(reportId, REPORT_LOCALE);
    expectStored(await device.fileSystem.readFile(toDocumentRef(revision.pdfPath)));
  },

  async sharePdf({ app, pickRandom }) {
    await app.reportDeliveryService.sharePdf(pickRandom(app.revisionStore.listRecords()));
  },

  async sharePhoto({ app, reportPhotoIds, pickRandom }) {
    await app.shareOptimizer.shareOptimizedPhoto(pickRandom(reportPhotoIds), { keepLocation: false });
  },

  /** Leaves the report's photos alone, because hiding one rightly fails a running report. */
  async moveIntoVault({ app, reportPhotoIds, pickRandom, runModally }) {
    await runModally(async () => {
      const photo = pickRandom(app.photoStore.listRecords().filter(({ id }) => !reportPhotoIds.includes(id)));
      assertNothingSkipped(await app.vaultMoveIn.movePhotosIn(photo ? [photo.id] : []));
    });
  },

  async moveOutOfVault({ app, runModally }) {
    await runModally(async () => {
      await app.vaultLock.unlockWithPin(VAULT_PIN);
      const { entries } = await app.vaultContents.listEntries();
      assertNothingSkipped(await app.vaultMoveOut.moveEntriesOut(entries));
    });
  },

  async clearCache({ app }) {
    await app.cacheCleaner.clearCache(CACHE_KINDS, { usage: await app.cacheCleaner.measureCache() });
  },

  /** The simulation's size limit is 0 bytes, so every unleased file is due. */
  async sweepCache({ app }) {
    await app.cacheCleaner.enforceLimits();
  },
};
