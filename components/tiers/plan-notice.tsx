import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { useFormatters } from "@/hooks/use-formatters";
import { useEntitlement, usePlan } from "@/hooks/use-plan";
import { isOnTrial } from "@/services/tiers/plan";

/** Warns before a tier ends: during the grace period, and in the trial's last days. */
export function PlanNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const plan = usePlan();
  const { trialEndsAt } = useEntitlement();

  return (
    <>
      {plan.graceEndsAt !== null && (
        <Banner
          icon="cloud-offline-outline"
          message={t("tiers.graceNotice", {
            tier: t(`tiers.names.${plan.paidTier}`),
            date: formatDate(plan.graceEndsAt),
          })}
        />
      )}
      {plan.trialStatus === "ending" && isOnTrial(plan) && trialEndsAt && (
        <Banner
          icon="time-outline"
          message={t("tiers.trialEndingNotice", { date: formatDate(Date.parse(trialEndsAt)) })}
          actions={[{ label: t("tiers.seePlans"), onPress: () => router.navigate("/paywall") }]}
        />
      )}
    </>
  );
}
