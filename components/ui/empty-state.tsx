import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/lib/icon-name";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";

export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="items-center gap-3 px-6 py-10">
      <View className="size-18 items-center justify-center rounded-3xl bg-accent-soft">
        <AppIcon name={icon} size={34} />
      </View>
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="callout" tone="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
