import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePhotoAvailability } from "@/hooks/use-photo-availability";
import type { Photo } from "@/models/photo";
import { getPhotoSource } from "@/services/photos/photo-source";
import { type ImageDisplayProps, ImagePlaceholder, SourceImage } from "./source-image";

export interface PhotoImageProps extends ImageDisplayProps {
  photo: Photo;
}

export function PhotoImage({ photo, ...displayProps }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const availability = usePhotoAvailability(photo);
  if (availability === "missing") {
    return <ImagePlaceholder icon="eye-off-outline" text={t("photos.missing")} />;
  }
  if (availability === "cloudOnly") {
    return <ImagePlaceholder icon="cloud-outline" text={t("photos.cloudOnly")} />;
  }
  return <SourceImage source={getPhotoSource(photo)} {...displayProps} />;
}
