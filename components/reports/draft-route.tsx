import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { FeatureGate } from "@/components/tiers/feature-gate";
import { useStores } from "@/lib/app-context";
import type { Report } from "@/models/report";

export interface DraftScreenProps {
  report: Report;
}

/** Loads the route's report and gates the screen that edits it. */
export function DraftRoute({ screen: Screen }: { screen: ComponentType<DraftScreenProps> }): ReactNode {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const report = useStore(useStores().reportStore, (reports) => reports.get(reportId));
  return (
    <FeatureGate feature="reports" folderId={report?.folderId} notice={report && t("paywall.draftKept")}>
      {report ? <Screen report={report} /> : <NotFoundScreen />}
    </FeatureGate>
  );
}
