import { attempt } from "lodash-es";
import { IMAGE_FORMATS, type Photo } from "@/models/photo";
import { type VaultEntry, vaultEntrySchema } from "@/models/vault";
import { type FileRef, toDocumentRef } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import { createTimeSlicer } from "@/utils/time-slicing";

export const VAULT_DIRECTORY = "vault";

/** The state is part of the record's file name, so changing it is one atomic rename. */
type EntryState = "moving-in" | "stored" | "moving-out";

export interface VaultFiles {
  /** A record that cannot be parsed is counted and left on disk. */
  listEntries(state: EntryState): Promise<{ entries: VaultEntry[]; unreadableCount: number }>;
  /** Writes the record in the state "moving-in", then the image. */
  writeEntry(entry: VaultEntry, imageBytes: Uint8Array): Promise<void>;
  /** Null unless the image exists and has the recorded hash. */
  readVerifiedImage(entry: VaultEntry): Promise<Uint8Array | null>;
  setEntryState(entry: VaultEntry, currentState: EntryState, nextState: EntryState): Promise<void>;
  deleteEntry(entry: VaultEntry, state: EntryState): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export function getVaultImageFile(photo: Pick<Photo, "id" | "format">): FileRef {
  return toDocumentRef(`${VAULT_DIRECTORY}/${photo.id}.${IMAGE_FORMATS[photo.format].extension}`);
}

function getRecordFile(entry: VaultEntry, state: EntryState): FileRef {
  return toDocumentRef(`${VAULT_DIRECTORY}/${entry.photo.id}.${state}.json`);
}

export function createVaultFiles({
  cryptography,
  fileSystem,
}: Pick<Platform, "cryptography" | "fileSystem">): VaultFiles {
  async function listFiles(): Promise<FileRef[]> {
    const entries = await fileSystem.listDirectory(toDocumentRef(VAULT_DIRECTORY));
    return entries.map(({ name }) => toDocumentRef(`${VAULT_DIRECTORY}/${name}`));
  }

  return {
    async listEntries(state) {
      const files = (await listFiles()).filter((file) => file.path.endsWith(`.${state}.json`));
      const entries: VaultEntry[] = [];
      const yieldIfSliceElapsed = createTimeSlicer();
      for (const file of files) {
        await yieldIfSliceElapsed();
        const json = new TextDecoder().decode(await fileSystem.readFile(file));
        const result = vaultEntrySchema.safeParse(attempt(JSON.parse, json));
        if (result.success) {
          entries.push(result.data);
        }
      }
      return { entries, unreadableCount: files.length - entries.length };
    },
    async writeEntry(entry, imageBytes) {
      // A record left by an unfinished earlier move shares the image file, and could move the photo out again.
      await fileSystem.deleteFile(getRecordFile(entry, "moving-out"));
      await fileSystem.deleteFile(getRecordFile(entry, "stored"));
      await fileSystem.writeFile(getRecordFile(entry, "moving-in"), new TextEncoder().encode(JSON.stringify(entry)));
      await fileSystem.writeFile(getVaultImageFile(entry.photo), imageBytes);
    },
    async readVerifiedImage(entry) {
      const file = getVaultImageFile(entry.photo);
      if (!(await fileSystem.getFileInfo(file))) {
        return null;
      }
      const bytes = await fileSystem.readFile(file);
      return (await cryptography.computeSha256(bytes)) === entry.sha256 ? bytes : null;
    },
    setEntryState: (entry, currentState, nextState) =>
      fileSystem.moveFile(getRecordFile(entry, currentState), getRecordFile(entry, nextState)),
    async deleteEntry(entry, state) {
      await fileSystem.deleteFile(getVaultImageFile(entry.photo));
      await fileSystem.deleteFile(getRecordFile(entry, state));
    },
    async deleteAllFiles() {
      for (const file of await listFiles()) {
        await fileSystem.deleteFile(file);
      }
    },
  };
}
