import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/use-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useEntitlement, usePlan } from "@/hooks/use-plan";
import { useThemeColor } from "@/hooks/use-theme-color";
import { useServices } from "@/lib/app-context";
import type { IconName } from "@/lib/icon-name";
import { showDialog } from "@/lib/overlays";
import { canStartTrial, isOnTrial } from "@/services/tiers/plan";
import type { StoreOutcome } from "@/services/tiers/purchase-service";
import { PlanNotice } from "./plan-notice";

interface StoreRequestRowProps {
  icon: IconName;
  title: string;
  sendRequest: () => Promise<StoreOutcome>;
}

function StoreRequestRow({ sendRequest, ...rowProps }: StoreRequestRowProps): ReactNode {
  const { t } = useTranslation();
  const color = useThemeColor("accent");
  const storeRequest = useAction(async () => {
    void showDialog({ title: t(`paywall.outcomes.${await sendRequest()}`) });
  });
  return (
    <ListRow
      {...rowProps}
      trailing={storeRequest.isRunning && <ActivityIndicator aria-hidden color={color} />}
      onPress={storeRequest.run}
    />
  );
}

export function PlanSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { purchaseService } = useServices();
  const plan = usePlan();
  const { expiresAt, pendingTier, scheduledTier, trialEndsAt } = useEntitlement();

  function describeRenewal(): string | undefined {
    if (plan.paidTier === "free" || plan.graceEndsAt !== null || !expiresAt) {
      return undefined;
    }
    const date = formatDate(Date.parse(expiresAt));
    return scheduledTier
      ? t("tiers.changesOn", { tier: t(`tiers.names.${scheduledTier}`), date })
      : t("tiers.renewsOn", { date });
  }

  return (
    <>
      <PlanNotice />
      <Section label={t("tiers.plan")}>
        {isOnTrial(plan) && trialEndsAt && (
          <ListRow
            icon="time-outline"
            title={t("tiers.proTrial")}
            subtitle={t("tiers.endsOn", { date: formatDate(Date.parse(trialEndsAt)) })}
          />
        )}
        {(!isOnTrial(plan) || plan.paidTier !== "free") && (
          <ListRow
            icon="person-circle-outline"
            title={t(`tiers.names.${plan.paidTier}`)}
            subtitle={describeRenewal()}
            value={isOnTrial(plan) ? undefined : t("paywall.currentPlan")}
          />
        )}
        {pendingTier && (
          <ListRow
            icon="hourglass-outline"
            title={t(`tiers.names.${pendingTier}`)}
            subtitle={t("paywall.outcomes.pending")}
          />
        )}
        <ListRow
          hasChevron
          icon="layers-outline"
          title={t("tiers.seePlans")}
          onPress={() => router.navigate("/paywall")}
        />
        {purchaseService.isAvailable && canStartTrial(plan) && (
          <StoreRequestRow
            icon="gift-outline"
            title={t("paywall.startTrial")}
            sendRequest={purchaseService.startTrial}
          />
        )}
        <StoreRequestRow
          icon="refresh-outline"
          title={t("paywall.restore")}
          sendRequest={purchaseService.restorePurchases}
        />
      </Section>
    </>
  );
}
