import type { ImageFormat } from "@/models/photo";
import { readAscii } from "@/utils/bytes";

/** Reads the signature, because the picker can give a HEIC file a .jpeg name. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const header = readAscii(bytes, 0, 12);
  if (header.startsWith("\xff\xd8\xff")) {
    return "jpeg";
  }
  if (header.startsWith("\x89PNG")) {
    return "png";
  }
  if (header.startsWith("GIF8")) {
    return "gif";
  }
  if (header.startsWith("RIFF") && header.endsWith("WEBP")) {
    return "webp";
  }
  if (/ftypavi[fs]$/.test(header)) {
    return "avif";
  }
  return /ftyp(hei[cxms]|hev[cx]|m[is]f1)$/.test(header) ? "heic" : null;
}
