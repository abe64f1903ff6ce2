import type { ReactNode } from "react";
import { BatchRenameScreen } from "@/components/batch-rename/batch-rename-screen";
import { FeatureGate } from "@/components/tiers/feature-gate";

export default function BatchRenameRoute(): ReactNode {
  return (
    <FeatureGate feature="batchRename">
      <BatchRenameScreen />
    </FeatureGate>
  );
}
