import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/use-action";
import { useSpaceRecovery } from "@/hooks/use-space-recovery";
import { useServices } from "@/lib/app-context";
import type { Photo } from "@/models/photo";

export function ShareOptimizedSheet({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { shareOptimizer } = useServices();
  const runWithSpaceRecovery = useSpaceRecovery();
  const [keepLocation, setKeepLocation] = useState(false);
  const sharePhoto = useAction(async () => {
    await runWithSpaceRecovery(() => shareOptimizer.shareOptimizedPhoto(photo.id, { keepLocation }));
    onClose();
  });

  return (
    <Sheet
      title={t("sharing.title")}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t("reports.channels.share")}
          isBusy={sharePhoto.isRunning}
          onPress={sharePhoto.run}
        />
      }
    >
      <AppText variant="callout" tone="muted" className="px-1">
        {t("sharing.explanation")}
      </AppText>
      {photo.lat !== null && (
        <Card>
          <SwitchRow title={t("sharing.keepLocation")} value={keepLocation} onValueChange={setKeepLocation} />
        </Card>
      )}
    </Sheet>
  );
}
