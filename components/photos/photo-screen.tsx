import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { StampSection } from "@/components/stamps/stamp-section";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { Toolbar } from "@/components/ui/toolbar";
import { useFolderPhotos } from "@/hooks/use-folders";
import { useLeaveWhenRemoved } from "@/hooks/use-leave-when-removed";
import { usePhotoActions } from "@/hooks/use-photo-actions";
import { useStores } from "@/lib/app-context";
import { getIds } from "@/utils/get-ids";
import { PhotoActionRows } from "./photo-action-rows";
import { PhotoFacts } from "./photo-facts";
import { PhotoPager } from "./photo-pager";

export function PhotoScreen(): ReactNode {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const { photoStore } = useStores();
  const [folderId] = useState(() => photoStore.getRecord(photoId)?.folderId ?? "");
  const [currentPhotoId, setCurrentPhotoId] = useState(photoId);
  const [isExpanded, setIsExpanded] = useState(false);
  const folderPhotos = useFolderPhotos(folderId);
  // Embedding adds and removes a version. Each change of the count would make the pager decode three photos again.
  const [initialPhotoIds] = useState(() => new Set(getIds(folderPhotos)));
  const photos = folderPhotos.filter(({ id }) => initialPhotoIds.has(id));
  const { renamePhoto, movePhotos, deletePhotos } = usePhotoActions();
  const index = photos.findIndex(({ id }) => id === currentPhotoId);
  const photo = photos[index];
  const wasRemoved = useLeaveWhenRemoved(photo !== undefined);

  if (!photo) {
    return wasRemoved ? null : <NotFoundScreen />;
  }
  return (
    <StackScreen
      title={photo.displayName}
      subtitle={t("common.position", { index: index + 1, total: photos.length })}
      headerActions={
        <IconButton
          icon={isExpanded ? "contract-outline" : "expand-outline"}
          label={isExpanded ? t("photos.showDetails") : t("photos.enlarge")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
      footer={
        <Toolbar
          items={[
            {
              label: t("common.edit"),
              icon: "create-outline",
              onPress: () => router.navigate(`/photo/${photo.id}/edit`),
            },
            { label: t("common.rename"), icon: "text-outline", onPress: () => renamePhoto.run(photo) },
            { label: t("common.move"), icon: "folder-outline", onPress: () => movePhotos([photo]) },
            {
              label: t("common.delete"),
              icon: "trash-outline",
              isDestructive: true,
              onPress: () => deletePhotos.run([photo]),
            },
          ]}
        />
      }
    >
      <PhotoPager
        photos={photos}
        initialIndex={index}
        onIndexChange={(nextIndex) => setCurrentPhotoId(photos[nextIndex]?.id ?? currentPhotoId)}
        onPress={() => setIsExpanded((value) => !value)}
      />
      {!isExpanded && (
        <View className="h-[56%] pt-2">
          <FormScrollView>
            <PhotoFacts photo={photo} />
            <PhotoActionRows photo={photo} />
            <StampSection photo={photo} />
          </FormScrollView>
        </View>
      )}
    </StackScreen>
  );
}
