import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { PhotoImage } from "@/components/photos/photo-image";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { Badge } from "@/components/ui/badge";
import { DoneButton } from "@/components/ui/done-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useReportItems } from "@/hooks/use-report";
import { useReportPhotoMenu } from "@/hooks/use-report-photo-menu";
import { usePlatform } from "@/lib/app-context";
import type { Photo } from "@/models/photo";
import { reorderPhotos } from "@/services/reports/report-edits";

function ReorderTile({
  photo,
  position,
  hasHeading,
  onPress,
}: {
  photo: Photo;
  position: number;
  hasHeading: boolean;
  onPress: (photo: Photo) => void;
}): ReactNode {
  return (
    <Sortable.Touchable onTap={() => onPress(photo)}>
      <View
        accessible
        role="button"
        aria-label={`${position}. ${photo.displayName}`}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => onPress(photo)}
        className="aspect-square w-full overflow-hidden rounded-xl bg-fill"
      >
        <PhotoImage photo={photo} />
        <View className="absolute start-1 top-1">
          <Badge icon={hasHeading ? "bookmark" : undefined} label={String(position)} />
        </View>
      </View>
    </Sortable.Touchable>
  );
}

export function ReorderScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const items = useReportItems(report);
  const { editDraft } = useDraftEditor(report.id);
  const openMenu = useReportPhotoMenu(report.id);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <StackScreen title={t("builder.reorder")} subtitle={t("builder.reorderHint")} footer={<DoneButton />}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={{ padding: 16 }}>
        <Sortable.Grid
          data={items}
          keyExtractor={(item) => item.photo.id}
          columns={4}
          rowGap={8}
          columnGap={8}
          scrollableRef={scrollRef}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => haptics.playFeedback("selection")}
          onDragEnd={({ data }) =>
            editDraft((draft) =>
              reorderPhotos(
                draft,
                data.map((item) => item.photo.id),
              ),
            )
          }
          renderItem={({ item, index }) => (
            <ReorderTile photo={item.photo} position={index + 1} hasHeading={item.heading !== ""} onPress={openMenu} />
          )}
        />
      </Animated.ScrollView>
    </StackScreen>
  );
}
