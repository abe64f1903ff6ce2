import { router } from "expo-router";
import { unionBy } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Pill, PillScroller } from "@/components/ui/pill";
import { SectionLabel } from "@/components/ui/section";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { usePhotos } from "@/hooks/use-photos";
import { useReportSplit } from "@/hooks/use-report-split";
import { showMenu } from "@/lib/overlays";
import { showToast } from "@/lib/toast";
import type { Photo } from "@/models/photo";
import type { Report } from "@/models/report";
import { getFolderPhotos, sortPhotosByName, sortPhotosByTime } from "@/services/photos/photo-queries";
import { reorderPhotos } from "@/services/reports/report-edits";
import { MAX_REPORT_PHOTOS } from "@/services/reports/report-limits";
import { getIds } from "@/utils/get-ids";

export function PhotoListHeader({ report, photos }: { report: Report; photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const { splitReport } = useReportSplit(report.id);
  const { editDraft } = useDraftEditor(report.id);
  const availableCount = unionBy(getFolderPhotos(usePhotos(), report.folderId), photos, "id").length;
  const isOverLimit = photos.length > MAX_REPORT_PHOTOS;
  const choosePhotos = (): void => router.navigate(`/report/${report.id}/photos`);

  function applyOrder(sortedPhotos: Photo[]): void {
    editDraft((draft) => reorderPhotos(draft, getIds(sortedPhotos)));
    showToast(t("builder.sorted"), () => editDraft((draft) => reorderPhotos(draft, getIds(photos))));
  }

  function openSortMenu(): void {
    showMenu(t("builder.sort"), [
      { label: t("builder.sortByTime"), icon: "time-outline", onPress: () => applyOrder(sortPhotosByTime(photos)) },
      { label: t("builder.sortByName"), icon: "text-outline", onPress: () => applyOrder(sortPhotosByName(photos)) },
    ]);
  }

  return (
    <View className="gap-1">
      <SectionLabel
        text={
          photos.length < availableCount
            ? `${t("common.photos")} · ${t("common.position", { index: photos.length, total: availableCount })}`
            : t("common.photoCount", { count: photos.length })
        }
      />
      <PillScroller>
        <Pill icon="checkmark-done" label={t("builder.choosePhotos")} onPress={choosePhotos} />
        <Pill
          icon="move"
          label={t("builder.reorder")}
          disabled={photos.length < 2 || isOverLimit}
          onPress={() => router.navigate(`/report/${report.id}/reorder`)}
        />
        <Pill icon="swap-vertical" label={t("builder.sort")} disabled={photos.length < 2} onPress={openSortMenu} />
      </PillScroller>
      {isOverLimit && (
        <Banner
          message={t("reports.errors.tooManyPhotos", { max: MAX_REPORT_PHOTOS })}
          actions={[{ label: t("builder.split"), onPress: splitReport.run }]}
        />
      )}
    </View>
  );
}
