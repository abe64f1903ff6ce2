import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppIcon } from "./app-icon";

export function CheckMark({ isChecked, className }: { isChecked: boolean; className?: string }): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "size-6 items-center justify-center rounded-full border-2",
        isChecked ? "border-accent bg-accent" : "border-outline bg-card/60",
        className,
      )}
    >
      {isChecked && <AppIcon name="checkmark" size={16} tone="on-accent" />}
    </View>
  );
}
