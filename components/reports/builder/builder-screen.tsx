import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useGenerateReport } from "@/hooks/use-generate-report";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { usePhotoPreparation } from "@/hooks/use-photo-preparation";
import { useReportItems, useRevisions } from "@/hooks/use-report";
import type { ReportItem } from "@/services/reports/report-queries";
import { CaptionRow } from "./caption-row";
import { CaptionToolbar } from "./caption-toolbar";
import { PhotoListHeader } from "./photo-list-header";
import { ReportEstimate } from "./report-estimate";
import { ReportForm } from "./report-form";

export function BuilderScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const items = useReportItems(report);
  const [latestRevision] = useRevisions(report.id);
  const generateReport = useGenerateReport(report.id);
  const listRef = useRef<FlashListRef<ReportItem>>(null);
  const { size: listSize, onLayout } = useLayoutSize();
  const [activePhotoId, setActivePhotoId] = useState<string | null>(null);
  const activeIndex = items.findIndex((item) => item.photo.id === activePhotoId);
  const activeItem = items[activeIndex];
  usePhotoPreparation(report);

  // Also runs when the keyboard changes the list's height, so the keyboard never covers the active caption.
  useEffect(() => {
    if (activeIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.3 });
    }
  }, [activeIndex, listSize?.height]);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () => setActivePhotoId(null));
    return () => subscription.remove();
  }, []);

  function stopCaptioning(): void {
    setActivePhotoId(null);
    Keyboard.dismiss();
  }

  function activateNextCaption(): void {
    const nextItem = items[activeIndex + 1];
    if (nextItem) {
      setActivePhotoId(nextItem.photo.id);
    } else {
      stopCaptioning();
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
            onDone={stopCaptioning}
          />
        ) : (
          <>
            <ReportEstimate report={report} />
            <Button label={t("builder.generate")} onPress={generateReport.run} />
          </>
        )
      }
    >
      <View className="flex-1" onLayout={onLayout}>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.photo.id}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={
            <View className="gap-5 pt-1">
              <ReportForm report={report} onFieldFocus={() => setActivePhotoId(null)} />
              <PhotoListHeader report={report} photos={items.map((item) => item.photo)} />
            </View>
          }
          ListEmptyComponent={<EmptyState icon="images-outline" title={t("reports.errors.noPhotos")} />}
          renderItem={({ item }) => (
            <CaptionRow
              {...item}
              reportId={report.id}
              isActive={item === activeItem}
              onActivate={setActivePhotoId}
              onSubmit={item === activeItem ? activateNextCaption : undefined}
            />
          )}
        />
      </View>
    </StackScreen>
  );
}
