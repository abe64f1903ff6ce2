import { IMAGE_FORMATS, type Photo } from "@/models/photo";
import { truncateUtf8 } from "@/utils/text";
import { normalizeName, replaceForbiddenCharacters } from "./photo-names";

/** File systems allow 255 bytes. The rest is for the extension and for a " (1)" that a receiver may add. */
const BASE_NAME_MAX_BYTES = 240;

/** Android fails to parse a URI with brackets, and to detect the MIME type of one with apostrophes or commas. */
export function createFileName(baseName: string, extension: string): string {
  const safeName = replaceForbiddenCharacters(normalizeName(baseName))
    .replace(/[[{]/g, "(")
    .replace(/[\]}]/g, ")")
    .replace(/[',`^]/g, "")
    .replace(/^[. ]+/, "");
  const suffix = `.${extension}`;
  const stem = safeName.toLowerCase().endsWith(suffix) ? safeName.slice(0, -suffix.length) : safeName;
  return `${truncateUtf8(stem, BASE_NAME_MAX_BYTES).trim() || "ShotDocket"}${suffix}`;
}

export function getPhotoFileName(photo: Pick<Photo, "displayName" | "format">): string {
  return createFileName(photo.displayName, IMAGE_FORMATS[photo.format].extension);
}
