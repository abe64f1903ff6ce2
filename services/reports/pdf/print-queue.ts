import { noop } from "lodash-es";
import pLimit from "p-limit";
import pTimeout, { TimeoutError } from "p-timeout";
import { AppError } from "@/models/app-error";
import type { Platform } from "@/platform/platform";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import type { Size } from "@/utils/size";

export const PRINT_TIMEOUT_MS = 60_000;

export type PrintHtml = (html: string, pageSize: Size) => Promise<Uint8Array>;

interface Dependencies extends Pick<Platform, "fileSystem" | "printer"> {
  tempFileService: TempFileService;
}

/** The print engine hangs when calls overlap and never reports a crash, so calls are serial and time out. */
export function createPrintQueue({ fileSystem, printer, tempFileService }: Dependencies): PrintHtml {
  const runSerially = pLimit(1);

  function printToBytes(html: string, pageSize: Size): Promise<Uint8Array> {
    return tempFileService.runWithLease(async (lease) => {
      lease.retainModuleOutput("printer");
      const file = await pTimeout(printer.renderPdf(html, pageSize), { milliseconds: PRINT_TIMEOUT_MS }).catch(
        (cause: unknown) => {
          const code = cause instanceof TimeoutError ? "reports.errors.printTimedOut" : "reports.errors.printFailed";
          throw new AppError(code, `printer.renderPdf failed on ${html.length} characters of HTML`, { cause });
        },
      );
      const bytes = await fileSystem.readFile(file);
      await fileSystem.deleteFile(file).catch(noop);
      return bytes;
    });
  }

  return (html, pageSize) => runSerially(() => printToBytes(html, pageSize));
}
