import { JPEG_MARKERS, parseJpegSegments, readJpegFrame } from "@/services/imaging/jpeg-segments";
import { concatBytes } from "@/utils/bytes";

/** Baseline, extended and progressive: the coding processes that PDF readers decode. */
const PDF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const METADATA_MARKERS = [JPEG_MARKERS.app1, JPEG_MARKERS.app13];

/** Serializes `jpeg` as a PDF image object, without its EXIF, XMP and IPTC segments. */
export function serializeImageObject(jpeg: Uint8Array): Uint8Array[] {
  const segments = parseJpegSegments(jpeg);
  const frame = segments && readJpegFrame(segments);
  if (!segments || !frame || !PDF_FRAME_MARKERS.includes(frame.marker)) {
    throw new Error(`jpeg (${jpeg.length} bytes) has no frame header`);
  }
  const keptSegments = segments.filter((segment) => !METADATA_MARKERS.includes(segment.marker));
  const header = concatBytes([jpeg.subarray(0, 2), ...keptSegments.map(({ start, end }) => jpeg.subarray(start, end))]);
  const scanData = jpeg.subarray(segments.at(-1)?.end);

  const entries = [
    "/Type /XObject /Subtype /Image /Filter /DCTDecode /BitsPerComponent 8",
    `/Width ${frame.width} /Height ${frame.height}`,
    `/ColorSpace /${frame.componentCount === 1 ? "DeviceGray" : "DeviceRGB"}`,
    `/Length ${header.length + scanData.length}`,
  ];
  const encoder = new TextEncoder();
  return [encoder.encode(`<< ${entries.join(" ")} >>\nstream\n`), header, scanData, encoder.encode("\nendstream")];
}
