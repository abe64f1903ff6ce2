import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PermissionBanner } from "@/components/onboarding/permission-banner";
import { SessionBar } from "@/components/sessions/session-bar";
import { showStartSessionSheet } from "@/components/sessions/start-session-sheet";
import { StorageNotices } from "@/components/shell/storage-notices";
import { AdBanner } from "@/components/tiers/ad-banner";
import { PlanNotice } from "@/components/tiers/plan-notice";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { TabFooter, TabScreen } from "@/components/ui/tab-screen";
import { VaultRow } from "@/components/vault/vault-row";
import { useAction } from "@/hooks/use-action";
import { useActiveSession } from "@/hooks/use-active-session";
import { useFolderActions } from "@/hooks/use-folder-actions";
import { useFolders } from "@/hooks/use-folders";
import { showMenu } from "@/lib/overlays";
import { FolderCard } from "./folder-card";
import { useFolderMenuItems } from "./use-folder-menu-items";

function Notices(): ReactNode {
  return (
    <View className="gap-3">
      <StorageNotices />
      <PlanNotice />
      <PermissionBanner kind="photoLibrary" />
      <PermissionBanner kind="camera" />
      {/* The gap before this view separates the notices from the list, and collapses without them. */}
      <View />
    </View>
  );
}

export function FoldersScreen(): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders();
  const session = useActiveSession();
  const getFolderItems = useFolderMenuItems();
  const { promptForNewFolder } = useFolderActions();
  const createFolder = useAction(async () => {
    const folder = await promptForNewFolder();
    if (folder) {
      router.navigate(`/folder/${folder.id}`);
    }
  });

  return (
    <TabScreen
      title={t("folders.title")}
      subtitle={t("folders.subtitle")}
      action={<IconButton icon="add" label={t("folders.new")} className="bg-accent-soft" onPress={createFolder.run} />}
    >
      <AdBanner />
      <FlashList
        // An empty list that gets its first item while hidden never draws it.
        key={folders.length === 0 ? "empty" : "filled"}
        data={folders}
        keyExtractor={(folder) => folder.id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={Notices}
        ListEmptyComponent={<EmptyState icon="folder-open-outline" title={t("folders.empty")} />}
        ListFooterComponent={VaultRow}
        renderItem={({ item }) => (
          <FolderCard folder={item} onOpenMenu={(folder) => showMenu(folder.name, getFolderItems(folder))} />
        )}
      />
      <TabFooter>
        {session ? (
          <SessionBar session={session} />
        ) : (
          <Button icon="camera" label={t("sessions.start")} onPress={showStartSessionSheet} />
        )}
      </TabFooter>
    </TabScreen>
  );
}
