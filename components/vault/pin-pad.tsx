import { range } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LayoutDirection } from "uniwind";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { usePlatform } from "@/lib/app-context";
import { PIN_LENGTH } from "@/services/vault/vault-lock";
import { mergeClassNames } from "@/utils/merge-class-names";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface PinPadProps {
  title: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onSubmit: (pin: string) => void;
}

export function PinPad({ title, hint, error, disabled, onSubmit }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const [pin, setPin] = useState("");

  function renderDigit(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={disabled}
        className="size-15 items-center justify-center rounded-full bg-card"
        onPress={() => {
          haptics.playFeedback("selection");
          setPin((value) => (value + digit).slice(0, PIN_LENGTH.max));
        }}
      >
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="items-center gap-2">
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="footnote" tone="muted" align="center">
          {hint}
        </AppText>
      ) : null}
      <View
        accessible
        role="img"
        aria-label={t("common.position", { index: pin.length, total: PIN_LENGTH.max })}
        className="flex-row gap-3 py-1"
      >
        {range(Math.max(PIN_LENGTH.min, pin.length)).map((index) => (
          <View
            key={index}
            className={mergeClassNames(
              "size-3.5 rounded-full border border-outline",
              index < pin.length && "border-accent bg-accent",
            )}
          />
        ))}
      </View>
      <AppText role="alert" aria-live="assertive" variant="footnote" tone="danger" align="center" className="min-h-5">
        {error}
      </AppText>
      <LayoutDirection rtl={false}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} className="flex-row gap-5">
            {digits.map(renderDigit)}
          </View>
        ))}
        <View className="flex-row gap-5">
          <IconButton
            icon="backspace-outline"
            tone="foreground"
            label={t("vault.backspace")}
            className="size-15"
            disabled={pin === ""}
            onPress={() => setPin(pin.slice(0, -1))}
          />
          {renderDigit("0")}
          <IconButton
            icon="checkmark"
            tone="on-accent"
            label={t("vault.submitPin")}
            className="size-15 bg-accent"
            disabled={pin.length < PIN_LENGTH.min}
            onPress={() => {
              setPin("");
              onSubmit(pin);
            }}
          />
        </View>
      </LayoutDirection>
    </View>
  );
}
