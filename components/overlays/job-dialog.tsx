import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ModalLayer } from "@/components/ui/modal-layer";
import { SegmentedBar } from "@/components/ui/segmented-bar";
import { useRemainingSeconds } from "@/hooks/use-remaining-seconds";
import type { JobRequest } from "@/lib/overlays";

export function JobDialog({ request: { title, progressStore, onCancel } }: { request: JobRequest }): ReactNode {
  const { t } = useTranslation();
  const { completedCount, totalCount } = useStore(progressStore);
  const remainingSeconds = useRemainingSeconds(progressStore);
  const [isCancelling, setIsCancelling] = useState(false);

  function cancelJob(): void {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <ModalLayer label={title} placement="center" onRequestClose={cancelJob}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={completedCount}
        className="gap-2"
      >
        <SegmentedBar values={[completedCount]} total={totalCount} className="h-2" />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="footnote" tone="muted">
            {totalCount > 0 ? t("common.position", { index: completedCount, total: totalCount }) : t("common.loading")}
          </AppText>
          {remainingSeconds > 0 && (
            <AppText variant="footnote" tone="muted">
              {remainingSeconds < 60
                ? t("common.secondsLeft", { value: remainingSeconds })
                : t("common.minutesLeft", { value: Math.round(remainingSeconds / 60) })}
            </AppText>
          )}
        </View>
      </View>
      <Button variant="secondary" label={t("common.cancel")} isBusy={isCancelling} onPress={cancelJob} />
    </ModalLayer>
  );
}
