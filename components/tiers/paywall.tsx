import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { Footnote } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { useEntitlement, usePlan } from "@/hooks/use-plan";
import { useStoreRequests } from "@/hooks/use-store-requests";
import { useServices } from "@/lib/app-context";
import { goBack } from "@/lib/navigation";
import type { PaidTier } from "@/models/entitlement";
import { type Feature, getRecommendedTier, hasFeature, isTierAtLeast } from "@/services/tiers/feature-tiers";
import { canStartTrial } from "@/services/tiers/plan";
import { OfferCard } from "./offer-card";
import { OutcomeMessage } from "./outcome-message";
import { PaywallHero } from "./paywall-hero";
import { TierComparison } from "./tier-comparison";

export interface PaywallProps {
  feature?: Feature;
  /** The folder from which the sample report page is made. */
  folderId?: string;
  notice?: string;
}

export function Paywall({ feature, folderId, notice }: PaywallProps): ReactNode {
  const { t } = useTranslation();
  const { purchaseService } = useServices();
  const plan = usePlan();
  const { pendingTier, scheduledTier } = useEntitlement();
  const recommendedTier = getRecommendedTier(plan.paidTier, feature);
  const [selectedTier, setSelectedTier] = useState<PaidTier>(recommendedTier);
  const { outcome, activeRequest, purchaseTier, startTrial, restorePurchases } = useStoreRequests();
  const offersQuery = useQuery({ queryKey: ["offers"], queryFn: purchaseService.loadOffers });
  const selectedOffer = offersQuery.data?.find((offer) => offer.tier === selectedTier);
  const tierName = t(`tiers.names.${selectedTier}`);
  const isAlreadyOrdered = selectedTier === (scheduledTier ?? plan.paidTier) || selectedTier === pendingTier;

  function getPurchaseLabel(): string {
    if (!isTierAtLeast(selectedTier, plan.paidTier)) {
      return t("paywall.switchTo", { tier: tierName });
    }
    const isRenewing = selectedTier === plan.paidTier && scheduledTier === null;
    return isRenewing ? t("paywall.currentPlan") : t("paywall.subscribe", { tier: tierName });
  }

  const footer = purchaseService.isAvailable && (
    <>
      {outcome && <OutcomeMessage outcome={outcome} />}
      {/* On a small screen the offers start below the visible area, and the button must not show without its price. */}
      {selectedOffer && (
        <AppText variant="footnote" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
          {`${tierName} · ${t(`paywall.price.${selectedOffer.period}`, { price: selectedOffer.displayPrice })}`}
        </AppText>
      )}
      <Button
        label={getPurchaseLabel()}
        disabled={!selectedOffer || isAlreadyOrdered}
        isBusy={activeRequest === "purchase"}
        onPress={() => purchaseTier(selectedTier)}
      />
      {canStartTrial(plan) && (
        <Button
          variant="secondary"
          label={t("paywall.startTrial")}
          isBusy={activeRequest === "trial"}
          onPress={startTrial}
        />
      )}
    </>
  );

  return (
    <StackScreen title={t("paywall.title")} onClose={goBack} footer={footer}>
      <FormScrollView>
        {notice ? <Banner icon="save-outline" message={notice} /> : null}
        {feature && <PaywallHero feature={feature} folderId={folderId} />}
        {!purchaseService.isAvailable && <Banner message={t("paywall.outcomes.unavailable")} />}
        {offersQuery.isError && (
          <Banner
            icon="cloud-offline-outline"
            message={t("paywall.offersFailed")}
            actions={[{ label: t("common.retry"), onPress: offersQuery.refetch }]}
          />
        )}
        {purchaseService.isAvailable && offersQuery.isPending && (
          <View role="progressbar" aria-label={t("common.loading")} className="h-38 rounded-2xl bg-fill" />
        )}
        {selectedOffer && (
          <View role="radiogroup" aria-label={t("paywall.title")} className="gap-2">
            {offersQuery.data?.map((offer) => (
              <OfferCard
                key={offer.tier}
                offer={offer}
                isSelected={offer.tier === selectedTier}
                isCurrent={offer.tier === plan.paidTier}
                isRecommended={offer.tier === recommendedTier}
                onPress={() => setSelectedTier(offer.tier)}
              />
            ))}
            {feature && !hasFeature(selectedTier, feature) && (
              <Banner message={t("paywall.notIncluded", { tier: tierName })} />
            )}
            <Footnote text={t("paywall.renewalTerms")} />
            {canStartTrial(plan) && <Footnote text={t("paywall.trialTerms")} />}
          </View>
        )}
        <TierComparison />
        <View className="flex-row flex-wrap justify-center">
          {purchaseService.isAvailable && (
            <Button
              variant="plain"
              isCompact
              label={t("paywall.restore")}
              isBusy={activeRequest === "restore"}
              onPress={restorePurchases}
            />
          )}
          <Button
            variant="plain"
            isCompact
            label={t("legal.terms.title")}
            onPress={() => router.navigate("/legal/terms")}
          />
          <Button
            variant="plain"
            isCompact
            label={t("legal.privacy.title")}
            onPress={() => router.navigate("/legal/privacy")}
          />
        </View>
      </FormScrollView>
    </StackScreen>
  );
}
