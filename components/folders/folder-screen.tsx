import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoGrid } from "@/components/photos/photo-grid";
import { SelectAllButton } from "@/components/photos/select-all-button";
import { SessionBar } from "@/components/sessions/session-bar";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { AdBanner } from "@/components/tiers/ad-banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useActiveSession } from "@/hooks/use-active-session";
import { useBatchMenuItems } from "@/hooks/use-batch-menu-items";
import { useFolder, useFolderPhotos } from "@/hooks/use-folders";
import { useLeaveWhenRemoved } from "@/hooks/use-leave-when-removed";
import { useSelection } from "@/hooks/use-selection";
import { showMenu } from "@/lib/overlays";
import { FolderToolbar } from "./folder-toolbar";
import { SelectionToolbar } from "./selection-toolbar";
import { useFolderMenuItems } from "./use-folder-menu-items";

export function FolderScreen(): ReactNode {
  const { t } = useTranslation();
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  const folder = useFolder(folderId);
  const photos = useFolderPhotos(folderId);
  const session = useActiveSession();
  const selection = useSelection(photos);
  const batchItems = useBatchMenuItems(folderId);
  const getFolderItems = useFolderMenuItems();
  const wasRemoved = useLeaveWhenRemoved(folder !== undefined);

  if (!folder) {
    return wasRemoved ? null : <NotFoundScreen />;
  }
  const menuItems = [...batchItems, ...getFolderItems(folder)];
  const screenProps = selection.selectedIds
    ? {
        title: t("common.selectedCount", { count: selection.selectedItems.length }),
        onClose: selection.endSelection,
        headerActions: <SelectAllButton selection={selection} />,
        footer: <SelectionToolbar folderId={folderId} selection={selection} />,
      }
    : {
        title: folder.name,
        subtitle: t("common.photoCount", { count: photos.length }),
        headerActions: (
          <>
            {photos.length > 0 && (
              <Button variant="plain" isCompact label={t("common.select")} onPress={selection.startSelection} />
            )}
            {menuItems.length > 0 && (
              <IconButton
                icon="ellipsis-horizontal-circle-outline"
                label={t("common.more")}
                onPress={() => showMenu(folder.name, menuItems)}
              />
            )}
          </>
        ),
        footer: <FolderToolbar folder={folder} />,
      };

  return (
    <StackScreen {...screenProps}>
      {session?.folderId === folderId && (
        <View className="px-4 pb-3">
          <SessionBar session={session} />
        </View>
      )}
      <AdBanner />
      <PhotoGrid
        photos={photos}
        selectedIds={selection.selectedIds}
        emptyState={
          <EmptyState icon="images-outline" title={t("folders.noPhotos")} message={t("folders.noPhotosHint")} />
        }
        onPress={selection.selectedIds ? selection.toggleItem : (photo) => router.navigate(`/photo/${photo.id}`)}
        onLongPress={selection.toggleItem}
      />
    </StackScreen>
  );
}
