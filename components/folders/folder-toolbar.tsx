import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showStartSessionSheet } from "@/components/sessions/start-session-sheet";
import { Button } from "@/components/ui/button";
import { Toolbar } from "@/components/ui/toolbar";
import { useActiveSession } from "@/hooks/use-active-session";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { useFolderActions } from "@/hooks/use-folder-actions";
import { useHasFeature } from "@/hooks/use-plan";
import { useStartReport } from "@/hooks/use-start-report";
import type { MenuItem } from "@/lib/overlays";
import { type Folder, UNFILED_FOLDER_ID } from "@/models/folder";

export function FolderToolbar({ folder }: { folder: Folder }): ReactNode {
  const { t } = useTranslation();
  const { importPhotos } = useFolderActions();
  const isSessionFolder = useActiveSession()?.folderId === folder.id;
  const hasReports = useHasFeature("reports");
  const runWithFeature = useFeatureGate(folder.id);
  const startReport = useStartReport();

  const importItem: MenuItem = {
    label: t("import.action"),
    icon: "images-outline",
    onPress: () => importPhotos.run(folder),
  };
  const cameraItem: MenuItem = {
    label: t("permissions.names.camera"),
    icon: "camera-outline",
    onPress: () => (isSessionFolder ? router.navigate("/camera") : showStartSessionSheet(folder.id)),
  };

  return (
    <View className="flex-row items-center gap-4">
      <View className="shrink grow">
        <Toolbar items={folder.id === UNFILED_FOLDER_ID ? [importItem] : [cameraItem, importItem]} />
      </View>
      <Button
        icon={hasReports ? "document-text" : "lock-closed"}
        label={t("reports.report")}
        className="grow"
        onPress={() => runWithFeature("reports", () => startReport.run(folder.id))}
      />
    </View>
  );
}
