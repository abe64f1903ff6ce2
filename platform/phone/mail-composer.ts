import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import type { MailComposer } from "@/platform/mail-composer";
import { toFileUri } from "./file-uris";

export const mailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeMail({ subject, attachment }) {
    await composeAsync({ subject, attachments: [toFileUri(attachment)] });
  },
};
