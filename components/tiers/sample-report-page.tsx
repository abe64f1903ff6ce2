import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import { PhotoImage } from "@/components/photos/photo-image";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { useFolderPhotos, useFolders } from "@/hooks/use-folders";

/** A picture of a page, so its text does not follow the user's text size. */
const PAGE_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1 };

/** A miniature first page from the user's own folder, or from the newest folder without `folderId`. */
export function SampleReportPage({ folderId }: { folderId?: string }): ReactNode {
  const { t } = useTranslation();
  const folders = useFolders();
  const folder = folders.find(({ id }) => id === folderId) ?? folders[0];
  const photos = useFolderPhotos(folder?.id ?? "");
  const title = folder?.name ?? t("pdf.photoReport");

  return (
    <ScopedTheme theme="light">
      <View
        accessible
        role="img"
        aria-label={t("paywall.samplePage", { name: title })}
        className="h-48 w-34 gap-1 rounded-md bg-card p-2.5 shadow-lg"
      >
        <View className="border-b-2 border-accent pb-1">
          <AppText {...PAGE_TEXT_PROPS} className="text-[10px] font-bold">
            {title}
          </AppText>
        </View>
        {[photos[0], photos[1]].map((photo, index) => (
          <View key={index} className="flex-1 gap-0.5">
            <View className="flex-1">
              {photo ? (
                <PhotoImage photo={photo} contentFit="contain" />
              ) : (
                <View className="flex-1 items-center justify-center bg-background">
                  <AppIcon name="image-outline" tone="muted" />
                </View>
              )}
            </View>
            <View className="flex-row gap-1">
              <AppText {...PAGE_TEXT_PROPS} tone="accent" className="text-[7px] font-bold">
                {index + 1}
              </AppText>
              <AppText {...PAGE_TEXT_PROPS} className="flex-1 text-[7px]">
                {photo && (photo.caption || photo.description || photo.displayName)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </ScopedTheme>
  );
}
