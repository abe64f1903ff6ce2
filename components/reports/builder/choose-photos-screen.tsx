import { uniqBy } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PhotoGrid } from "@/components/photos/photo-grid";
import { SelectAllButton } from "@/components/photos/select-all-button";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { Banner } from "@/components/ui/banner";
import { DoneButton } from "@/components/ui/done-button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackScreen } from "@/components/ui/stack-screen";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useFolderPhotos } from "@/hooks/use-folders";
import { useReportItems } from "@/hooks/use-report";
import { excludePhotos, includePhotos } from "@/services/reports/report-edits";
import { MAX_REPORT_PHOTOS } from "@/services/reports/report-limits";
import { getIds } from "@/utils/get-ids";

export function ChoosePhotosScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { editDraft } = useDraftEditor(report.id);
  const includedPhotos = useReportItems(report).map((item) => item.photo);
  const includedIds = new Set(getIds(includedPhotos));
  // A photo that has moved to another folder stays on offer while this screen is open.
  const [initialPhotos] = useState(includedPhotos);
  const photos = uniqBy([...useFolderPhotos(report.folderId), ...initialPhotos], "id");
  const isAllSelected = includedIds.size === photos.length;

  function setIncluded(photoIds: string[], isIncluded: boolean): void {
    editDraft((draft) =>
      isIncluded ? includePhotos(draft, photoIds, getIds(photos)) : excludePhotos(draft, photoIds),
    );
  }

  return (
    <StackScreen
      title={t("builder.choosePhotos")}
      subtitle={t("common.position", { index: includedIds.size, total: photos.length })}
      headerActions={
        photos.length > 0 && (
          <SelectAllButton
            selection={{ isAllSelected, toggleAll: () => setIncluded(getIds(photos), !isAllSelected) }}
          />
        )
      }
      footer={
        <>
          {includedIds.size > MAX_REPORT_PHOTOS && (
            <Banner message={t("reports.errors.tooManyPhotos", { max: MAX_REPORT_PHOTOS })} />
          )}
          <DoneButton />
        </>
      }
    >
      <PhotoGrid
        photos={photos}
        selectedIds={includedIds}
        emptyState={<EmptyState icon="images-outline" title={t("reports.errors.noPhotos")} />}
        onPress={(photo) => setIncluded([photo.id], !includedIds.has(photo.id))}
      />
    </StackScreen>
  );
}
