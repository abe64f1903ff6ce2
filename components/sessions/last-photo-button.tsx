import { router } from "expo-router";
import { maxBy } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PhotoImage } from "@/components/photos/photo-image";
import { Touchable } from "@/components/ui/touchable";
import { useFolderPhotos } from "@/hooks/use-folders";

export function LastPhotoButton({ folderId, disabled }: { folderId: string; disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const photo = maxBy(useFolderPhotos(folderId), ({ addedAt }) => Date.parse(addedAt));
  return (
    photo && (
      <Touchable
        aria-label={t("camera.lastPhoto", { name: photo.displayName })}
        disabled={disabled}
        className="size-14 overflow-hidden rounded-xl border border-white/60"
        onPress={() => router.navigate(`/photo/${photo.id}`)}
      >
        <PhotoImage photo={photo} />
      </Touchable>
    )
  );
}
