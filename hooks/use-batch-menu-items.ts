import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "@/lib/overlays";
import { getFolderPhotos } from "@/services/photos/photo-queries";
import { getIds } from "@/utils/get-ids";
import { useFeatureGate } from "./use-feature-gate";
import { usePhotos } from "./use-photos";
import { useStampPhotos } from "./use-stamp-photos";

/** The actions that apply to `selectedIds`, or to the whole folder without it. */
export function useBatchMenuItems(folderId: string, selectedIds?: string[]): MenuItem[] {
  const { t } = useTranslation();
  const folderPhotos = getFolderPhotos(usePhotos(), folderId);
  const runWithFeature = useFeatureGate();
  const stampPhotos = useStampPhotos();
  const params = { folderId, photoIds: selectedIds?.join(",") };

  if (folderPhotos.length === 0) {
    return [];
  }
  return [
    {
      label: t("features.batchRename.name"),
      icon: "text-outline",
      feature: "batchRename",
      onPress: () =>
        runWithFeature("batchRename", () => router.navigate({ pathname: "/folder/[folderId]/batch-rename", params })),
    },
    {
      label: t("features.watermark.name"),
      icon: "water-outline",
      feature: "watermark",
      onPress: () =>
        runWithFeature("watermark", () => router.navigate({ pathname: "/folder/[folderId]/watermark", params })),
    },
    {
      label: t("stamps.stamp"),
      icon: "ribbon-outline",
      onPress: () => stampPhotos.run(selectedIds ?? getIds(folderPhotos)),
    },
  ];
}
