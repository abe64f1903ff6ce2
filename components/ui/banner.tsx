import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/lib/icon-name";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";

interface BannerProps {
  message: string;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({ message, icon = "information-circle-outline", actions = [] }: BannerProps): ReactNode {
  return (
    <Card role="status" className="bg-accent-soft">
      <View className="flex-row gap-2.5 p-3">
        <AppIcon name={icon} size={20} />
        <AppText variant="callout" className="flex-1">
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View className="-mt-3 flex-row flex-wrap justify-end px-1">
          {actions.map((action) => (
            <Button key={action.label} variant="plain" isCompact {...action} />
          ))}
        </View>
      )}
    </Card>
  );
}
