import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import ExifReader, { type ExpandedTags } from "exifreader";
import { attempt, castArray, isError, round, uniq } from "lodash-es";
import { AppError } from "@/models/app-error";
import { type ImageFormat, type Photo, PHOTO_TEXT_LIMITS } from "@/models/photo";
import type { Size } from "@/utils/size";
import { truncateCharacters } from "@/utils/text";
import { readBurstId } from "./burst-id";
import { parseCaptureTime } from "./capture-time";
import { detectImageFormat } from "./image-format";
import { isCompleteImage } from "./image-integrity";

export type ImageMetadata = Pick<
  Photo,
  "format" | "bytes" | "width" | "height" | "takenAt" | "lat" | "lon" | "description" | "tags" | "burstId"
>;

/** exifreader throws for an image that has no metadata at all. */
function readTags(bytes: Uint8Array): ExpandedTags {
  const domParser = new DOMParser({ onError: onErrorStopParsing });
  const excludeTags = { icc: true, mpf: true, thumbnail: true, makerNotes: true } as const;
  const tags = attempt(() => ExifReader.load(bytes, { expanded: true, domParser, excludeTags }));
  return isError(tags) ? {} : tags;
}

function readUprightSize(tags: ExpandedTags, format: ImageFormat): Size | null {
  const header = tags.pngFile ?? tags.gif ?? tags.file;
  const width = tags.riff?.ImageWidth?.value ?? header?.["Image Width"]?.value;
  const height = tags.riff?.ImageHeight?.value ?? header?.["Image Height"]?.value;
  if (!width || !height) {
    return null;
  }
  const isTransposed = format !== "gif" && [5, 6, 7, 8].includes(Number(tags.exif?.Orientation?.value));
  return isTransposed ? { width: height, height: width } : { width, height };
}

function readCaptureTime({ exif, xmp }: ExpandedTags): string | null {
  return (
    parseCaptureTime(
      exif?.DateTimeOriginal?.description,
      exif?.SubSecTimeOriginal?.description,
      exif?.OffsetTimeOriginal?.description,
    ) ??
    parseCaptureTime(xmp?.DateTimeOriginal?.description) ??
    parseCaptureTime(xmp?.DateCreated?.description) ??
    parseCaptureTime(xmp?.CreateDate?.description)
  );
}

function readCoordinates({ gps }: ExpandedTags): Pick<Photo, "lat" | "lon"> {
  const lat = gps?.Latitude ?? NaN;
  const lon = gps?.Longitude ?? NaN;
  // A camera without a fix writes blank tags, which read as NaN, or zeros.
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isValid ? { lat: round(lat, 7), lon: round(lon, 7) } : { lat: null, lon: null };
}

function readDescription({ xmp, iptc, exif }: ExpandedTags): string {
  const description =
    xmp?.description?.description || iptc?.["Caption/Abstract"]?.description || exif?.ImageDescription?.description;
  return truncateCharacters(description?.trim() ?? "", PHOTO_TEXT_LIMITS.description);
}

function readKeywords({ xmp, iptc }: ExpandedTags): string[] {
  const xmpKeywords = xmp?.subject?.value;
  const keywordTags =
    Array.isArray(xmpKeywords) && xmpKeywords.length > 0 ? xmpKeywords : castArray(iptc?.Keywords ?? []);
  const keywords = keywordTags.map((tag) => truncateCharacters(tag.description.trim(), PHOTO_TEXT_LIMITS.tag));
  return uniq(keywords.filter(Boolean)).slice(0, PHOTO_TEXT_LIMITS.tagCount);
}

/** `decodedSize` is the upright size that the system's decoder reports, if any. It takes precedence. */
export function readImageMetadata(bytes: Uint8Array, decodedSize?: Size): ImageMetadata {
  const format = detectImageFormat(bytes);
  if (!format) {
    throw new AppError("photos.errors.notAnImage", "bytes has no known image signature");
  }
  const tags = readTags(bytes);
  const size = decodedSize && decodedSize.width > 0 ? decodedSize : readUprightSize(tags, format);
  if (!size || !isCompleteImage(bytes, format)) {
    throw new AppError("photos.errors.damaged", `The ${format} file is truncated or has no dimensions`);
  }
  return {
    format,
    bytes: bytes.length,
    width: size.width,
    height: size.height,
    takenAt: readCaptureTime(tags),
    ...readCoordinates(tags),
    description: readDescription(tags),
    tags: readKeywords(tags),
    burstId: readBurstId(tags),
  };
}

/** True for a complete JPEG whose pixels need no rotation or mirroring. */
export function isUprightJpeg(bytes: Uint8Array): boolean {
  return (
    detectImageFormat(bytes) === "jpeg" &&
    isCompleteImage(bytes, "jpeg") &&
    (readTags(bytes).exif?.Orientation?.value ?? 1) === 1
  );
}
