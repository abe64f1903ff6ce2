import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useThemeColor } from "@/hooks/use-theme-color";
import type { IconName } from "@/lib/icon-name";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppIcon } from "./app-icon";
import { AppText } from "./app-text";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANT_STYLES = {
  primary: { background: "bg-accent", tone: "on-accent" },
  secondary: { background: "bg-accent-soft", tone: "accent" },
  destructive: { background: "bg-danger-soft", tone: "danger" },
  plain: { background: "", tone: "accent" },
} as const;

interface ButtonProps extends Pick<TouchableProps, "className" | "disabled" | "onPress"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_STYLES;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isBusy,
  className,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { background, tone } = VARIANT_STYLES[variant];
  const color = useThemeColor(tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClassNames(
        "max-w-full flex-row items-center justify-center gap-2 rounded-2xl border-continuous py-1.5",
        isCompact ? "min-h-11 px-3" : "min-h-13 px-4",
        background,
        className,
      )}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <AppIcon name={icon} size={isCompact ? 18 : 20} tone={tone} />
      )}
      <AppText
        variant={isCompact ? "callout" : "body"}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1.5}
        className="shrink font-semibold"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
