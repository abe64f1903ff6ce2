import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
}

export function Touchable({ className, disabled, onPress, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames("active:opacity-60", disabled && "opacity-40", className)}
      onPress={() => onPress()}
      {...pressableProps}
    />
  );
}
