import { PDFDocument } from "@cantoo/pdf-lib";
import { createNodeHost } from "./node-host";

export const PHOTO_SIZE = { width: 16, height: 12 };

/** Prints only what the report engine checks: one page for each section, with that section's marker images. */
async function printMarkers(html) {
  const pdf = await PDFDocument.create();
  for (const section of html.split('<section class="page').slice(1)) {
    const page = pdf.addPage();
    for (const [, base64] of section.matchAll(/data:image\/bmp;base64,([^"]+)/g)) {
      const bitmap = Buffer.from(base64, "base64");
      const image = { Subtype: "Image", Width: bitmap.readInt32LE(18), Height: bitmap.readInt32LE(22) };
      page.node.newXObject("Marker", pdf.context.register(pdf.context.stream("", image)));
    }
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/** A host that does no real I/O. Its codec returns every image unchanged. */
export function createInMemoryHost() {
  return createNodeHost({
    printHtml: printMarkers,
    imageCodec: { measureImage: async () => PHOTO_SIZE, transcodeImage: async (bytes) => ({ ...PHOTO_SIZE, bytes }) },
  });
}
