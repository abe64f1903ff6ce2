import { printAsync, printToFileAsync } from "expo-print";
import type { Printer } from "@/platform/printer";
import { parseModuleOutputUri, toFileUri } from "./file-uris";
import { hasNativeErrorCode } from "./native-error";

export const printer: Printer = {
  async renderPdf(html, { width, height }) {
    // Without textZoom, Android applies the user's font scale to the page.
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      textZoom: 100,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
    });
    return parseModuleOutputUri(uri);
  },
  async printPdf(file) {
    try {
      await printAsync({ uri: toFileUri(file) });
    } catch (error) {
      // iOS rejects when the user cancels the dialog.
      if (!hasNativeErrorCode(error, "ERR_PRINT_INCOMPLETE")) {
        throw error;
      }
    }
  },
};
