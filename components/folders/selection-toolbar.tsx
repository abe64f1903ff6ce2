import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Toolbar } from "@/components/ui/toolbar";
import { useMoveToVault } from "@/components/vault/use-move-to-vault";
import { useBatchMenuItems } from "@/hooks/use-batch-menu-items";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { usePhotoActions } from "@/hooks/use-photo-actions";
import { useHasFeature } from "@/hooks/use-plan";
import type { Selection } from "@/hooks/use-selection";
import { useStartReport } from "@/hooks/use-start-report";
import { showMenu } from "@/lib/overlays";
import type { Photo } from "@/models/photo";
import { getIds } from "@/utils/get-ids";

export function SelectionToolbar({
  folderId,
  selection,
}: {
  folderId: string;
  selection: Selection<Photo>;
}): ReactNode {
  const { t } = useTranslation();
  const { selectedItems: photos, endSelection } = selection;
  const photoIds = getIds(photos);
  const { renamePhoto, movePhotos, deletePhotos } = usePhotoActions(endSelection);
  const batchItems = useBatchMenuItems(folderId, photoIds);
  const hasReports = useHasFeature("reports");
  const runWithFeature = useFeatureGate(folderId);
  const startReport = useStartReport(endSelection);
  const moveToVault = useMoveToVault(endSelection);

  function openMenu(): void {
    const [onlyPhoto] = photos.length === 1 ? photos : [];
    showMenu(t("common.photoCount", { count: photos.length }), [
      onlyPhoto !== undefined && {
        label: t("common.rename"),
        icon: "pencil-outline",
        onPress: () => renamePhoto.run(onlyPhoto),
      },
      ...batchItems,
      {
        label: t("vault.moveIn"),
        icon: "lock-closed-outline",
        feature: "vault",
        onPress: () => runWithFeature("vault", () => moveToVault.run(photoIds)),
      },
    ]);
  }

  return (
    <Toolbar
      disabled={photos.length === 0}
      items={[
        {
          label: t("reports.report"),
          icon: hasReports ? "document-text-outline" : "lock-closed-outline",
          onPress: () => runWithFeature("reports", () => startReport.run(folderId, photoIds)),
        },
        { label: t("common.move"), icon: "folder-outline", onPress: () => movePhotos(photos) },
        {
          label: t("common.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deletePhotos.run(photos),
        },
        { label: t("common.more"), icon: "ellipsis-horizontal", onPress: openMenu },
      ]}
    />
  );
}
