import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/card";
import { type Tier, TIERS } from "@/models/entitlement";
import { FEATURE_TIERS, FEATURES, isTierAtLeast } from "@/services/tiers/feature-tiers";

const COLUMN_CLASS_NAMES: Record<Tier, string> = {
  free: "w-11 items-center",
  personal: "w-17 items-center",
  pro: "w-10 items-center",
};

function FeatureRow({ name, minimumTier }: { name: string; minimumTier: Tier }): ReactNode {
  const { t } = useTranslation();
  const includingTiers = TIERS.filter((tier) => isTierAtLeast(tier, minimumTier));
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${includingTiers.map((tier) => t(`tiers.names.${tier}`)).join(", ")}`}
      className="min-h-11 flex-row items-center py-2 ps-4 pe-2"
    >
      <AppText variant="callout" maxFontSizeMultiplier={1.3} className="flex-1">
        {name}
      </AppText>
      {TIERS.map((tier) => (
        <View key={tier} className={COLUMN_CLASS_NAMES[tier]}>
          {includingTiers.includes(tier) ? (
            <AppIcon name="checkmark-circle" size={20} />
          ) : (
            <AppIcon name="remove" size={16} tone="muted" />
          )}
        </View>
      ))}
    </View>
  );
}

export function TierComparison(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View aria-hidden className="flex-row justify-end py-3 pe-2">
        {TIERS.map((tier) => (
          <View key={tier} className={COLUMN_CLASS_NAMES[tier]}>
            <AppText variant="footnote" align="center" maxFontSizeMultiplier={1.1} className="font-semibold">
              {t(`tiers.names.${tier}`)}
            </AppText>
          </View>
        ))}
      </View>
      <FeatureRow name={t("tiers.freeFeatures")} minimumTier="free" />
      {FEATURES.map((feature) => (
        <FeatureRow key={feature} name={t(`features.${feature}.name`)} minimumTier={FEATURE_TIERS[feature]} />
      ))}
    </RowGroup>
  );
}
