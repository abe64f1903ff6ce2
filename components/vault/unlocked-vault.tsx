import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoGrid } from "@/components/photos/photo-grid";
import type { PhotoImageProps } from "@/components/photos/photo-image";
import { PhotoPager } from "@/components/photos/photo-pager";
import { SelectAllButton } from "@/components/photos/select-all-button";
import { SourceImage } from "@/components/photos/source-image";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Section } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { Toolbar } from "@/components/ui/toolbar";
import { useSelection } from "@/hooks/use-selection";
import { useVaultContents } from "@/hooks/use-vault-contents";
import { dismissOverlays } from "@/lib/overlays";
import type { Photo } from "@/models/photo";
import { getVaultImageFile } from "@/services/vault/vault-files";
import { BiometricsSwitch } from "./biometrics-switch";

function VaultImage({ photo, ...displayProps }: PhotoImageProps): ReactNode {
  return <SourceImage {...displayProps} source={getVaultImageFile(photo)} variant="uncached" />;
}

/** The viewer is state of this screen, not a route, so no link can reach a vaulted photo. */
export function UnlockedVault(): ReactNode {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState(-1);
  const { entriesQuery, photos, folders, moveOut, deletePhotos } = useVaultContents(() => setViewedIndex(-1));
  const selection = useSelection(photos);
  const isSelecting = selection.selectedIds !== null && photos.length > 0;
  const viewedPhoto = photos[viewedIndex];
  // A dialog can name vaulted photos, so it must not outlast the lock.
  useEffect(() => dismissOverlays, []);

  function renderToolbar(targetPhotos: Photo[]): ReactNode {
    return (
      <Toolbar
        disabled={targetPhotos.length === 0}
        items={[
          { label: t("vault.moveOut"), icon: "lock-open-outline", onPress: () => moveOut.run(targetPhotos) },
          {
            label: t("common.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => deletePhotos.run(targetPhotos),
          },
        ]}
      />
    );
  }

  if (viewedPhoto) {
    return (
      <StackScreen
        title={viewedPhoto.displayName}
        onClose={() => setViewedIndex(-1)}
        footer={renderToolbar([viewedPhoto])}
      >
        <PhotoPager
          photos={photos}
          initialIndex={viewedIndex}
          ImageComponent={VaultImage}
          onIndexChange={setViewedIndex}
        />
      </StackScreen>
    );
  }

  const header = (
    <View className="gap-4 px-1 pb-4">
      {Boolean(entriesQuery.data?.unreadableCount) && (
        <Banner icon="alert-circle-outline" message={t("storage.unreadableData")} />
      )}
      <BiometricsSwitch />
      {folders.length > 0 && (
        <Section label={t("folders.title")}>
          {folders.map(({ id, name }) => {
            const folderPhotos = photos.filter((photo) => photo.folderId === id);
            return (
              <ListRow
                key={id}
                icon="folder-outline"
                title={name}
                subtitle={t("common.photoCount", { count: folderPhotos.length })}
                trailing={
                  <Button
                    variant="secondary"
                    isCompact
                    label={t("vault.moveFolderOut")}
                    className="max-w-1/2"
                    onPress={() => moveOut.run(folderPhotos, id)}
                  />
                }
              />
            );
          })}
        </Section>
      )}
    </View>
  );

  return (
    <StackScreen
      title={
        isSelecting ? t("common.selectedCount", { count: selection.selectedItems.length }) : t("features.vault.name")
      }
      onClose={isSelecting ? selection.endSelection : undefined}
      headerActions={
        isSelecting ? (
          <SelectAllButton selection={selection} />
        ) : (
          photos.length > 0 && (
            <Button variant="plain" isCompact label={t("common.select")} onPress={selection.startSelection} />
          )
        )
      }
      footer={isSelecting && renderToolbar(selection.selectedItems)}
    >
      <PhotoGrid
        photos={photos}
        selectedIds={selection.selectedIds}
        ImageComponent={VaultImage}
        header={header}
        emptyState={
          entriesQuery.data ? (
            <EmptyState icon="lock-open-outline" title={t("vault.empty")} message={t("vault.emptyHint")} />
          ) : (
            <QueryFallback query={entriesQuery} />
          )
        }
        onPress={isSelecting ? selection.toggleItem : (photo) => setViewedIndex(photos.indexOf(photo))}
        onLongPress={selection.toggleItem}
      />
    </StackScreen>
  );
}
