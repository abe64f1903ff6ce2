import type { AppLifecycle } from "@/platform/app-lifecycle";
import type { Stores } from "@/store/stores";
import { runInBackground } from "@/utils/run-in-background";
import { scheduleAutomaticCleaning } from "./cache/automatic-cleaning";
import { prepareSearchIndex } from "./search/photo-search";
import type { Services } from "./services";

/** Lets the first screen draw before the search index is prepared. */
const INDEX_DELAY_MS = 250;

/** Finishes or rolls back whatever a killed process left half done. */
export async function recoverInterruptedWork(services: Services): Promise<void> {
  services.folderService.recoverFolders();
  await Promise.all([
    services.vaultMoveIn.recoverMoves(),
    services.vaultMoveOut.recoverMoves(),
    services.captureService.recoverCaptures(),
  ]);
}

/** Returns the function that stops them. */
export function startBackgroundTasks(
  services: Services,
  appLifecycle: AppLifecycle,
  photoStore: Stores["photoStore"],
): () => void {
  runInBackground("recoverInterruptedWork", recoverInterruptedWork(services));
  const indexTimer = setTimeout(
    () => runInBackground("prepareSearchIndex", prepareSearchIndex(photoStore.getState())),
    INDEX_DELAY_MS,
  );
  const stopFunctions = [
    () => clearTimeout(indexTimer),
    services.entitlementService.startMonitoring(),
    services.stampQueue.startQueue(),
    scheduleAutomaticCleaning(services.cacheCleaner, services.tempFileService),
    appLifecycle.subscribe((state) => {
      if (state === "active") {
        // The user may have just granted the library permission or freed some space.
        runInBackground("recoverCaptures", services.captureService.recoverCaptures());
      } else {
        // The app's own biometric and delete prompts appear only while the vault is already locked.
        services.vaultLock.lockVault();
      }
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
