import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoGrid } from "@/components/photos/photo-grid";
import { SelectAllButton } from "@/components/photos/select-all-button";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useSelection } from "@/hooks/use-selection";
import type { Photo } from "@/models/photo";
import { getIds } from "@/utils/get-ids";

export function ApplyCaptionSheet({
  photos,
  caption,
  onClose,
}: {
  photos: Photo[];
  caption: string;
  onClose: (photoIds?: string[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  const selection = useSelection(photos, []);
  const count = selection.selectedItems.length;
  return (
    <Sheet
      hasOwnScrolling
      title={t("builder.applyTo")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.applyToCount", { count })}
          disabled={count === 0}
          onPress={() => onClose(getIds(selection.selectedItems))}
        />
      }
    >
      <View className="flex-row items-center gap-2 ps-5 pe-2 pb-2">
        <AppText variant="callout" tone="muted" numberOfLines={2} className="flex-1">
          {caption}
        </AppText>
        <SelectAllButton selection={selection} />
      </View>
      <PhotoGrid photos={photos} selectedIds={selection.selectedIds} onPress={selection.toggleItem} />
    </Sheet>
  );
}
