import type { ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { LayoutDirection } from "uniwind";
import { type StoreApi, useStore } from "zustand";
import { PhotoImage } from "@/components/photos/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import type { Photo } from "@/models/photo";

/** The tiles that have content. The sortable grid is not virtualized, so the rest stay empty. */
export interface TileWindow {
  startIndex: number;
  endIndex: number;
  draggedPhotoId: string | null;
}

interface ReorderTileProps {
  photo: Photo;
  index: number;
  hasHeading: boolean;
  thumbnailSize: number;
  /** A row of the right-to-left list, which also shows the name. */
  isListRow: boolean;
  windowStore: StoreApi<TileWindow>;
  onPress: (photo: Photo) => void;
}

export function ReorderTile({
  photo,
  index,
  hasHeading,
  thumbnailSize,
  isListRow,
  windowStore,
  onPress,
}: ReorderTileProps): ReactNode {
  const hasContent = useStore(
    windowStore,
    ({ startIndex, endIndex, draggedPhotoId }) =>
      (index >= startIndex && index < endIndex) || photo.id === draggedPhotoId,
  );
  return (
    <View
      accessible
      role="button"
      aria-label={`${index + 1}. ${photo.displayName}`}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => onPress(photo)}
      className="w-full overflow-hidden rounded-xl bg-fill"
      style={{ height: thumbnailSize }}
    >
      {hasContent && (
        <Sortable.Touchable style={{ flex: 1, flexDirection: "row" }} onTap={() => onPress(photo)}>
          {isListRow && (
            <LayoutDirection rtl>
              <AppText numberOfLines={2} className="flex-1 self-center px-3">
                {photo.displayName}
              </AppText>
            </LayoutDirection>
          )}
          <View style={{ width: thumbnailSize }}>
            <PhotoImage photo={photo} />
            <View className="absolute start-1 top-1">
              <Badge icon={hasHeading ? "bookmark" : undefined} label={String(index + 1)} />
            </View>
          </View>
        </Sortable.Touchable>
      )}
    </View>
  );
}
