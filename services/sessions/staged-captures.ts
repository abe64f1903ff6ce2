import type { PendingCapture } from "@/models/session";
import { type FileRef, type FileSystem, toDocumentRef } from "@/platform/file-system";
import { formatCaptureTime } from "@/services/imaging/capture-time";

const STAGING_DIRECTORY = "captures";
const FILE_NAME_PATTERN = /^(.+)_(.+)\.jpg$/;

/** Where an image stays until its pending record is durable. The name suffices to recover it without that record. */
export function getStagedFile({ sessionId, id }: Pick<PendingCapture, "sessionId" | "id">): FileRef {
  return toDocumentRef(`${STAGING_DIRECTORY}/${sessionId}_${id}.jpg`);
}

/** Rebuilds a pending record from each staged file's name and modification time. */
export async function listStagedCaptures(fileSystem: FileSystem): Promise<PendingCapture[]> {
  const captures: PendingCapture[] = [];
  for (const { name } of await fileSystem.listDirectory(toDocumentRef(STAGING_DIRECTORY))) {
    const [, sessionId, id] = FILE_NAME_PATTERN.exec(name) ?? [];
    const fileInfo = await fileSystem.getFileInfo(toDocumentRef(`${STAGING_DIRECTORY}/${name}`));
    if (sessionId && id && fileInfo) {
      const takenAt = formatCaptureTime(fileInfo.modifiedAt);
      captures.push({ id, sessionId, takenAt, lat: null, lon: null, hasPhotoRecord: false });
    }
  }
  return captures;
}
