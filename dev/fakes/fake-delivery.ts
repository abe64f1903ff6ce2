import type { FileRef, FileSystem } from "@/platform/file-system";
import type { Platform } from "@/platform/platform";
import { type Controls, waitWhileHanging } from "./controls";
import type { DeliveredFile, DeviceHost } from "./device-host";
import { splitPath } from "./directory-tree";
import { writeModuleOutput } from "./module-output";

const MAX_HTML_LENGTH = 15_000_000;
const PDF_MIME_TYPE = "application/pdf";

/** The printer, the share sheet and the mail composer, which all pass a file to the system. */
export function createFakeDelivery(
  host: DeviceHost,
  fileSystem: FileSystem,
  controls: Controls,
): Pick<Platform, "fileSharer" | "mailComposer" | "printer"> {
  async function deliverFile(file: FileRef, details: Omit<DeliveredFile, "fileName" | "bytes">): Promise<void> {
    await host.systemUi.deliverFile({
      ...details,
      fileName: splitPath(file.path).name,
      bytes: await fileSystem.readFile(file),
    });
  }

  return {
    fileSharer: {
      shareFile: (file, mimeType) => deliverFile(file, { channel: "share", mimeType }),
      saveFile: (file, mimeType) => deliverFile(file, { channel: "save", mimeType }).then(() => true),
    },
    mailComposer: {
      isAvailable: async () => controls.getState().hasMailAccount,
      async composeMail({ subject, attachment }) {
        if (!controls.getState().hasMailAccount) {
          throw new Error("The device has no mail account");
        }
        await deliverFile(attachment, { channel: "mail", mimeType: PDF_MIME_TYPE, subject });
      },
    },
    printer: {
      printPdf: (file) => deliverFile(file, { channel: "print", mimeType: PDF_MIME_TYPE }),
      async renderPdf(html, pageSize) {
        await waitWhileHanging(controls, "printMode");
        const { printMode } = controls.getState();
        if (printMode === "fail" || html.length > MAX_HTML_LENGTH) {
          throw new Error(`The web view failed to print ${html.length} characters`);
        }
        const printedHtml =
          printMode === "dropMarkers" ? html.replace(/<image href="data:image\/bmp[^>]*>/g, "") : html;
        return writeModuleOutput(fileSystem, "printer", "pdf", await host.printHtml(printedHtml, pageSize));
      },
    },
  };
}
