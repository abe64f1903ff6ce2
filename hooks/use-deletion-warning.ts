import { useTranslation } from "react-i18next";
import { usePlatform } from "@/lib/app-context";
import type { Photo } from "@/models/photo";

/** Returns a function that says whether deleting these photos can be undone. */
export function useDeletionWarning(): (photos: readonly Photo[]) => string {
  const { t } = useTranslation();
  const { retainsDeletedAssets } = usePlatform().photoLibrary;
  return (photos) =>
    retainsDeletedAssets && photos.every((photo) => photo.storage === "library")
      ? t("photos.recoverableDeletion")
      : t("photos.permanentDeletion");
}
