import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { PillGroup } from "@/components/ui/pill-group";
import { Section } from "@/components/ui/section";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/lib/app-context";
import type { CacheLimits } from "@/models/cache";

const AGE_LIMITS_IN_DAYS = [1, 7, 30, null];
const SIZE_LIMITS_IN_BYTES = [100e6, 500e6, 2e9, null];

export function AutomaticCleaningSection(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { cacheStore } = useStores();
  const limits = useStore(cacheStore);

  function renderLimit(
    name: keyof CacheLimits,
    label: string,
    values: (number | null)[],
    formatValue: (value: number) => string,
  ): ReactNode {
    return (
      <View className="gap-1 px-4 pt-3 pb-2">
        <AppText>{label}</AppText>
        <PillGroup
          label={label}
          options={values.map((value) => ({ value, label: value === null ? t("cache.limitOff") : formatValue(value) }))}
          value={limits[name]}
          onChange={(value) => cacheStore.updateState({ [name]: value })}
        />
      </View>
    );
  }

  return (
    <Section label={t("cache.automatic")} footnote={t("cache.automaticHint")}>
      {renderLimit("maxAgeDays", t("cache.maxAge"), AGE_LIMITS_IN_DAYS, (count) => t("common.dayCount", { count }))}
      {renderLimit("maxBytes", t("cache.maxSize"), SIZE_LIMITS_IN_BYTES, formatBytes)}
    </Section>
  );
}
