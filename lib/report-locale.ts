import type { TFunction } from "i18next";
import { resolveLanguage } from "@/services/language/resolve-language";
import type { ReportLocale } from "@/services/reports/layout/report-document";
import { createFormatters } from "./formatters";

export function createReportLocale(languageTag: string, t: TFunction): ReportLocale {
  const { formatDate, formatDateTime } = createFormatters(languageTag, t);
  return {
    languageTag,
    direction: resolveLanguage(null, [languageTag]).direction,
    labels: {
      photoReport: t("pdf.photoReport"),
      reference: t("pdf.reference"),
      client: t("pdf.client"),
      address: t("pdf.address"),
      jobDate: t("pdf.jobDate"),
      photos: t("common.photos"),
      photoLog: t("pdf.photoLog"),
      stampTransaction: t("stamps.transaction"),
    },
    formatPageNumber: (pageNumber, pageCount) => t("pdf.pageNumber", { pageNumber, pageCount }),
    formatDate,
    formatDateTime,
  };
}
