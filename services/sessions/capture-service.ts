import { noop, sortBy } from "lodash-es";
import pLimit from "p-limit";
import { AppError } from "@/models/app-error";
import { UNFILED_FOLDER_ID } from "@/models/folder";
import type { PendingCapture } from "@/models/session";
import type { Position } from "@/platform/location-tracker";
import type { Platform } from "@/platform/platform";
import type { Camera } from "@/platform/platform-views";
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

const REQUIRED_FREE_BYTES = 10_000_000;
const MAX_POSITION_AGE_MS = 2 * 60 * 1000;
/** For a capture whose session record is unreadable. */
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
  // iOS rejects overlapping captures, and numbers must follow the order of the taps.
  const runSerially = pLimit(1);
  /** Until a capture has a photo record, its only copy may be in the camera's cache directory. */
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

  /** The number is assigned only here, once the file exists, so a failed capture leaves no gap. */
  async function recordCapture(capture: PendingCapture): Promise<void> {
    const { id, takenAt, lat, lon } = capture;
    const file = getPrivatePhotoFile(id, "jpeg");
    const bytes = await fileSystem.readFile(file);
    const sha256 = await cryptography.computeSha256(bytes);
    const session = sessionStore.getRecord(capture.sessionId);
    const folderId = session?.folderId ?? UNFILED_FOLDER_ID;
    const sequenceNumber = sessionService.getNextSequenceNumber(folderId);
    const folderName = folderStore.getRecord(folderId)?.name ?? "";
    const displayName = expandPattern(session && folderName ? session.pattern : FALLBACK_PATTERN, {
      folderName,
      date: toWallClockDate(takenAt),
      sequenceNumber,
    });
    const originalName = createFileName(displayName, "jpg");

    photoService.addPhotos(folderId, [
      {
        ...readImageMetadata(bytes),
        id,
        storage: "private",
        assetUri: file.path,
        displayName,
        originalName,
        takenAt,
        lat,
        lon,
        sha256,
      },
    ]);
    sessionStore.updateRecord(capture.sessionId, {
      nextSeq: sequenceNumber + 1,
      photoCount: (session?.photoCount ?? 0) + 1,
    });
    pendingCaptureStore.updateRecord(id, { hasPhotoRecord: true });
    await releaseCameraOutput(capture);
  }

  async function runCapture(camera: Camera, sessionId: string, lastPosition: Position | null): Promise<void> {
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
    try {
      await fileSystem.moveFile(cameraFile, getPrivatePhotoFile(capture.id, "jpeg"));
      await recordCapture(capture);
    } catch (cause) {
      throw new AppError("camera.errors.saveDeferred", `Recording capture ${capture.id} failed`, { cause });
    }
    await database.flushChanges();
    runInBackground("publishCapture", capturePublisher.publishCapture(capture.id, { isRetry: false }));
  }

  async function recoverUnrecordedCapture(capture: PendingCapture): Promise<void> {
    const file = getPrivatePhotoFile(capture.id, "jpeg");
    if (!(await fileSystem.getFileInfo(file))) {
      const cameraFile = await findCameraOutput(fileSystem, Date.parse(capture.takenAt));
      if (!cameraFile) {
        return discardCapture(capture);
      }
      await fileSystem.moveFile(cameraFile, file);
    }
    await recordCapture(capture);
  }

  function listCaptures({ hasPhotoRecord }: Pick<PendingCapture, "hasPhotoRecord">): PendingCapture[] {
    const captures = pendingCaptureStore.listRecords().filter((capture) => capture.hasPhotoRecord === hasPhotoRecord);
    return sortBy(captures, (capture) => Date.parse(capture.takenAt));
  }

  listCaptures({ hasPhotoRecord: false }).forEach(leaseCameraOutput);

  return {
    async capturePhoto(camera, position) {
      const session = sessionService.getActiveSession();
      if (!session) {
        throw new AppError("camera.errors.captureFailed", "No session is active");
      }
      await runSerially(() => runCapture(camera, session.id, position));
    },
    async recoverCaptures() {
      // A capture that fails again stays pending for the next attempt and does not block the others.
      await runSerially(async () => {
        for (const capture of listCaptures({ hasPhotoRecord: false })) {
          await recoverUnrecordedCapture(capture).catch(noop);
        }
      });
      await Promise.allSettled(
        listCaptures({ hasPhotoRecord: true }).map(({ id }) => capturePublisher.publishCapture(id, { isRetry: true })),
      );
    },
  };
}
