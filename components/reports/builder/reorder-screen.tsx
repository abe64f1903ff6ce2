import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { LayoutDirection } from "uniwind";
import { createStore } from "zustand/vanilla";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { DoneButton } from "@/components/ui/done-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useReportItems } from "@/hooks/use-report";
import { useReportPhotoMenu } from "@/hooks/use-report-photo-menu";
import { usePlatform } from "@/lib/app-context";
import { reorderPhotos } from "@/services/reports/report-edits";
import type { Size } from "@/utils/size";
import { ReorderTile, type TileWindow } from "./reorder-tile";

const COLUMN_COUNT = 4;
const TILE_GAP = 8;
const GUTTER = 16;
const OVERSCAN_ROW_COUNT = 3;

function getIndexRange(scrollOffset: number, screenSize: Size): Pick<TileWindow, "startIndex" | "endIndex"> {
  const rowHeight = (screenSize.width - 2 * GUTTER + TILE_GAP) / COLUMN_COUNT;
  return {
    startIndex: (Math.floor(scrollOffset / rowHeight) - OVERSCAN_ROW_COUNT) * COLUMN_COUNT,
    endIndex: (Math.floor((scrollOffset + screenSize.height) / rowHeight) + OVERSCAN_ROW_COUNT) * COLUMN_COUNT,
  };
}

export function ReorderScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const screenSize = useWindowDimensions();
  const items = useReportItems(report);
  const { editDraft } = useDraftEditor(report.id);
  const openMenu = useReportPhotoMenu(report.id);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [windowStore] = useState(() =>
    createStore<TileWindow>(() => ({ ...getIndexRange(0, screenSize), draggedPhotoId: null })),
  );

  function startDrag(photoId: string): void {
    windowStore.setState({ draggedPhotoId: photoId });
    haptics.playFeedback("selection");
  }

  return (
    <StackScreen title={t("builder.reorder")} subtitle={t("builder.reorderHint")} footer={<DoneButton />}>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={{ padding: GUTTER }}
        onScroll={({ nativeEvent }) => windowStore.setState(getIndexRange(nativeEvent.contentOffset.y, screenSize))}
      >
        {/* The grid positions its tiles with `left`, which a mirrored layout would move against the finger. */}
        <LayoutDirection rtl={false}>
          <Sortable.Grid
            data={items}
            keyExtractor={(item) => item.photo.id}
            columns={COLUMN_COUNT}
            rowGap={TILE_GAP}
            columnGap={TILE_GAP}
            scrollableRef={scrollRef}
            itemEntering={null}
            itemExiting={null}
            inactiveItemOpacity={1}
            onDragStart={({ key }) => startDrag(key)}
            onDragEnd={({ indexToKey }) => editDraft((draft) => reorderPhotos(draft, indexToKey))}
            renderItem={({ item: { photo, heading }, index }) => (
              <ReorderTile
                photo={photo}
                index={index}
                hasHeading={heading !== ""}
                windowStore={windowStore}
                onPress={openMenu}
              />
            )}
          />
        </LayoutDirection>
      </Animated.ScrollView>
    </StackScreen>
  );
}
