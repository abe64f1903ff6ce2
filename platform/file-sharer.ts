import type { FileRef } from "./file-system";

/** The receiver sees the file's name on disk and can read the file after the call resolves. */
export interface FileSharer {
  /** Also resolves when the user cancels. */
  shareFile(file: FileRef, mimeType: string): Promise<void>;
  /** Resolves to true only where the system confirms the save. */
  saveFile(file: FileRef, mimeType: string): Promise<boolean>;
}
