import {
  PDFCrossRefSection,
  type PDFDocument,
  type PDFObject,
  PDFRawStream,
  type PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from "@cantoo/pdf-lib";
import { pMapIterable } from "p-map";
import type { PreparedImage } from "@/services/reports/images/prepared-image-cache";
import { concatBytes } from "@/utils/bytes";
import { serializeImageObject } from "./image-object";

const WRITE_BUFFER_BYTES = 2_000_000;
const READ_AHEAD_OBJECT_COUNT = 12;

type Serializable = Pick<PDFObject, "sizeInBytes" | "copyBytesInto">;

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function serializeValue(value: Serializable): Uint8Array {
  const bytes = new Uint8Array(value.sizeInBytes());
  value.copyBytesInto(bytes, 0);
  return bytes;
}

function serializeObject(object: PDFObject): Uint8Array[] {
  if (!(object instanceof PDFRawStream)) {
    return [serializeValue(object)];
  }
  object.updateDict();
  return [serializeValue(object.dict), encodeText("\nstream\n"), object.contents, encodeText("\nendstream")];
}

/**
 * Writes `pdf` with each object in `imagesByRef` replaced by its JPEG, and returns the byte count.
 * pdf-lib's save() would hold every photo in memory and copy it one byte at a time.
 */
export async function writePdf(
  pdf: PDFDocument,
  imagesByRef: ReadonlyMap<PDFRef, PreparedImage | undefined>,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<number> {
  const { context } = pdf;
  const crossReferences = PDFCrossRefSection.create();
  const bufferedChunks: Uint8Array[] = [];
  let offset = 0;
  let flushedOffset = 0;

  function bufferChunks(...chunks: Uint8Array[]): void {
    bufferedChunks.push(...chunks);
    offset += chunks.reduce((length, chunk) => length + chunk.length, 0);
  }

  async function flushBuffer(): Promise<void> {
    await appendBytes(concatBytes(bufferedChunks.splice(0)));
    flushedOffset = offset;
  }

  async function loadObject([ref, object]: [PDFRef, PDFObject]): Promise<{ ref: PDFRef; chunks: Uint8Array[] }> {
    const image = imagesByRef.get(ref);
    return { ref, chunks: image ? serializeImageObject(await image.readBytes()) : serializeObject(object) };
  }

  // The non-ASCII comment tells transfer software that the file is binary.
  bufferChunks(encodeText("%PDF-1.7\n%âãÏÓ\n"));
  for await (const { ref, chunks } of pMapIterable(context.enumerateIndirectObjects(), loadObject, {
    concurrency: READ_AHEAD_OBJECT_COUNT,
  })) {
    crossReferences.addEntry(ref, offset);
    bufferChunks(encodeText(`${ref.objectNumber} ${ref.generationNumber} obj\n`), ...chunks, encodeText("\nendobj\n"));
    if (offset - flushedOffset >= WRITE_BUFFER_BYTES) {
      await flushBuffer();
    }
  }

  const { Root, Info } = context.trailerInfo;
  const trailerDictionary = PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info }));
  for (const section of [crossReferences, trailerDictionary, PDFTrailer.forLastCrossRefSectionOffset(offset)]) {
    bufferChunks(serializeValue(section), encodeText("\n"));
  }
  await flushBuffer();
  return offset;
}
