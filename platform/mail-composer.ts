import type { FileRef } from "./file-system";

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMail(mail: { subject: string; attachment: FileRef }): Promise<void>;
}
