import type { ReactNode } from "react";
import { FeatureGate } from "@/components/tiers/feature-gate";
import { WatermarkScreen } from "@/components/watermark/watermark-screen";

export default function WatermarkRoute(): ReactNode {
  return (
    <FeatureGate feature="watermark">
      <WatermarkScreen />
    </FeatureGate>
  );
}
