import { useTranslation } from "react-i18next";
import { useServices, useStores } from "@/lib/app-context";
import { showBatchResult } from "@/lib/batch-result";
import { confirmAction } from "@/lib/overlays";
import { type Action, useAction } from "./use-action";
import { useJobRunner } from "./use-job-runner";

export function useStampPhotos(): Action<[photoIds: string[]]> {
  const { t } = useTranslation();
  const { photoStamper } = useServices();
  const { settingsStore } = useStores();
  const runJob = useJobRunner();

  async function confirmFirstStamp(): Promise<boolean> {
    const hasAcceptedStampNotice = await confirmAction({
      title: t("stamps.noticeTitle"),
      message: t("stamps.noticeMessage"),
      confirmLabel: t("common.continue"),
    });
    settingsStore.updateState({ hasAcceptedStampNotice });
    return hasAcceptedStampNotice;
  }

  return useAction(async (photoIds: string[]) => {
    const needsNotice = photoStamper.isAvailable && !settingsStore.getState().hasAcceptedStampNotice;
    if (needsNotice && !(await confirmFirstStamp())) {
      return;
    }
    const result = await runJob(t("stamps.stamp"), (options) => photoStamper.stampPhotos(photoIds, options));
    await showBatchResult(result, t("stamps.queued"));
  });
}
