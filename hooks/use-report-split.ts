import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { showDialog } from "@/lib/overlays";
import { MAX_REPORT_PHOTOS } from "@/services/reports/report-limits";
import { type Action, useAction } from "./use-action";

interface ReportSplit {
  splitReport: Action;
  /** Asks whether to choose among the photos or to split the report. */
  resolvePhotoLimit: Action;
}

export function useReportSplit(reportId: string): ReportSplit {
  const { t } = useTranslation();
  const { reportDraftService } = useServices();

  const splitReport = useAction(async () => {
    const parts = reportDraftService.splitDraft(
      reportId,
      (title, partNumber) => `${title} ${t("builder.partSuffix", { partNumber })}`,
    );
    await showDialog({
      title: t("builder.splitDone"),
      message: t("builder.splitMessage"),
      details: parts.map((part) => ({
        title: part.title,
        subtitle: t("common.photoCount", { count: part.photoOrder.length }),
      })),
    });
  });

  const resolvePhotoLimit = useAction(async () => {
    const choice = await showDialog({
      title: t("reports.errors.tooManyPhotos", { max: MAX_REPORT_PHOTOS }),
      choices: [
        { value: "split", label: t("builder.split") },
        { value: "choose", label: t("builder.choosePhotos"), variant: "secondary" },
      ],
    });
    if (choice === "split") {
      splitReport.run();
    } else if (choice === "choose") {
      router.navigate(`/report/${reportId}/photos`);
    }
  });

  return { splitReport, resolvePhotoLimit };
}
