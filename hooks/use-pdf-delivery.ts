import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { showToast } from "@/lib/toast";
import type { ReportRevision } from "@/models/report";
import { type Action, useAction } from "./use-action";
import { useSpaceRecovery } from "./use-space-recovery";

export type DeliveryChannel = "share" | "email" | "print" | "save";

export function usePdfDelivery(): Action<[ReportRevision, DeliveryChannel]> {
  const { t } = useTranslation();
  const { reportDeliveryService } = useServices();
  const runWithSpaceRecovery = useSpaceRecovery();

  async function deliverPdf(revision: ReportRevision, channel: DeliveryChannel): Promise<void> {
    switch (channel) {
      case "share":
        return reportDeliveryService.sharePdf(revision);
      case "email":
        return reportDeliveryService.emailPdf(revision, t("reports.mailSubject", { name: revision.name }));
      case "print":
        return reportDeliveryService.printPdf(revision);
      case "save":
        if (await reportDeliveryService.savePdf(revision)) {
          showToast(t("common.saved"));
        }
    }
  }

  return useAction((revision: ReportRevision, channel: DeliveryChannel) =>
    runWithSpaceRecovery(() => deliverPdf(revision, channel)),
  );
}
