import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Pill, PillScroller } from "@/components/ui/pill";
import { TextField } from "@/components/ui/text-field";
import { usePlatform } from "@/lib/app-context";
import { expandPattern, PATTERN_TOKENS, type PatternValues, validatePattern } from "@/services/naming/name-pattern";

interface PatternFieldProps {
  pattern: string;
  /** Shows a live example made from these values. */
  exampleValues?: Omit<PatternValues, "date">;
  onChange: (pattern: string) => void;
}

export function PatternField({ pattern, exampleValues, onChange }: PatternFieldProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const error = validatePattern(pattern);
  return (
    <View className="gap-1">
      <TextField
        label={t("sessions.pattern")}
        value={pattern}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChange}
      />
      {exampleValues && !error && (
        <AppText variant="callout" tone="accent" className="px-1 pt-1 font-medium">
          {t("sessions.example", {
            name: expandPattern(pattern, { ...exampleValues, date: new Date(clock.getCurrentTime()) }),
          })}
        </AppText>
      )}
      <PillScroller>
        {PATTERN_TOKENS.map((token) => (
          <Pill
            key={token}
            icon="add"
            label={t(`sessions.tokens.${token}`)}
            onPress={() => onChange(`${pattern}${pattern.endsWith("}") ? "_" : ""}{${token}}`)}
          />
        ))}
      </PillScroller>
    </View>
  );
}
