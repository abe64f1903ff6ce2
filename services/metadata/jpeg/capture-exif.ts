import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { getUtcOffset, parseCaptureTime } from "@/services/imaging/capture-time";
import { concatBytes } from "@/utils/bytes";
import { encodeUint16, encodeUint32 } from "./big-endian";
import { createAsciiField, encodeTiffDirectory, getDirectoryLength, type TiffField } from "./tiff-directory";

export type CaptureMetadata = Pick<Photo, "takenAt" | "lat" | "lon">;

const ROOT_TAGS = { orientation: 0x0112, exifDirectory: 0x8769, gpsDirectory: 0x8825 };
const EXIF_TAGS = { version: 0x9000, dateTimeOriginal: 0x9003, offsetTimeOriginal: 0x9011, subSecTimeOriginal: 0x9291 };
const GPS_TAGS = { version: 0, latitudeRef: 1, latitude: 2, longitudeRef: 3, longitude: 4 };

/** Big-endian, with the root directory directly after the header. */
const TIFF_HEADER = Uint8Array.of(0x4d, 0x4d, 0, 42, 0, 0, 0, 8);
const UPRIGHT_ORIENTATION = 1;
const UNITS_PER_SECOND = 1_000_000;
const UNITS_PER_MINUTE = 60 * UNITS_PER_SECOND;
const UNITS_PER_DEGREE = 60 * UNITS_PER_MINUTE;

function createTimeFields(takenAt: string): TiffField[] {
  const isoTime = parseCaptureTime(takenAt);
  if (!isoTime) {
    throw new AppError("metadata.errors.unwritable", `takenAt is not an ISO 8601 time: "${takenAt}"`);
  }
  const dateTime = isoTime.slice(0, 19).replaceAll("-", ":").replace("T", " ");
  const subSeconds = /\.(\d+)/.exec(isoTime)?.[1];
  const utcOffset = getUtcOffset(isoTime);
  return [
    { tag: EXIF_TAGS.version, type: "undefined", count: 4, value: new TextEncoder().encode("0232") },
    createAsciiField(EXIF_TAGS.dateTimeOriginal, dateTime),
    ...(subSeconds ? [createAsciiField(EXIF_TAGS.subSecTimeOriginal, subSeconds)] : []),
    ...(utcOffset ? [createAsciiField(EXIF_TAGS.offsetTimeOriginal, utcOffset)] : []),
  ];
}

/** Degrees, minutes and seconds as three fractions. Rounding first keeps the seconds below 60. */
function createCoordinateField(tag: number, coordinate: number): TiffField {
  const units = Math.round(Math.abs(coordinate) * UNITS_PER_DEGREE);
  const degrees = [Math.floor(units / UNITS_PER_DEGREE), 1];
  const minutes = [Math.floor((units % UNITS_PER_DEGREE) / UNITS_PER_MINUTE), 1];
  const seconds = [units % UNITS_PER_MINUTE, UNITS_PER_SECOND];
  const value = concatBytes([...degrees, ...minutes, ...seconds].map(encodeUint32));
  return { tag, type: "rational", count: 3, value };
}

function createGpsFields(lat: number, lon: number): TiffField[] {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isInRange) {
    throw new AppError("metadata.errors.unwritable", `lat ${lat} or lon ${lon} is out of range`);
  }
  return [
    { tag: GPS_TAGS.version, type: "byte", count: 4, value: Uint8Array.of(2, 3, 0, 0) },
    createAsciiField(GPS_TAGS.latitudeRef, lat < 0 ? "S" : "N"),
    createCoordinateField(GPS_TAGS.latitude, lat),
    createAsciiField(GPS_TAGS.longitudeRef, lon < 0 ? "W" : "E"),
    createCoordinateField(GPS_TAGS.longitude, lon),
  ];
}

/** Encodes the TIFF data of an EXIF segment for an upright image. */
export function encodeCaptureExif({ takenAt, lat, lon }: CaptureMetadata): Uint8Array {
  const subdirectories = new Map<number, TiffField[]>();
  if (takenAt !== null) {
    subdirectories.set(ROOT_TAGS.exifDirectory, createTimeFields(takenAt));
  }
  if (lat !== null && lon !== null) {
    subdirectories.set(ROOT_TAGS.gpsDirectory, createGpsFields(lat, lon));
  }

  const rootFields: TiffField[] = [
    { tag: ROOT_TAGS.orientation, type: "short", count: 1, value: encodeUint16(UPRIGHT_ORIENTATION) },
  ];
  const encodedSubdirectories: Uint8Array[] = [];
  let offset = TIFF_HEADER.length + getDirectoryLength(rootFields.length + subdirectories.size);
  for (const [tag, fields] of subdirectories) {
    const directory = encodeTiffDirectory(fields, offset);
    rootFields.push({ tag, type: "long", count: 1, value: encodeUint32(offset) });
    encodedSubdirectories.push(directory);
    offset += directory.length;
  }
  return concatBytes([TIFF_HEADER, encodeTiffDirectory(rootFields, TIFF_HEADER.length), ...encodedSubdirectories]);
}
