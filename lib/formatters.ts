import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";
import { toWallClockDate } from "@/services/imaging/capture-time";

const BYTE_UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;

/** A string is a capture time or a calendar date and shows as recorded. A number shows in the device's zone. */
type TimeValue = string | number;

export interface Formatters {
  /** In powers of 1,000, as the phones' own storage screens count. */
  formatBytes(bytes: number): string;
  formatDate(time: TimeValue): string;
  formatDateTime(time: TimeValue): string;
  formatPercent(fraction: number): string;
  formatAge(ageMs: number): string;
}

function toDate(time: TimeValue): Date {
  return typeof time === "string" ? toWallClockDate(time) : new Date(time);
}

export function createFormatters(languageTag: string, t: TFunction): Formatters {
  const dateOptions = { year: "numeric", month: "short", day: "numeric", calendar: "gregory" } as const;
  const dateFormat = new Intl.DateTimeFormat(languageTag, dateOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag, { ...dateOptions, hour: "numeric", minute: "2-digit" });
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: "percent" });

  return {
    formatBytes(bytes) {
      let value = bytes;
      let unitIndex = 0;
      while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
        value /= 1000;
        unitIndex++;
      }
      return t(`units.${BYTE_UNITS[unitIndex] ?? "bytes"}`, {
        value: decimalFormat.format(value >= 100 ? Math.round(value) : value),
      });
    },
    formatDate: (time) => dateFormat.format(toDate(time)),
    formatDateTime: (time) => dateTimeFormat.format(toDate(time)),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatAge(ageMs) {
      if (ageMs >= millisecondsInDay) {
        return t("common.dayCount", { count: Math.floor(ageMs / millisecondsInDay) });
      }
      return ageMs >= millisecondsInHour
        ? t("units.hours", { value: Math.floor(ageMs / millisecondsInHour) })
        : t("units.minutes", { value: Math.max(1, Math.floor(ageMs / millisecondsInMinute)) });
    },
  };
}
