import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill, PillScroller } from "@/components/ui/pill";
import { TabScreen } from "@/components/ui/tab-screen";
import { CacheTab } from "./cache/cache-tab";
import { PhotoGroupsTab } from "./duplicates/photo-groups-tab";
import { StorageTab } from "./storage-tab";

const CLEANUP_TABS = ["cache", "duplicates", "bursts", "storage"] as const;

export function CleanupScreen(): ReactNode {
  const { t } = useTranslation();
  const [activeTab, setActiveTab] = useState<(typeof CLEANUP_TABS)[number]>("cache");
  // Mounting a tab measures again, so the figures are current on each visit.
  const visibleTab = useIsFocused() ? activeTab : null;

  return (
    <TabScreen title={t("cleanup.title")} subtitle={t("cleanup.subtitle")}>
      <View className="px-4 pb-2">
        <PillScroller role="tablist">
          {CLEANUP_TABS.map((tab) => (
            <Pill
              key={tab}
              role="tab"
              label={t(`cleanup.tabs.${tab}`)}
              isSelected={tab === activeTab}
              onPress={() => setActiveTab(tab)}
            />
          ))}
        </PillScroller>
      </View>
      {visibleTab === "cache" && <CacheTab onOpenDuplicates={() => setActiveTab("duplicates")} />}
      {(visibleTab === "duplicates" || visibleTab === "bursts") && (
        <PhotoGroupsTab key={visibleTab} kind={visibleTab} />
      )}
      {visibleTab === "storage" && <StorageTab />}
    </TabScreen>
  );
}
