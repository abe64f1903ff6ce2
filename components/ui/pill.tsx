import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps, View } from "react-native";
import type { IconName } from "@/lib/icon-name";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";
import { Touchable, type TouchableProps } from "./touchable";

interface PillProps extends Pick<TouchableProps, "aria-label" | "className" | "disabled" | "onPress"> {
  label: string;
  icon?: IconName;
  role?: "button" | "checkbox" | "radio" | "tab";
  isSelected?: boolean;
}

export function Pill({ label, icon, role = "button", isSelected, className, ...touchableProps }: PillProps): ReactNode {
  const tone = isSelected ? "background" : "foreground";
  const stateProps = role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected };
  return (
    <Touchable
      role={role}
      className={mergeClassNames("min-h-11 max-w-72 justify-center py-1", className)}
      {...stateProps}
      {...touchableProps}
    >
      <View
        className={mergeClassNames(
          "min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5",
          isSelected ? "bg-foreground" : "bg-fill",
        )}
      >
        {icon && <AppIcon name={icon} size={16} tone={tone} />}
        <AppText variant="callout" tone={tone} numberOfLines={1} className="shrink font-medium">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One line of pills that scrolls across the screen's gutters. */
export function PillScroller(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
      {...props}
    />
  );
}
