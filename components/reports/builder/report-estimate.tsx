import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/app-text";
import { useFormatters } from "@/hooks/use-formatters";
import { usePaperSize, useReportItems } from "@/hooks/use-report";
import type { Report } from "@/models/report";
import { MAX_PDF_BYTES, planImages } from "@/services/reports/images/image-plan";
import { paginateReport } from "@/services/reports/layout/report-pages";
import { MAX_REPORT_PHOTOS } from "@/services/reports/report-limits";

export function ReportEstimate({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const items = useReportItems(report);
  const paperSize = usePaperSize(report);
  if (items.length === 0 || items.length > MAX_REPORT_PHOTOS) {
    return null;
  }
  const { quality } = report.options;
  const { estimatedPdfBytes } = planImages(
    items.map((item) => item.photo),
    quality,
  );
  const parts = [
    t("reports.pageCount", { count: paginateReport(items, report.options).length }),
    t(`reports.paperSizes.${paperSize}`),
    t("reports.estimatedSize", { size: formatBytes(Math.min(estimatedPdfBytes, MAX_PDF_BYTES[quality])) }),
  ];
  return (
    <AppText variant="footnote" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
      {parts.join(" · ")}
    </AppText>
  );
}
