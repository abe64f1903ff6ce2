import { FlashList } from "@shopify/flash-list";
import { orderBy } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabFooter, TabScreen } from "@/components/ui/tab-screen";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { useFolders } from "@/hooks/use-folders";
import { useHasFeature } from "@/hooks/use-plan";
import { useReportActions } from "@/hooks/use-report-actions";
import { useStartReport } from "@/hooks/use-start-report";
import { useStores } from "@/lib/app-context";
import { showDialog, showMenu } from "@/lib/overlays";
import { ReportCard } from "./report-card";

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const reports = useStore(useStores().reportStore);
  const folders = useFolders();
  const actions = useReportActions();
  const hasReports = useHasFeature("reports");
  const runWithFeature = useFeatureGate();
  const startReport = useStartReport();

  function chooseFolder(): void {
    if (folders.length === 0) {
      void showDialog({ title: t("reports.errors.noPhotos"), message: t("folders.empty") });
      return;
    }
    showMenu(
      t("reports.chooseFolder"),
      folders.map((folder) => ({
        label: folder.name,
        icon: "folder-outline",
        onPress: () => startReport.run(folder.id),
      })),
    );
  }

  return (
    <TabScreen title={t("reports.title")} subtitle={t("reports.subtitle")}>
      <FlashList
        data={orderBy([...reports.values()], "updatedAt", "desc")}
        keyExtractor={(report) => report.id}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="document-text-outline"
            title={t("reports.empty")}
            message={t("features.reports.description")}
          />
        }
        renderItem={({ item }) => <ReportCard report={item} actions={actions} />}
      />
      <TabFooter>
        <Button
          icon={hasReports ? "add" : "lock-closed"}
          label={t("reports.new")}
          onPress={() => runWithFeature("reports", chooseFolder)}
        />
      </TabFooter>
    </TabScreen>
  );
}
