import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useGenerateReport } from "@/hooks/use-generate-report";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { usePhotoPreparation } from "@/hooks/use-photo-preparation";
import { useReportItems, useRevisions } from "@/hooks/use-report";
import { useReportSplit } from "@/hooks/use-report-split";
import { MAX_REPORT_PHOTOS } from "@/services/reports/report-limits";
import type { ReportItem } from "@/services/reports/report-queries";
import { CaptionRow } from "./caption-row";
import { CaptionToolbar } from "./caption-toolbar";
import { PhotoListHeader } from "./photo-list-header";
import { ReportEstimate } from "./report-estimate";
import { ReportForm } from "./report-form";
import { useBuilderFocus } from "./use-builder-focus";

const MAX_ROW_HEIGHT = 320;
/** Next can focus only a mounted row, so the list mounts several rows ahead of its scroll position. */
const DRAW_DISTANCE = 700;

export function BuilderScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const items = useReportItems(report);
  const [latestRevision] = useRevisions(report.id);
  const generateReport = useGenerateReport(report.id);
  const { resolvePhotoLimit } = useReportSplit(report.id);
  const listRef = useRef<FlashListRef<ReportItem>>(null);
  const { size: listSize, onLayout } = useLayoutSize();
  const { activePhotoId, formFieldBottom, activateCaption, activateFormField, stopEditing } = useBuilderFocus(
    report.id,
  );
  const activeIndex = items.findIndex((item) => item.photo.id === activePhotoId);
  const activeItem = items[activeIndex];
  const listHeight = listSize?.height ?? 0;
  usePhotoPreparation(report);

  function revealActiveField(): void {
    if (activeIndex >= 0) {
      // The caption is at the bottom of its row, so a short list aligns the bottom edges.
      void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: listHeight < MAX_ROW_HEIGHT ? 1 : 0.3 });
    } else if (formFieldBottom > listHeight) {
      listRef.current?.scrollToOffset({ offset: formFieldBottom - listHeight });
    }
  }

  // The keyboard changes the list's height, and must never cover the active field.
  const revealAfterChange = useEffectEvent(revealActiveField);
  useEffect(() => revealAfterChange(), [activeIndex, formFieldBottom, listHeight]);

  function activateNextCaption(): void {
    const nextItem = items[activeIndex + 1];
    if (nextItem) {
      activateCaption(nextItem.photo.id);
    } else {
      stopEditing();
    }
  }

  return (
    <StackScreen
      shrinksForKeyboard
      title={t("builder.title")}
      subtitle={t("builder.autosave")}
      headerActions={
        latestRevision && (
          <IconButton
            icon="document-text-outline"
            label={t("reports.openPdf")}
            onPress={() => router.navigate(`/pdf/${latestRevision.id}`)}
          />
        )
      }
      footer={
        activeItem ? (
          <CaptionToolbar
            reportId={report.id}
            items={items}
            activeItem={activeItem}
            onNext={activateNextCaption}
            onDone={stopEditing}
          />
        ) : (
          <>
            <ReportEstimate report={report} />
            <Button
              label={t("builder.generate")}
              onPress={items.length > MAX_REPORT_PHOTOS ? resolvePhotoLimit.run : generateReport.run}
            />
          </>
        )
      }
    >
      <View className="flex-1" onLayout={onLayout}>
        <FlashList
          ref={listRef}
          data={items}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(item) => item.photo.id}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={stopEditing}
          ListHeaderComponent={
            <View className="gap-5 pt-1">
              <ReportForm report={report} onFieldFocus={activateFormField} />
              <PhotoListHeader report={report} photos={items.map((item) => item.photo)} />
            </View>
          }
          ListEmptyComponent={<EmptyState icon="images-outline" title={t("reports.errors.noPhotos")} />}
          renderItem={({ item }) => (
            <CaptionRow
              {...item}
              reportId={report.id}
              isActive={item === activeItem}
              onActivate={activateCaption}
              onSubmit={item === activeItem ? activateNextCaption : undefined}
              onResize={item === activeItem ? revealActiveField : undefined}
            />
          )}
        />
      </View>
    </StackScreen>
  );
}
