import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { LayoutDirection } from "uniwind";
import { createStore } from "zustand/vanilla";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { DoneButton } from "@/components/ui/done-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useReportItems } from "@/hooks/use-report";
import { useReportPhotoMenu } from "@/hooks/use-report-photo-menu";
import { useTextDirection } from "@/hooks/use-text-direction";
import { usePlatform } from "@/lib/app-context";
import { reorderPhotos } from "@/services/reports/report-edits";
import type { Size } from "@/utils/size";
import { ReorderTile, type TileWindow } from "./reorder-tile";

const GRID_COLUMN_COUNT = 4;
const TILE_GAP = 8;
const GUTTER = 16;
const OVERSCAN_ROW_COUNT = 3;

function getThumbnailSize(viewport: Size): number {
  return (viewport.width - 2 * GUTTER + TILE_GAP) / GRID_COLUMN_COUNT - TILE_GAP;
}

function getIndexRange(
  scrollOffset: number,
  viewport: Size,
  columnCount: number,
): Pick<TileWindow, "startIndex" | "endIndex"> {
  const rowHeight = getThumbnailSize(viewport) + TILE_GAP;
  return {
    startIndex: (Math.floor(scrollOffset / rowHeight) - OVERSCAN_ROW_COUNT) * columnCount,
    endIndex: (Math.floor((scrollOffset + viewport.height) / rowHeight) + OVERSCAN_ROW_COUNT) * columnCount,
  };
}

function SortablePhotos({ report, viewport }: DraftScreenProps & { viewport: Size }): ReactNode {
  const { haptics } = usePlatform();
  // The sortable grid cannot run from right to left, so a mirrored layout gets a list.
  const columnCount = useTextDirection() === "rtl" ? 1 : GRID_COLUMN_COUNT;
  const items = useReportItems(report);
  const { editDraft } = useDraftEditor(report.id);
  const openMenu = useReportPhotoMenu(report.id);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [windowStore] = useState(() =>
    createStore<TileWindow>(() => ({ ...getIndexRange(0, viewport, columnCount), draggedPhotoId: null })),
  );

  function startDrag(photoId: string): void {
    windowStore.setState({ draggedPhotoId: photoId });
    haptics.playFeedback("selection");
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={{ padding: GUTTER }}
      onScroll={({ nativeEvent }) =>
        windowStore.setState(getIndexRange(nativeEvent.contentOffset.y, viewport, columnCount))
      }
    >
      {/* The grid positions its tiles with `left`, which a mirrored layout would move against the finger. */}
      <LayoutDirection rtl={false}>
        <Sortable.Grid
          data={items}
          keyExtractor={(item) => item.photo.id}
          columns={columnCount}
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
              thumbnailSize={getThumbnailSize(viewport)}
              isListRow={columnCount === 1}
              windowStore={windowStore}
              onPress={openMenu}
            />
          )}
        />
      </LayoutDirection>
    </Animated.ScrollView>
  );
}

export function ReorderScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  return (
    <StackScreen title={t("builder.reorder")} subtitle={t("builder.reorderHint")} footer={<DoneButton />}>
      <View className="flex-1" onLayout={onLayout}>
        {size && <SortablePhotos report={report} viewport={size} />}
      </View>
    </StackScreen>
  );
}
