import { noop } from "lodash-es";
import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { AppError } from "@/models/app-error";
import type { Platform } from "@/platform/platform";
import type { TempFileService } from "@/services/temp-files/temp-file-service";
import { rejectOnAbort, throwIfAborted } from "@/utils/job";
import type { Size } from "@/utils/size";

export const PRINT_TIMEOUT_MS = 60_000;

export type PrintHtml = (html: string, pageSize: Size, signal?: AbortSignal) => Promise<Uint8Array>;

interface Dependencies extends Pick<Platform, "fileSystem" | "printer"> {
  tempFileService: TempFileService;
}

/** The print engine hangs when calls overlap and never reports a crash, so calls are serial and time out. */
export function createPrintQueue({ fileSystem, printer, tempFileService }: Dependencies): PrintHtml {
  const runSerially = pLimit(1);

  async function printToBytes(html: string, pageSize: Size): Promise<Uint8Array> {
    const file = await printer.renderPdf(html, pageSize).catch((cause: unknown) => {
      throw new AppError("reports.errors.printFailed", `renderPdf failed on ${html.length} characters`, { cause });
    });
    const bytes = await fileSystem.readFile(file);
    await fileSystem.deleteFile(file).catch(noop);
    return bytes;
  }

  /** A call that completes after its timeout still deletes its file. */
  function printWithTimeout(html: string, pageSize: Size, signal?: AbortSignal): Promise<Uint8Array> {
    throwIfAborted(signal);
    const timeoutError = new AppError("reports.errors.printTimedOut", `renderPdf exceeded ${PRINT_TIMEOUT_MS} ms`);
    return tempFileService.runWithLease((lease) => {
      lease.retainModuleOutput("printer");
      return pTimeout(printToBytes(html, pageSize), { milliseconds: PRINT_TIMEOUT_MS, message: timeoutError });
    });
  }

  return (html, pageSize, signal) => rejectOnAbort(runSerially(printWithTimeout, html, pageSize, signal), signal);
}
