import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "@/lib/navigation";
import { confirmAction } from "@/lib/overlays";

/** Asks before the user leaves unsaved changes. Returns a function that leaves without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isLeaving, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("common.discardTitle"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (isLeaving) {
      goBack();
    }
  }, [isLeaving]);

  return () => setIsLeaving(true);
}
