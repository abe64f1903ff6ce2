import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImagePlaceholder } from "@/components/photos/source-image";
import { Card } from "@/components/ui/card";
import { useAppDependencies } from "@/lib/app-context";
import { getErrorMessage } from "@/lib/error-messages";
import type { Photo } from "@/models/photo";
import type { WatermarkPreset } from "@/models/watermark";
import { validatePreset } from "@/services/watermark/watermark-service";
import { toJpegDataUri } from "@/utils/bytes";

const PREVIEW_OPTIONS = { bounds: { width: 800, height: 800 }, quality: 0.9 };

export function WatermarkPreview({ photo, preset }: { photo: Photo; preset: WatermarkPreset }): ReactNode {
  const { t } = useTranslation();
  const { services, queryClient } = useAppDependencies();

  async function renderPreviewUri(): Promise<string> {
    const { bytes } = await queryClient.ensureQueryData({
      queryKey: ["watermark-base", photo.assetUri],
      queryFn: () => services.photoFileService.renderPhoto(photo, PREVIEW_OPTIONS),
    });
    return toJpegDataUri(validatePreset(preset) ? bytes : await services.watermarkService.renderPreview(bytes, preset));
  }

  const { data: uri, error } = useQuery({
    queryKey: ["watermark-preview", photo.assetUri, preset],
    queryFn: renderPreviewUri,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <Card className="mx-4 mb-2 h-[34%] bg-fill">
      {error ? (
        <ImagePlaceholder icon="image-outline" text={getErrorMessage(error)} />
      ) : (
        <Image
          source={uri}
          accessibilityLabel={t("common.preview")}
          cachePolicy="none"
          contentFit="contain"
          style={{ flex: 1 }}
        />
      )}
    </Card>
  );
}
