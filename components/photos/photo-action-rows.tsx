import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmbedSheet } from "@/components/metadata/embed-sheet";
import { MenuRows } from "@/components/overlays/menu-rows";
import { ShareOptimizedSheet } from "@/components/sharing/share-optimized-sheet";
import { useMoveToVault } from "@/components/vault/use-move-to-vault";
import { useFeatureGate } from "@/hooks/use-feature-gate";
import { useServices } from "@/lib/app-context";
import { type MenuItem, showSheet } from "@/lib/overlays";
import { showToast } from "@/lib/toast";
import { UNFILED_FOLDER_ID } from "@/models/folder";
import type { Photo } from "@/models/photo";

export function PhotoActionRows({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { folderService } = useServices();
  const runWithFeature = useFeatureGate();
  const moveToVault = useMoveToVault();

  const coverItem: MenuItem = {
    label: t("photos.useAsCover"),
    icon: "star-outline",
    onPress: () => {
      folderService.setCoverPhoto(photo.folderId, photo.id);
      showToast(t("common.saved"));
    },
  };
  const items: MenuItem[] = [
    {
      label: photo.metadataEmbedded ? t("metadata.embedded") : t("metadata.embed"),
      icon: photo.metadataEmbedded ? "checkmark-circle-outline" : "document-attach-outline",
      onPress: () => showSheet((close) => <EmbedSheet photo={photo} onClose={close} />),
    },
    {
      label: t("sharing.title"),
      icon: "share-outline",
      feature: "shareOptimizer",
      onPress: () =>
        runWithFeature("shareOptimizer", () =>
          showSheet((close) => <ShareOptimizedSheet photo={photo} onClose={close} />),
        ),
    },
    {
      label: t("vault.moveIn"),
      icon: "lock-closed-outline",
      feature: "vault",
      onPress: () => runWithFeature("vault", () => moveToVault.run([photo.id])),
    },
  ];

  return <MenuRows items={photo.folderId === UNFILED_FOLDER_ID ? items : [...items, coverItem]} />;
}
