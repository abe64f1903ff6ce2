import { setIptcText } from "./iptc-text";
import { rewriteJpeg } from "./rewrite-jpeg";
import { sanitizeTextMetadata, type TextMetadata } from "./text-metadata";
import { setXmpText } from "./xmp-text";

/**
 * Returns a copy of a JPEG with `metadata` in its IPTC and XMP, and everything else preserved. An empty value removes
 * its fields. IPTC holds as much as its byte limits allow, and XMP holds the whole text.
 */
export function writeTextMetadata(bytes: Uint8Array, metadata: TextMetadata): Uint8Array {
  const sanitizedMetadata = sanitizeTextMetadata(metadata);
  return rewriteJpeg(bytes, (segments) => setIptcText(setXmpText(segments, sanitizedMetadata), sanitizedMetadata));
}
