import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/lib/icon-name";
import type { Feature } from "@/services/tiers/feature-tiers";
import { SampleReportPage } from "./sample-report-page";

const FEATURE_ICONS: Record<Exclude<Feature, "reports">, IconName> = {
  vault: "lock-closed",
  tags: "pricetags",
  noAds: "eye-off",
  batchRename: "text",
  watermark: "water",
  shareOptimizer: "share",
};

/** Leads with the feature that the user tapped. */
export function PaywallHero({ feature, folderId }: { feature: Feature; folderId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-4 bg-accent-soft p-4">
      {feature === "reports" ? (
        <SampleReportPage folderId={folderId} />
      ) : (
        <View className="size-16 items-center justify-center rounded-2xl bg-accent">
          <AppIcon name={FEATURE_ICONS[feature]} size={32} tone="on-accent" />
        </View>
      )}
      <View className="shrink grow basis-32 gap-1.5">
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {t(`features.${feature}.name`)}
        </AppText>
        <AppText variant="callout" maxFontSizeMultiplier={1.3}>
          {t(`features.${feature}.description`)}
        </AppText>
      </View>
    </Card>
  );
}
