import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoImage } from "@/components/photos/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/hooks/use-formatters";
import { usePhotos } from "@/hooks/use-photos";
import { type Folder, UNFILED_FOLDER_ID } from "@/models/folder";
import { summarizeFolder } from "@/services/folders/folder-queries";

export function FolderCard({
  folder,
  onOpenMenu,
}: {
  folder: Folder;
  onOpenMenu: (folder: Folder) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const photos = usePhotos();
  const { photoCount, previewPhotos, lastPhotoDate } = summarizeFolder(folder, photos);

  return (
    <Card className="mb-4">
      <Touchable onPress={() => router.navigate(`/folder/${folder.id}`)}>
        {photoCount > 0 && (
          <View aria-hidden className="h-28 flex-row gap-0.5">
            {previewPhotos.map((photo, index) => (
              <View key={index} className="flex-1 bg-fill">
                <PhotoImage photo={photo} />
              </View>
            ))}
          </View>
        )}
        <View className="gap-0.5 py-3 ps-4 pe-14">
          <AppText variant="headline" numberOfLines={2}>
            {folder.name}
          </AppText>
          <AppText variant="footnote" tone="muted">
            {[
              t("common.photoCount", { count: photoCount }),
              formatDate(lastPhotoDate ?? Date.parse(folder.createdAt)),
            ].join(" · ")}
          </AppText>
        </View>
      </Touchable>
      {folder.id !== UNFILED_FOLDER_ID && (
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t("common.actionsFor", { name: folder.name })}
          className="absolute end-2 bottom-2.5"
          onPress={() => onOpenMenu(folder)}
        />
      )}
    </Card>
  );
}
