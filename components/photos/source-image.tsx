import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { usePlatform } from "@/lib/app-context";
import type { IconName } from "@/lib/icon-name";
import type { ImageSource } from "@/platform/photo-library";

export interface ImageDisplayProps {
  variant?: "thumbnail" | "uncached";
  contentFit?: "cover" | "contain";
  /** Decodes every pixel instead of only what the view's size needs. */
  isFullResolution?: boolean;
  /** Omit it where the surrounding control names the image. */
  label?: string;
}

export function ImagePlaceholder({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-1 overflow-hidden bg-fill p-1">
      <AppIcon name={icon} tone="muted" />
      <AppText variant="footnote" tone="muted" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
  );
}

/** Fills its parent. */
export function SourceImage({
  source,
  variant = "thumbnail",
  contentFit = "cover",
  isFullResolution,
  label = "",
}: ImageDisplayProps & { source: ImageSource }): ReactNode {
  const { t } = useTranslation();
  const { thumbnailCache } = usePlatform();
  const sourceKey = source.root === "library" ? source.assetId : source.path;
  const [failedSourceKey, setFailedSourceKey] = useState<string | null>(null);
  const { data: uri, isError } = useQuery({
    queryKey: ["image-uri", sourceKey, variant],
    queryFn: () => thumbnailCache.resolveImageUri(source, variant),
    refetchOnWindowFocus: false,
  });

  if (isError || failedSourceKey === sourceKey) {
    return <ImagePlaceholder icon="image-outline" text={t("photos.noPreview")} />;
  }
  return (
    <View aria-hidden={!label} className="pointer-events-none flex-1">
      <Image
        source={uri}
        recyclingKey={sourceKey}
        accessibilityLabel={label}
        cachePolicy={variant === "thumbnail" ? "memory-disk" : "none"}
        contentFit={contentFit}
        allowDownscaling={!isFullResolution}
        style={{ flex: 1 }}
        onError={() => setFailedSourceKey(sourceKey)}
      />
    </View>
  );
}
