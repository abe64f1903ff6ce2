import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { hideToast, toastStore } from "@/lib/toast";

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 6000;
/** Clears the tab bar and the main action above it. */
const BOTTOM_OFFSET = 150;

const styles = StyleSheet.create({ interactive: { pointerEvents: "box-none" }, inert: { pointerEvents: "none" } });

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, toast.onUndo ? UNDO_DURATION_MS : DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={[toast.onUndo ? styles.interactive : styles.inert, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View role="status" className="max-w-full flex-row items-center rounded-2xl bg-foreground shadow-lg">
        <AppText variant="callout" tone="background" className="shrink px-4 py-3">
          {toast.message}
        </AppText>
        {toast.onUndo && (
          <Touchable
            className="min-h-11 justify-center pe-4"
            onPress={() => {
              hideToast();
              toast.onUndo?.();
            }}
          >
            <AppText variant="callout" tone="background" className="font-bold underline">
              {t("common.undo")}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
