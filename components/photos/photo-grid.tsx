import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { chunk } from "lodash-es";
import type { ComponentType, ReactElement, ReactNode, Ref } from "react";
import { Keyboard, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { CheckMark } from "@/components/ui/check-mark";
import { Touchable } from "@/components/ui/touchable";
import type { Photo } from "@/models/photo";
import { PhotoImage, type PhotoImageProps } from "./photo-image";

const COLUMN_COUNT = 3;
/** How far beyond the viewport rows are rendered, in points. Each search keystroke renders them all. */
const DRAW_DISTANCE = 200;

interface TileProps {
  ImageComponent?: ComponentType<PhotoImageProps>;
  onPress: (photo: Photo) => void;
  onLongPress?: (photo: Photo) => void;
}

export type PhotoGridRef = FlashListRef<Photo[]>;

interface PhotoGridProps extends TileProps {
  ref?: Ref<PhotoGridRef>;
  photos: readonly Photo[];
  /** Null outside selection mode. */
  selectedIds?: ReadonlySet<string> | null;
  header?: ReactElement;
  emptyState?: ReactElement;
  bottomInset?: number;
}

function PhotoTile({
  photo,
  isSelected,
  ImageComponent = PhotoImage,
  onPress,
  onLongPress,
}: TileProps & { photo: Photo; isSelected: boolean | undefined }): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      testID="photo-tile"
      className="w-1/3 gap-1 px-1 pb-3"
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
    >
      <View className="aspect-square overflow-hidden rounded-xl bg-fill">
        <ImageComponent photo={photo} />
        {isSelected !== undefined && (
          <CheckMark isChecked={isSelected} className="absolute end-1.5 top-1.5 border-white" />
        )}
      </View>
      <AppText variant="footnote" numberOfLines={2} className="px-0.5">
        {photo.displayName}
      </AppText>
    </Touchable>
  );
}

/** Lists whole rows, which mirror with the layout direction on every platform. */
export function PhotoGrid({
  ref,
  photos,
  selectedIds,
  header,
  emptyState,
  bottomInset = 8,
  ImageComponent,
  onPress,
  onLongPress,
}: PhotoGridProps): ReactNode {
  return (
    <FlashList
      ref={ref}
      data={chunk(photos, COLUMN_COUNT)}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: bottomInset }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      renderItem={({ item: rowPhotos }) => (
        <View className="flex-row">
          {rowPhotos.map((photo, columnIndex) => (
            <PhotoTile
              key={columnIndex}
              photo={photo}
              isSelected={selectedIds?.has(photo.id)}
              ImageComponent={ImageComponent}
              onPress={onPress}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      )}
    />
  );
}
