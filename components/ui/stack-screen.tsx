import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/use-back-button";
import { goBack } from "@/lib/navigation";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** For a list with text fields. FormScrollView handles the keyboard itself. */
  shrinksForKeyboard?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  onClose,
  headerActions,
  footer,
  shrinksForKeyboard = false,
  children,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useBackButton(() => onClose?.(), isFocused && onClose !== undefined);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="min-h-14 flex-row items-center gap-1 px-2 py-1">
        {onClose ? (
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        ) : (
          <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
        )}
        <View className="flex-1">
          <AppText role="heading" variant="headline" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="footnote" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {headerActions}
      </View>
      <KeyboardAvoidingView behavior="padding" enabled={shrinksForKeyboard} style={{ flex: 1 }}>
        <View className="flex-1">{children}</View>
        {footer ? <View className="gap-2 border-t border-separator px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
