import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/lib/icon-name";
import type { StoreOutcome } from "@/services/tiers/purchase-service";

const OUTCOME_ICONS: Partial<Record<StoreOutcome, IconName>> = {
  pending: "hourglass-outline",
  declined: "alert-circle-outline",
  unreachable: "cloud-offline-outline",
  restoreFailed: "cloud-offline-outline",
  timedOut: "time-outline",
  downgradeScheduled: "calendar-outline",
};

/** Not a Banner, which would look like one of the buttons next to it. */
export function OutcomeMessage({ outcome }: { outcome: StoreOutcome }): ReactNode {
  const { t } = useTranslation();
  const message = t(`paywall.outcomes.${outcome}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="status" className="flex-row gap-2.5 px-1 pb-1">
      <AppIcon name={OUTCOME_ICONS[outcome] ?? "information-circle-outline"} size={20} tone="foreground" />
      <AppText variant="callout" maxFontSizeMultiplier={1.3} className="flex-1 font-medium">
        {message}
      </AppText>
    </View>
  );
}
