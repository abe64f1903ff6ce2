import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

const getTextClassName = cva("", {
  variants: {
    variant: {
      display: "text-[34px] font-bold",
      title: "text-[22px] font-bold",
      headline: "text-[17px] font-semibold",
      body: "text-[17px]",
      callout: "text-[15px]",
      footnote: "text-[13px]",
    },
    tone: {
      foreground: "text-foreground",
      background: "text-background",
      muted: "text-muted",
      accent: "text-accent",
      "on-accent": "text-on-accent",
      danger: "text-danger",
      session: "text-session",
      white: "text-white",
    },
    // A phone mirrors "left" in a right-to-left layout. A browser does not.
    align: { start: "text-left web:rtl:text-right", center: "text-center" },
  },
  defaultVariants: { variant: "body", tone: "foreground", align: "start" },
});

type TextVariants = VariantProps<typeof getTextClassName>;

export type Tone = NonNullable<TextVariants["tone"]>;

export function AppText({ variant, tone, align, className, ...textProps }: TextProps & TextVariants): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === "display" ? 1.3 : 2}
      className={mergeClassNames(getTextClassName({ variant, tone, align }), className, "web:leading-[1.3]")}
      {...textProps}
    />
  );
}
