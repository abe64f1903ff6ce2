import { format, isValid, parseISO } from "date-fns";

const DATE_TIME_PATTERN = /^(\d{4})[-:/](\d{2})[-:/](\d{2})[T ](\d{2}:\d{2})(:\d{2})?(?:\.(\d+))?(.*)/;
const UTC_OFFSET_PATTERN = /^\s*(?:Z|([+-][01]\d):?([0-5]\d))/;

/** Formats `time` as local time with the device's UTC offset. */
export function formatCaptureTime(time: number): string {
  return format(time, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns "" for a blank or malformed offset. */
function parseUtcOffset(text: string): string {
  const [match = "", hours, minutes] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return hours ? `${hours}:${minutes}` : match.trim();
}

/** Converts an EXIF or XMP date to ISO 8601. EXIF stores the fraction and the offset in tags of their own. */
export function parseCaptureTime(dateTime = "", subSeconds = "", utcOffset = ""): string | null {
  const match = DATE_TIME_PATTERN.exec(dateTime.trim());
  if (!match) {
    return null;
  }
  const [, year, month, day, hoursAndMinutes, seconds = ":00", inlineFraction, inlineOffset] = match;
  const fraction = inlineFraction ?? /^\d+/.exec(subSeconds.trim())?.[0];
  const milliseconds = fraction ? `.${fraction.padEnd(3, "0").slice(0, 3)}` : "";
  const offset = parseUtcOffset(inlineOffset || utcOffset);
  const isoTime = `${year}-${month}-${day}T${hoursAndMinutes}${seconds}${milliseconds}${offset}`;
  return isValid(parseISO(isoTime)) ? isoTime : null;
}

/** A Date whose local fields show the time at the place of capture, in whichever zone the device is now. */
export function toWallClockDate(takenAt: string): Date {
  return parseISO(takenAt.slice(0, 19));
}

export function getUtcOffset(takenAt: string): string | null {
  return /(Z|[+-]\d{2}:\d{2})$/.exec(takenAt)?.[0].replace("Z", "+00:00") ?? null;
}
