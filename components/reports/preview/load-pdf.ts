import { toByteArray } from "base64-js";
import { getDocument, PDFDataRangeTransport, type PDFDocumentLoadingTask } from "pdfjs-dist/legacy/build/pdf.mjs";
// Sets globalThis.pdfjsWorker, with which pdf.js runs without a separate worker file.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";

const RANGE_CHUNK_BYTES = 128 * 1024;

/** Resolves to base64, because only JSON crosses the web view's bridge. */
export type ReadRange = (offset: number, length: number) => Promise<string>;

/** Reads only the ranges that the displayed pages need. */
export function loadPdf(byteLength: number, readRange: ReadRange, onError: () => void): PDFDocumentLoadingTask {
  class BridgeTransport extends PDFDataRangeTransport {
    override requestDataRange(begin: number, end: number): void {
      readRange(begin, end - begin)
        .then((base64) => this.onDataRange(begin, toByteArray(base64)))
        .catch(onError);
    }
  }
  return getDocument({
    range: new BridgeTransport(byteLength, null),
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
  });
}
