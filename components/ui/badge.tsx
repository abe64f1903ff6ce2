import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/lib/icon-name";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";

const BACKGROUNDS = { accent: "bg-accent-soft", muted: "bg-fill", danger: "bg-danger-soft" };

export function Badge({
  label,
  icon,
  tone = "accent",
}: {
  label: string;
  icon?: IconName;
  tone?: keyof typeof BACKGROUNDS;
}): ReactNode {
  return (
    <View
      className={mergeClassNames("max-w-full flex-row items-center gap-1 rounded-xl px-2 py-0.5", BACKGROUNDS[tone])}
    >
      {icon && <AppIcon name={icon} size={12} tone={tone} />}
      <AppText variant="footnote" tone={tone} maxFontSizeMultiplier={1.4} className="shrink font-semibold">
        {label}
      </AppText>
    </View>
  );
}
