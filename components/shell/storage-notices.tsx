import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { useAction } from "@/hooks/use-action";
import { useStores } from "@/lib/app-context";

export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const { database, settingsStore } = useStores();
  const { hasWriteFailed, unreadableCount } = useStore(database.statusStore);
  const { acknowledgedUnreadableCount } = useStore(settingsStore);
  const retryWrite = useAction(database.flushChanges);
  return (
    <>
      {hasWriteFailed && (
        <Banner
          icon="alert-circle-outline"
          message={t("storage.errors.writeFailed")}
          actions={[{ label: t("common.retry"), onPress: retryWrite.run }]}
        />
      )}
      {unreadableCount > acknowledgedUnreadableCount && (
        <Banner
          icon="alert-circle-outline"
          message={t("storage.unreadableData")}
          actions={[
            {
              label: t("common.ok"),
              onPress: () => settingsStore.updateState({ acknowledgedUnreadableCount: unreadableCount }),
            },
          ]}
        />
      )}
    </>
  );
}
