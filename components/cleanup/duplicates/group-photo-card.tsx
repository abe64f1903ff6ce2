import { clamp } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoImage } from "@/components/photos/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CheckMark } from "@/components/ui/check-mark";
import { Touchable } from "@/components/ui/touchable";
import { useFolder } from "@/hooks/use-folders";
import { useFormatters } from "@/hooks/use-formatters";
import type { EditableSelection, GroupSelections } from "@/hooks/use-group-selections";
import type { Photo } from "@/models/photo";
import { getMatchKind, getProtectionReason } from "@/services/duplicates/default-selection";
import { mergeClassNames } from "@/utils/merge-class-names";
import { isolateLeftToRight } from "@/utils/text";

export function GroupPhotoCard({
  photo,
  selection,
  groups,
}: {
  photo: Photo;
  selection: EditableSelection;
  groups: GroupSelections;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const folder = useFolder(photo.folderId);
  const isKeeper = photo.id === selection.keeper.id;
  const isSelected = selection.selectedPhotos.includes(photo);
  const protectionReason = !isKeeper && getProtectionReason(photo, selection.keeper, groups.reportPhotoIds);
  // In a burst, confirming the suggested keeper selects the other frames.
  const hasActions = !isKeeper || groups.kind === "bursts";

  return (
    <Card
      role="group"
      aria-label={photo.displayName}
      className={mergeClassNames("mb-2 border-2", isKeeper ? "border-accent" : "border-card")}
    >
      <View className="w-full bg-fill" style={{ aspectRatio: clamp(photo.width / photo.height, 1, 2) }}>
        <PhotoImage photo={photo} variant="uncached" contentFit="contain" />
      </View>
      <View className="gap-1 p-3">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="headline" className="max-w-full">
            {photo.displayName}
          </AppText>
          {isKeeper ? (
            <Badge icon="star" label={t("cleanup.keeper")} />
          ) : (
            <Badge tone="muted" label={t(`cleanup.matches.${getMatchKind(photo, selection.keeper)}`)} />
          )}
          {protectionReason && (
            <Badge tone="muted" icon="shield-checkmark" label={t(`cleanup.protections.${protectionReason}`)} />
          )}
        </View>
        <AppText variant="footnote" tone="muted">
          {[formatBytes(photo.bytes), isolateLeftToRight(`${photo.width} × ${photo.height}`), folder?.name].join(" · ")}
        </AppText>
      </View>
      {hasActions && (
        <View className="-mt-3 flex-row flex-wrap justify-between">
          <Button
            variant="plain"
            isCompact
            label={t("cleanup.keepThis")}
            onPress={() => groups.setKeeper(selection, photo)}
          />
          {!isKeeper && (
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              className="min-h-11 flex-row items-center gap-2 px-3"
              onPress={() => groups.togglePhoto(selection, photo)}
            >
              <AppText variant="callout" tone={isSelected ? "danger" : "foreground"} className="font-semibold">
                {t("common.delete")}
              </AppText>
              <CheckMark isChecked={isSelected} className={isSelected ? "border-danger bg-danger" : undefined} />
            </Touchable>
          )}
        </View>
      )}
    </Card>
  );
}
