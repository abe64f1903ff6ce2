import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { useHasFeature } from "@/hooks/use-plan";
import { type Feature, FEATURE_TIERS } from "@/services/tiers/feature-tiers";

/** Names the tier that unlocks `feature`. It renders nothing once the user has it. */
export function LockBadge({ feature }: { feature: Feature }): ReactNode {
  const { t } = useTranslation();
  return !useHasFeature(feature) && <Badge icon="lock-closed" label={t(`tiers.names.${FEATURE_TIERS[feature]}`)} />;
}
