import type { ReactNode } from "react";
import { View } from "react-native";
import type { MenuItem } from "@/lib/overlays";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";
import { Touchable } from "./touchable";

export function Toolbar({ items, disabled }: { items: Omit<MenuItem, "feature">[]; disabled?: boolean }): ReactNode {
  return (
    <View className="-mx-2 flex-row">
      {items.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          disabled={disabled}
          className="min-h-12 min-w-11 shrink grow items-center gap-1 px-1 pt-1"
          onPress={onPress}
        >
          <AppIcon name={icon} tone={isDestructive ? "danger" : "accent"} />
          <AppText
            variant="footnote"
            tone={isDestructive ? "danger" : "accent"}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            className="max-w-full text-[12px] font-medium"
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
