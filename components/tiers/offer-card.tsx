import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { CheckMark } from "@/components/ui/check-mark";
import { Touchable } from "@/components/ui/touchable";
import type { Offer } from "@/platform/billing";
import { mergeClassNames } from "@/utils/merge-class-names";

interface OfferCardProps {
  offer: Offer;
  isSelected: boolean;
  isCurrent: boolean;
  isRecommended: boolean;
  onPress: () => void;
}

export function OfferCard({ offer, isSelected, isCurrent, isRecommended, onPress }: OfferCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={mergeClassNames(
        "flex-row items-center gap-3 rounded-2xl border-2 bg-card px-4 py-3",
        isSelected ? "border-accent" : "border-card",
      )}
      onPress={onPress}
    >
      <CheckMark isChecked={isSelected} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="headline">{t(`tiers.names.${offer.tier}`)}</AppText>
          {isCurrent ? (
            <Badge tone="muted" label={t("paywall.currentPlan")} />
          ) : (
            isRecommended && <Badge label={t("paywall.recommended")} />
          )}
        </View>
        <AppText variant="callout" tone="muted">
          {t(`paywall.price.${offer.period}`, { price: offer.displayPrice })}
        </AppText>
      </View>
    </Touchable>
  );
}
