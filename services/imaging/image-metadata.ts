import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import ExifReader, { type ExpandedTags, type XmpTag } from "exifreader";
import { attempt, castArray, isError, round, uniqBy } from "lodash-es";
import { AppError } from "@/models/app-error";
import { type ImageFormat, type Photo, PHOTO_TEXT_LIMITS } from "@/models/photo";
import { getNameKey, normalizeName } from "@/services/naming/photo-names";
import { normalizeText } from "@/services/naming/text-limits";
import type { Size } from "@/utils/size";
import { truncateCharacters } from "@/utils/text";
import { readBurstId } from "./burst-id";
import { isCameraDescription } from "./camera-descriptions";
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

/** A HEIF decoder applies the container's rotation and ignores the EXIF orientation. */
function isTransposed({ file, exif }: ExpandedTags, format: ImageFormat): boolean {
  return format === "heic" || format === "avif"
    ? [90, 270].includes(Number(file?.Rotation?.value))
    : [5, 6, 7, 8].includes(Number(exif?.Orientation?.value));
}

function readUprightSize(tags: ExpandedTags, format: ImageFormat): Size | null {
  const header = tags.pngFile ?? tags.gif ?? tags.file;
  const width = tags.riff?.ImageWidth?.value ?? header?.["Image Width"]?.value;
  const height = tags.riff?.ImageHeight?.value ?? header?.["Image Height"]?.value;
  if (!width || !height) {
    return null;
  }
  return isTransposed(tags, format) ? { width: height, height: width } : { width, height };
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
    parseCaptureTime(
      exif?.DateTimeDigitized?.description,
      exif?.SubSecTimeDigitized?.description,
      exif?.OffsetTimeDigitized?.description,
    ) ??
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

/** The items of an XMP array, or the value of a simple property. */
function listXmpValues(tag: XmpTag | undefined): string[] {
  const items = Array.isArray(tag?.value) ? tag.value : castArray(tag ?? []);
  return items.map((item) => item.description);
}

function readDescription({ xmp, iptc, exif }: ExpandedTags): string {
  // The first of XMP's language alternatives is the default one.
  const descriptions = [
    listXmpValues(xmp?.description)[0],
    iptc?.["Caption/Abstract"]?.description,
    // exifreader joins the padding after a NUL terminator to the text with a comma.
    exif?.ImageDescription?.description.replace(/, \s*$/, ""),
  ].map((text = "") => normalizeText(text));
  const description = descriptions.find((text) => text && !isCameraDescription(text));
  return truncateCharacters(description ?? "", PHOTO_TEXT_LIMITS.description);
}

function readKeywords({ xmp, iptc }: ExpandedTags): string[] {
  const xmpKeywords = listXmpValues(xmp?.subject).map(normalizeName);
  const iptcKeywords = castArray(iptc?.Keywords ?? []).map((tag) => normalizeName(tag.description));
  const keywords = (xmpKeywords.some(Boolean) ? xmpKeywords : iptcKeywords)
    .filter(Boolean)
    .map((keyword) => truncateCharacters(keyword, PHOTO_TEXT_LIMITS.tag));
  return uniqBy(keywords, getNameKey).slice(0, PHOTO_TEXT_LIMITS.tagCount);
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

/** From 1, which is upright, to 8. */
export function readExifOrientation(bytes: Uint8Array): number {
  return Number(readTags(bytes).exif?.Orientation?.value ?? 1);
}
