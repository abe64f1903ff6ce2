import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useFolderPhotos } from "@/hooks/use-folders";
import { usePhotos } from "@/hooks/use-photos";
import { useStores } from "@/lib/app-context";
import type { Report } from "@/models/report";
import { includePhotos, updateEntries } from "@/services/reports/report-edits";
import { listNewerPhotos } from "@/services/reports/report-queries";
import { getIds } from "@/utils/get-ids";

/** Keeps the photos shot after a draft was started from being missed without the user knowing. */
export function NewerPhotosNotice({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { editDraft, setEntries } = useDraftEditor(report.id);
  const folderPhotoIds = getIds(useFolderPhotos(report.folderId));
  const newerPhotoIds = getIds(listNewerPhotos(report, useStore(useStores().reportStore), usePhotos()));

  /** An entry, even an empty one, records that the user has decided about its photo. */
  function acknowledgePhotos(): void {
    setEntries(newerPhotoIds, {});
  }

  function addPhotos(): void {
    editDraft((draft) => updateEntries(includePhotos(draft, newerPhotoIds, folderPhotoIds), newerPhotoIds, {}));
  }

  return (
    newerPhotoIds.length > 0 && (
      <Banner
        icon="images-outline"
        message={t("builder.newerPhotos")}
        actions={[
          { label: t("builder.leaveOut"), onPress: acknowledgePhotos },
          { label: t("builder.addNewerPhotos"), onPress: addPhotos },
        ]}
      />
    )
  );
}
