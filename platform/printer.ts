import type { Size } from "@/utils/size";
import type { FileRef } from "./file-system";

export interface Printer {
  /** `pageSize` is in points. It can hang, and it does when calls overlap. */
  renderPdf(html: string, pageSize: Size): Promise<FileRef>;
  /** Opens the print dialog. It can resolve before `file` is read. */
  printPdf(file: FileRef): Promise<void>;
}
