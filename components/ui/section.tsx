import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "./app-text";
import { RowGroup } from "./card";

export function SectionLabel({ text }: { text: string }): ReactNode {
  const { i18n } = useTranslation();
  // textTransform would use the device's language, which gets the Turkish "i" wrong.
  return (
    <AppText role="heading" variant="footnote" tone="muted" className="px-1 font-semibold">
      {text.toLocaleUpperCase(i18n.language)}
    </AppText>
  );
}

export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="footnote" tone="muted" className="px-1">
      {text}
    </AppText>
  );
}

export function Section({
  label,
  footnote,
  children,
}: {
  label?: string;
  footnote?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-2">
      {label ? <SectionLabel text={label} /> : null}
      <RowGroup>{children}</RowGroup>
      {footnote ? <Footnote text={footnote} /> : null}
    </View>
  );
}
