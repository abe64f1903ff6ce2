import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { showDialog } from "@/lib/overlays";
import { getReportName } from "@/services/reports/report-queries";
import { type Action, useAction } from "./use-action";

/** Opens the builder for `photoIds`, or for the whole folder without it. */
export function useStartReport(onStart?: () => void): Action<[folderId: string, photoIds?: string[]]> {
  const { t } = useTranslation();
  const { reportDraftService } = useServices();

  return useAction(async (folderId: string, photoIds?: string[]) => {
    const openDraft = photoIds ? undefined : reportDraftService.findOpenDraft(folderId);
    const choice = openDraft
      ? await showDialog({
          title: t("reports.draftExists"),
          message: getReportName(openDraft),
          choices: [
            { value: "continue", label: t("reports.continueDraft") },
            { value: "new", label: t("reports.new"), variant: "secondary" },
          ],
        })
      : "new";
    if (choice) {
      const report =
        choice === "continue" && openDraft ? openDraft : reportDraftService.createDraft(folderId, photoIds);
      onStart?.();
      router.navigate(`/report/${report.id}`);
    }
  });
}
