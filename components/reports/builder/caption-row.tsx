import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { PhotoImage } from "@/components/photos/photo-image";
import { MarkupOverlay } from "@/components/reports/markup/markup-overlay";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { Touchable } from "@/components/ui/touchable";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useReportPhotoMenu } from "@/hooks/use-report-photo-menu";
import { REPORT_TEXT_LIMITS } from "@/services/reports/report-limits";
import type { ReportItem } from "@/services/reports/report-queries";
import { isolateLeftToRight } from "@/utils/text";

interface CaptionRowProps extends ReportItem {
  reportId: string;
  isActive: boolean;
  onActivate: (photoId: string) => void;
  /** Only the active row receives these two. */
  onSubmit?: () => void;
  onResize?: () => void;
}

export function CaptionRow({
  reportId,
  photo,
  photoNumber,
  caption,
  heading,
  shapes,
  isActive,
  onActivate,
  onSubmit,
  onResize,
}: CaptionRowProps): ReactNode {
  const { t } = useTranslation();
  const { setEntries } = useDraftEditor(reportId);
  const openMenu = useReportPhotoMenu(reportId);
  const inputRef = useRef<TextInput>(null);

  // Also runs after a toolbar button has changed the caption, so that typing can continue.
  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    }
  }, [isActive, photo.id, caption]);

  return (
    <View testID="caption-row" className="gap-2 pt-3" onLayout={() => onResize?.()}>
      {heading ? (
        <View className="flex-row items-center gap-2 px-1 pt-2">
          <AppIcon name="bookmark" size={16} />
          <AppText role="heading" variant="headline" className="flex-1">
            {heading}
          </AppText>
        </View>
      ) : null}
      <Card className="flex-row gap-3 p-3">
        <Touchable
          aria-label={t("builder.markUpPhoto", { photoNumber })}
          className="h-27 w-24 overflow-hidden rounded-xl bg-fill"
          onPress={() => router.navigate(`/report/${reportId}/markup?photoId=${photo.id}`)}
        >
          <PhotoImage photo={photo} />
          <MarkupOverlay shapes={shapes} photoSize={photo} />
          <View className="absolute end-1 bottom-1 rounded-full bg-black/60 p-1.5">
            <AppIcon name="brush" size={12} tone="white" />
          </View>
        </Touchable>
        <View className="flex-1">
          <View className="-me-2 -mt-2 flex-row items-center">
            <View className="flex-1 items-start">
              <AppText variant="callout" tone="accent" numberOfLines={1} ellipsizeMode="head" className="font-bold">
                {isolateLeftToRight(photoNumber)}
              </AppText>
              <AppText variant="footnote" tone="muted" numberOfLines={1} ellipsizeMode="middle">
                {photo.displayName}
              </AppText>
            </View>
            <IconButton
              icon="ellipsis-horizontal"
              tone="muted"
              label={t("common.actionsFor", { name: photo.displayName })}
              className="my-0.5"
              onPress={() => openMenu(photo)}
            />
          </View>
          {/* The key drops the focus when the list recycles this row for another photo. */}
          <TextField
            key={photo.id}
            ref={inputRef}
            isLabelHidden
            multiline
            label={t("builder.captionFor", { photoNumber })}
            placeholder={t("photos.fields.caption")}
            value={caption}
            limit={REPORT_TEXT_LIMITS.caption}
            returnKeyType="next"
            submitBehavior="submit"
            // submitBehavior overrides this on a phone. react-native-web reads only this.
            blurOnSubmit
            className="min-h-17 bg-background px-2.5 py-1.5 text-[15px]"
            onChangeText={(text) => setEntries([photo.id], { caption: text })}
            onFocus={() => onActivate(photo.id)}
            onSubmitEditing={onSubmit}
          />
        </View>
      </Card>
    </View>
  );
}
