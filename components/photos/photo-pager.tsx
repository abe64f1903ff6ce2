import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useTextDirection } from "@/hooks/use-text-direction";
import { isOpaqueFormat, type Photo } from "@/models/photo";
import { getPixelCount, scaleToFit } from "@/utils/size";
import { PhotoImage, type PhotoImageProps } from "./photo-image";

/** Android refuses to draw a bitmap over 100 MB. */
const MAX_FULL_RESOLUTION_PIXELS = 25_000_000;

interface PhotoPagerProps {
  photos: Photo[];
  initialIndex: number;
  ImageComponent?: ComponentType<PhotoImageProps>;
  onIndexChange: (index: number) => void;
  onPress?: () => void;
}

/** Swipes between photos, and zooms with a pinch or a double tap. */
export function PhotoPager({
  photos,
  initialIndex,
  ImageComponent = PhotoImage,
  onIndexChange,
  onPress,
}: PhotoPagerProps): ReactNode {
  const { size, onLayout } = useLayoutSize();
  const direction = useTextDirection();
  return (
    <View className="flex-1 overflow-hidden bg-black" onLayout={onLayout}>
      {size && (
        <Gallery
          // The gallery keeps its own index and offsets, which a removal or a resize invalidates.
          key={`${photos.length}/${size.height}`}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          rtl={direction === "rtl"}
          keyExtractor={(photo) => photo.id}
          onIndexChange={onIndexChange}
          onTap={onPress}
          renderItem={(photo) => (
            <View className={isOpaqueFormat(photo.format) ? undefined : "bg-white"} style={scaleToFit(photo, size)}>
              <ImageComponent
                photo={photo}
                variant="uncached"
                contentFit="contain"
                label={photo.displayName}
                isFullResolution={getPixelCount(photo) <= MAX_FULL_RESOLUTION_PIXELS}
              />
            </View>
          )}
        />
      )}
    </View>
  );
}
