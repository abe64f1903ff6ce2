import type { ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { type StoreApi, useStore } from "zustand";
import { PhotoImage } from "@/components/photos/photo-image";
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
  windowStore: StoreApi<TileWindow>;
  onPress: (photo: Photo) => void;
}

export function ReorderTile({ photo, index, hasHeading, windowStore, onPress }: ReorderTileProps): ReactNode {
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
      className="aspect-square w-full overflow-hidden rounded-xl bg-fill"
    >
      {hasContent && (
        <Sortable.Touchable style={{ flex: 1 }} onTap={() => onPress(photo)}>
          <PhotoImage photo={photo} />
          <View className="absolute start-1 top-1">
            <Badge icon={hasHeading ? "bookmark" : undefined} label={String(index + 1)} />
          </View>
        </Sortable.Touchable>
      )}
    </View>
  );
}
