import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useServices, useStores } from "@/lib/app-context";
import { confirmAction, showMenu } from "@/lib/overlays";
import type { Report, ReportRevision } from "@/models/report";
import { listRevisions } from "@/services/reports/report-queries";
import { useAction } from "./use-action";
import { useFeatureGate } from "./use-feature-gate";
import { usePdfDelivery } from "./use-pdf-delivery";

export interface ReportActions {
  /** Opens the latest PDF, or the builder if there is none. */
  openReport: (report: Report) => void;
  openMenu: (report: Report, name: string) => void;
}

export function useReportActions(): ReportActions {
  const { t } = useTranslation();
  const { reportArchiveService, reportDraftService } = useServices();
  const { revisionStore } = useStores();
  const runWithFeature = useFeatureGate();
  const deliverPdf = usePdfDelivery();
  const findLatestRevision = (report: Report): ReportRevision | undefined =>
    listRevisions(revisionStore.getState(), report.id)[0];

  const duplicateReport = useAction((report: Report) =>
    router.navigate(`/report/${reportDraftService.duplicateReport(report.id).id}`),
  );
  const deleteReport = useAction(async (report: Report, name: string) => {
    const isConfirmed = await confirmAction({
      title: t("common.deleteNamed", { name }),
      message: t("reports.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportArchiveService.deleteReport(report.id);
    }
  });

  return {
    openReport(report) {
      const revision = findLatestRevision(report);
      router.navigate(revision ? `/pdf/${revision.id}` : `/report/${report.id}`);
    },
    openMenu(report, name) {
      const revision = findLatestRevision(report);
      showMenu(name, [
        revision !== undefined && {
          label: t("reports.channels.share"),
          icon: "share-outline",
          onPress: () => deliverPdf.run(revision, "share"),
        },
        {
          label: t("common.edit"),
          icon: "create-outline",
          feature: "reports",
          onPress: () => router.navigate(`/report/${report.id}`),
        },
        {
          label: t("reports.duplicate"),
          icon: "copy-outline",
          feature: "reports",
          onPress: () => runWithFeature("reports", () => duplicateReport.run(report)),
        },
        {
          label: t("common.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deleteReport.run(report, name),
        },
      ]);
    },
  };
}
