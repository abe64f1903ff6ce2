import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { ModalLayer } from "./modal-layer";

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** For content that scrolls itself, such as a photo grid. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, footer, hasOwnScrolling, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    // A sheet with a footer holds input that a stray tap must not discard.
    <ModalLayer label={title} placement="bottom" onRequestClose={onClose} closesOnBackdropPress={!footer}>
      <View className="flex-row items-center gap-2 ps-5 pe-2 pt-3 pb-1">
        <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3} className="flex-1">
          {title}
        </AppText>
        <IconButton icon="close" tone="muted" label={t("common.close")} onPress={onClose} />
      </View>
      {hasOwnScrolling ? (
        <View className="h-[640px] shrink">{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-4 px-4 pt-2 pb-4"
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View className="px-4 pt-2 pb-4">{footer}</View> : null}
    </ModalLayer>
  );
}
