import type { ReactNode } from "react";
import type { IconName } from "@/lib/icon-name";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppIcon } from "./app-icon";
import type { Tone } from "./app-text";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Pick<TouchableProps, "aria-expanded" | "className" | "disabled" | "onPress"> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, className, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames("size-11 items-center justify-center rounded-full", className)}
      {...touchableProps}
    >
      <AppIcon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
