import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { useThemeColor } from "@/hooks/use-theme-color";
import { getErrorMessage } from "@/lib/error-messages";
import type { AppError } from "@/models/app-error";
import { normalizeText, type TextLimit, validateText } from "@/services/naming/text-limits";
import { mergeClassNames } from "@/utils/merge-class-names";
import { countCharacters } from "@/utils/text";
import { AppText } from "./app-text";

export interface TextFieldProps extends Omit<TextInputProps, "maxLength" | "onFocus" | "onBlur"> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  isLabelHidden?: boolean;
  /** Shows a counter. Text past the limit is kept and marked, never cut. */
  limit?: TextLimit;
  error?: AppError | null;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField({
  label,
  value,
  isLabelHidden,
  limit,
  error,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const placeholderColor = useThemeColor("muted");
  const shownError = error ?? (limit ? validateText(value, limit) : null);
  const counter = limit && (isFocused || shownError) && (
    <AppText variant="footnote" tone={shownError ? "danger" : "muted"} className="self-end">
      {t("common.counter", { length: countCharacters(normalizeText(value)), max: limit.maxLength })}
    </AppText>
  );

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <View className="flex-row justify-between gap-2 px-1">
          <AppText variant="footnote" tone="muted" className="shrink font-semibold">
            {label}
          </AppText>
          {counter}
        </View>
      )}
      <TextInput
        aria-label={label}
        value={value}
        placeholderTextColor={placeholderColor}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        maxFontSizeMultiplier={2}
        className={mergeClassNames(
          "min-h-12 rounded-xl border border-separator bg-card px-3 py-2.5 text-[17px] text-foreground rtl:text-right web:outline-none",
          inputProps.multiline && "max-h-44 min-h-20",
          isFocused && "border-accent",
          shownError && "border-danger",
          className,
        )}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {isLabelHidden && counter}
      {shownError && (
        <AppText role="alert" aria-live="polite" variant="footnote" tone="danger" className="px-1">
          {getErrorMessage(shownError)}
        </AppText>
      )}
    </View>
  );
}
