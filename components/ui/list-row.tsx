import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/lib/icon-name";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

const ROW_CLASS_NAME = "min-h-13 flex-row items-center gap-3 px-4 py-2.5";

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  role?: "button" | "checkbox" | "radio";
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  role = "button",
  isChecked,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <AppIcon name={icon} tone={isDestructive ? "danger" : "accent"} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText tone={isDestructive ? "danger" : "foreground"} className="max-w-full">
            {title}
          </AppText>
          {value ? (
            <AppText variant="callout" tone="muted" className="max-w-full">
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="footnote" tone="muted" selectable={!onPress}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return onPress ? (
    <Touchable role={role} aria-checked={isChecked} className={ROW_CLASS_NAME} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
