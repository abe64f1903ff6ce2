import { noop, sortBy } from "lodash-es";
import pLimit from "p-limit";
import { AppError } from "@/models/app-error";
import { UNFILED_FOLDER_ID } from "@/models/folder";
import type { PendingCapture } from "@/models/session";
import type { FileRef } from "@/platform/file-system";
import type { Position } from "@/platform/location-tracker";
import type { Platform } from "@/platform/platform";
import type { Camera } from "@/platform/platform-views";
import { findVisibleFolder } from "@/services/folders/folder-queries";
import { formatCaptureTime, toWallClockDate } from "@/services/imaging/capture-time";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { createFileName } from "@/services/naming/file-names";
import { expandPattern } from "@/services/naming/name-pattern";
import type { PhotoService } from "@/services/photos/photo-service";
import { getPrivatePhotoFile } from "@/services/photos/photo-source";
import { assertFreeSpace } from "@/services/storage/disk-space";
import type { TempFileLease, TempFileService } from "@/services/temp-files/temp-file-service";
import type { Stores } from "@/store/stores";
import { runInBackground } from "@/utils/run-in-background";
import { findCameraOutput } from "./camera-output";
import type { CapturePublisher } from "./capture-publisher";
import type { SessionService } from "./session-service";
import { getStagedFile, listStagedCaptures } from "./staged-captures";

const REQUIRED_FREE_BYTES = 10_000_000;
const MAX_POSITION_AGE_MS = 2 * 60 * 1000;
/** For a capture whose session or folder no longer exists. */
const FALLBACK_PATTERN = "{date}_{time}";

export interface CaptureService {
  /** Resolves once the photo is in its folder. The save to the library continues in the background. */
  capturePhoto(camera: Camera, position: Position | null): Promise<void>;
  /** Finishes the captures that a failure or a process kill interrupted. */
  recoverCaptures(): Promise<void>;
}

interface Dependencies
  extends
    Pick<Platform, "clock" | "cryptography" | "fileSystem">,
    Pick<Stores, "database" | "folderStore" | "pendingCaptureStore" | "sessionStore"> {
  capturePublisher: CapturePublisher;
  photoService: PhotoService;
  sessionService: SessionService;
  tempFileService: TempFileService;
}

function throwSaveDeferred(cause: unknown): never {
  throw new AppError("camera.errors.saveDeferred", "Saving a captured image failed", { cause });
}

export function createCaptureService({
  clock,
  cryptography,
  fileSystem,
  database,
  folderStore,
  pendingCaptureStore,
  sessionStore,
  capturePublisher,
  photoService,
  sessionService,
  tempFileService,
}: Dependencies): CaptureService {
  // iOS rejects overlapping captures.
  const runInCameraQueue = pLimit(1);
  // A second queue keeps the numbers in the order of the taps without delaying the next capture.
  const runInSaveQueue = pLimit(1);
  /** Until a capture is staged, its only copy may be in the camera's cache directory. */
  const leasesByCaptureId = new Map<string, TempFileLease>();

  function leaseCameraOutput(capture: PendingCapture): void {
    const lease = tempFileService.acquireLease();
    lease.retainModuleOutput("camera");
    leasesByCaptureId.set(capture.id, lease);
  }

  async function releaseCameraOutput(capture: PendingCapture): Promise<void> {
    await leasesByCaptureId.get(capture.id)?.releaseFiles();
    leasesByCaptureId.delete(capture.id);
  }

  async function discardCapture(capture: PendingCapture): Promise<void> {
    pendingCaptureStore.deleteRecords([capture.id]);
    await releaseCameraOutput(capture);
  }

  async function stageCapture(capture: PendingCapture, cameraFile: FileRef): Promise<void> {
    await fileSystem.moveFile(cameraFile, getStagedFile(capture));
    await releaseCameraOutput(capture);
  }

  /** The number is assigned only here, once the file exists, so a failed capture leaves no gap. */
  async function recordCapture(capture: PendingCapture): Promise<void> {
    const { id, takenAt } = capture;
    const file = getPrivatePhotoFile(id, "jpeg");
    if (!(await fileSystem.getFileInfo(file))) {
      // After this move, only the pending record refers to the file.
      await database.flushChanges();
      await fileSystem.moveFile(getStagedFile(capture), file);
    }
    const bytes = await fileSystem.readFile(file);
    const metadata = readImageMetadata(bytes);
    const sha256 = await cryptography.computeSha256(bytes);
    const session = sessionStore.getRecord(capture.sessionId);
    const folderId = session?.folderId ?? UNFILED_FOLDER_ID;
    const sequenceNumber = sessionService.getNextSequenceNumber(folderId);
    const folderName = findVisibleFolder(folderStore.getState(), folderId)?.name ?? "";
    const displayName = expandPattern(session && folderName ? session.pattern : FALLBACK_PATTERN, {
      folderName,
      date: toWallClockDate(takenAt),
      sequenceNumber,
    });
    const originalName = createFileName(displayName, "jpg");

    photoService.addPhotos(folderId, [
      {
        ...metadata,
        id,
        storage: "private",
        assetUri: file.path,
        displayName,
        originalName,
        takenAt,
        lat: capture.lat ?? metadata.lat,
        lon: capture.lon ?? metadata.lon,
        sha256,
      },
    ]);
    sessionStore.updateRecord(capture.sessionId, {
      nextSeq: sequenceNumber + 1,
      photoCount: (session?.photoCount ?? 0) + 1,
    });
    pendingCaptureStore.updateRecord(id, { hasPhotoRecord: true });
  }

  async function captureImage(
    camera: Camera,
    sessionId: string,
    lastPosition: Position | null,
  ): Promise<PendingCapture> {
    await assertFreeSpace(fileSystem, REQUIRED_FREE_BYTES);
    const currentTime = clock.getCurrentTime();
    const position = lastPosition && currentTime - lastPosition.measuredAt <= MAX_POSITION_AGE_MS ? lastPosition : null;
    const capture: PendingCapture = {
      id: cryptography.createUuid(),
      sessionId,
      takenAt: formatCaptureTime(currentTime),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      hasPhotoRecord: false,
    };
    leaseCameraOutput(capture);
    pendingCaptureStore.putRecords([capture]);

    const cameraFile = await camera.captureImage(position).catch(async (cause: unknown) => {
      await discardCapture(capture);
      throw new AppError("camera.errors.captureFailed", "camera.captureImage rejected", { cause });
    });
    await stageCapture(capture, cameraFile).catch(throwSaveDeferred);
    return capture;
  }

  async function saveCapture(capture: PendingCapture): Promise<void> {
    await recordCapture(capture).catch(throwSaveDeferred);
    await database.flushChanges();
    runInBackground("publishCapture", capturePublisher.publishCapture(capture.id, { isRetry: false }));
  }

  /** Stages the camera's image for `capture`, or discards `capture` if the camera never wrote one. */
  async function claimCameraOutput(capture: PendingCapture): Promise<void> {
    const fileInfo =
      (await fileSystem.getFileInfo(getStagedFile(capture))) ??
      (await fileSystem.getFileInfo(getPrivatePhotoFile(capture.id, "jpeg")));
    if (fileInfo) {
      return releaseCameraOutput(capture);
    }
    const cameraFile = await findCameraOutput(fileSystem, Date.parse(capture.takenAt));
    await (cameraFile ? stageCapture(capture, cameraFile) : discardCapture(capture));
  }

  /** The shutter does not wait for its pending record, so a kill can leave the last image without one. */
  async function stageUnclaimedCameraOutput(): Promise<void> {
    const session = sessionService.getActiveSession();
    const cameraFile = session && (await findCameraOutput(fileSystem, Date.parse(session.startedAt)));
    if (cameraFile) {
      await fileSystem.moveFile(cameraFile, getStagedFile({ sessionId: session.id, id: cryptography.createUuid() }));
    }
  }

  function listCaptures({ hasPhotoRecord }: Pick<PendingCapture, "hasPhotoRecord">): PendingCapture[] {
    const captures = pendingCaptureStore.listRecords().filter((capture) => capture.hasPhotoRecord === hasPhotoRecord);
    return sortBy(captures, (capture) => Date.parse(capture.takenAt));
  }

  /** A capture that fails again stays pending for the next attempt and does not block the others. */
  async function recoverUnrecordedCaptures(): Promise<void> {
    for (const capture of listCaptures({ hasPhotoRecord: false })) {
      await claimCameraOutput(capture).catch(noop);
    }
    await stageUnclaimedCameraOutput().catch(noop);
    const stagedCaptures = await listStagedCaptures(fileSystem);
    pendingCaptureStore.putRecords(stagedCaptures.filter(({ id }) => !pendingCaptureStore.getRecord(id)));
    for (const capture of listCaptures({ hasPhotoRecord: false })) {
      await recordCapture(capture).catch(noop);
    }
  }

  listCaptures({ hasPhotoRecord: false }).forEach(leaseCameraOutput);

  return {
    async capturePhoto(camera, position) {
      const session = sessionService.getActiveSession();
      if (!session) {
        throw new AppError("camera.errors.captureFailed", "No session is active");
      }
      // The save is queued before the camera queue advances, so a recovery never meets a capture in progress.
      const { pendingSave } = await runInCameraQueue(async () => {
        const capture = await captureImage(camera, session.id, position);
        return { pendingSave: runInSaveQueue(saveCapture, capture) };
      });
      await pendingSave;
    },
    async recoverCaptures() {
      // An image without a pending record has no lease of its own.
      await tempFileService.runWithLease((lease) => {
        lease.retainModuleOutput("camera");
        return runInCameraQueue(() => runInSaveQueue(recoverUnrecordedCaptures));
      });
      await Promise.allSettled(
        listCaptures({ hasPhotoRecord: true }).map(({ id }) => capturePublisher.publishCapture(id, { isRetry: true })),
      );
    },
  };
}
