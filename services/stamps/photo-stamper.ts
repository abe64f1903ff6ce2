import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import type { Stamp } from "@/models/stamp";
import type { StampProofFile } from "@/models/stamp-api";
import type { Platform } from "@/platform/platform";
import type { CoreServices } from "@/services/core-services";
import { createFileName } from "@/services/naming/file-names";
import { type BatchResult, runBatch } from "@/services/photos/run-batch";
import type { Stores } from "@/store/stores";
import type { JobOptions } from "@/utils/job";
import type { StampQueue } from "./stamp-queue";

export interface PhotoStamper {
  /** False in a build without a server address. */
  isAvailable: boolean;
  /** Queues a stamp for each photo that has none, and retries each failed one. */
  stampPhotos(photoIds: readonly string[], options?: JobOptions): Promise<BatchResult>;
  shareProof(photo: Photo, proof: StampProofFile): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "clock" | "cryptography" | "fileSharer" | "fileSystem" | "stampService">,
    Pick<Stores, "photoStore" | "stampStore">,
    Pick<CoreServices, "photoFileService" | "tempFileService"> {
  stampQueue: StampQueue;
}

export function createPhotoStamper({
  clock,
  cryptography,
  fileSharer,
  fileSystem,
  stampService,
  photoStore,
  stampStore,
  photoFileService,
  tempFileService,
  stampQueue,
}: Dependencies): PhotoStamper {
  async function queueStamp(photo: Photo): Promise<void> {
    const existingStamp = photo.stampId ? stampStore.getRecord(photo.stampId) : undefined;
    if (existingStamp?.status === "failed") {
      stampStore.updateRecord(existingStamp.id, { status: "pending", txRef: null, failureCount: 0 });
      stampQueue.enqueueStamp(existingStamp.id);
    }
    if (existingStamp) {
      return;
    }
    const stamp: Stamp = {
      id: cryptography.createUuid(),
      photoId: photo.id,
      sha256: await photoFileService.hashPhoto(photo),
      takenAt: photo.takenAt,
      lat: photo.lat,
      lon: photo.lon,
      status: "pending",
      txRef: null,
      submittedAt: new Date(clock.getCurrentTime()).toISOString(),
      failureCount: 0,
      proof: null,
    };
    stampStore.putRecords([stamp]);
    photoStore.updateRecord(photo.id, { stampId: stamp.id });
    stampQueue.enqueueStamp(stamp.id);
  }

  return {
    isAvailable: stampService !== null,
    async stampPhotos(photoIds, options = {}) {
      if (!stampService) {
        throw new AppError("stamps.errors.notConfigured", "stampService is null");
      }
      return runBatch(photoStore.getRecords(photoIds), (photo) => photo.displayName, options, queueStamp);
    },
    async shareProof(photo, proof) {
      const file = tempFileService.createSharedFile(photo.id, createFileName(photo.displayName, "proof.json"));
      await fileSystem.writeFile(file, new TextEncoder().encode(JSON.stringify(proof, null, 2)));
      await fileSharer.shareFile(file, "application/json");
    },
  };
}
