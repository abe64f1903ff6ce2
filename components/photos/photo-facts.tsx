import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useFormatters } from "@/hooks/use-formatters";
import { usePhotoAvailability } from "@/hooks/use-photo-availability";
import { IMAGE_FORMATS, type Photo } from "@/models/photo";
import { formatCoordinates } from "@/services/photos/photo-queries";
import { isolateLeftToRight } from "@/utils/text";

export const PHOTO_TEXT_FIELDS = ["caption", "description", "notes"] as const;

export function PhotoFacts({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime } = useFormatters();
  const availability = usePhotoAvailability(photo);
  const filledFields = PHOTO_TEXT_FIELDS.filter((field) => photo[field]);
  const coordinates = formatCoordinates(photo);

  return (
    <>
      {availability !== "available" && <Banner message={t(`photos.errors.${availability}`)} />}
      {(filledFields.length > 0 || photo.tags.length > 0) && (
        <RowGroup>
          {filledFields.map((field) => (
            <View key={field} className="gap-0.5 px-4 py-3">
              <AppText variant="footnote" tone="muted">
                {t(`photos.fields.${field}`)}
              </AppText>
              <AppText selectable>{photo[field]}</AppText>
            </View>
          ))}
          {photo.tags.length > 0 && (
            <View className="flex-row flex-wrap gap-2 px-4 py-3">
              {photo.tags.map((tag) => (
                <Badge key={tag} icon="pricetag" label={tag} />
              ))}
            </View>
          )}
        </RowGroup>
      )}
      <Section footnote={photo.storage === "private" ? t("photos.privateCopy") : undefined}>
        <ListRow
          title={t("photos.taken")}
          value={photo.takenAt ? formatDateTime(photo.takenAt) : t("photos.notRecorded")}
        />
        <ListRow
          title={t("photos.location")}
          value={coordinates ? isolateLeftToRight(coordinates) : t("photos.notRecorded")}
        />
        <ListRow
          title={IMAGE_FORMATS[photo.format].label}
          value={`${isolateLeftToRight(`${photo.width} × ${photo.height}`)} · ${formatBytes(photo.bytes)}`}
        />
      </Section>
    </>
  );
}
