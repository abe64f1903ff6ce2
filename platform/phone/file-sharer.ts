import { Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { FileSharer } from "@/platform/file-sharer";
import type { FileRef } from "@/platform/file-system";
import { toExpoFile, toFileUri } from "./file-uris";
import { hasNativeErrorCode } from "./native-error";

function shareFile(file: FileRef, mimeType: string): Promise<void> {
  return shareAsync(toFileUri(file), { mimeType });
}

export const fileSharer: FileSharer = {
  shareFile,
  async saveFile(file, mimeType) {
    if (Platform.OS === "ios") {
      // Save to Files is an action of the share sheet.
      await shareFile(file, mimeType);
      return false;
    }
    try {
      const source = toExpoFile(file);
      const directory = await Directory.pickDirectoryAsync();
      // createFile picks a free name, whereas copy() rejects when an earlier save is there.
      directory.createFile(source.name, mimeType).write(await source.bytes());
      return true;
    } catch (error) {
      if (hasNativeErrorCode(error, "ERR_PICKER_CANCELLED")) {
        return false;
      }
      throw error;
    }
  },
};
