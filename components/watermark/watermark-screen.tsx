import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { PillGroup } from "@/components/ui/pill-group";
import { SectionLabel } from "@/components/ui/section";
import { SliderRow } from "@/components/ui/slider-row";
import { StackScreen } from "@/components/ui/stack-screen";
import { TextField } from "@/components/ui/text-field";
import { useAction } from "@/hooks/use-action";
import { useJobRunner } from "@/hooks/use-job-runner";
import { useRoutePhotos } from "@/hooks/use-route-photos";
import { useServices, useStores } from "@/lib/app-context";
import { showBatchResult } from "@/lib/batch-result";
import { goBack } from "@/lib/navigation";
import { WATERMARK_POSITIONS, WATERMARK_RANGES, WATERMARK_TEXT_LIMIT, type WatermarkPreset } from "@/models/watermark";
import { excludeCopies } from "@/services/photos/photo-queries";
import { validatePreset } from "@/services/watermark/watermark-service";
import { getIds } from "@/utils/get-ids";
import { WatermarkPreview } from "./watermark-preview";

export function WatermarkScreen(): ReactNode {
  const { t } = useTranslation();
  const { logoService, watermarkService } = useServices();
  const storedPreset = useStore(useStores().watermarkPresetStore);
  const { folder, photos: routePhotos, isSelection } = useRoutePhotos();
  // A second run on a folder must not mark the first run's copies again.
  const photos = isSelection ? routePhotos : excludeCopies(routePhotos);
  const runJob = useJobRunner();
  const [edits, setEdits] = useState<Partial<WatermarkPreset>>({});
  const preset = { ...storedPreset, ...edits };
  const editPreset = (changes: Partial<WatermarkPreset>): void =>
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  const pickLogo = useAction(logoService.pickWatermarkLogo);

  const applyWatermark = useAction(async () => {
    const getCopyName = (name: string): string => `${name}_${t("watermark.copySuffix")}`;
    const result = await runJob(t("watermark.progress"), (options) =>
      watermarkService.watermarkPhotos(getIds(photos), preset, getCopyName, options),
    );
    if (result.succeededCount > 0) {
      goBack();
    }
    await showBatchResult(result, t("watermark.done", { count: result.succeededCount }));
  });

  if (!folder || !photos[0]) {
    return <NotFoundScreen />;
  }
  return (
    <StackScreen
      title={t("features.watermark.name")}
      subtitle={t("watermark.copiesOnly")}
      footer={
        <Button
          label={t("common.applyToCount", { count: photos.length })}
          disabled={validatePreset(preset) !== null}
          onPress={applyWatermark.run}
        />
      }
    >
      <WatermarkPreview photo={photos[0]} preset={preset} />
      <FormScrollView>
        <View className="gap-2">
          <PillGroup
            label={t("features.watermark.name")}
            options={[
              { value: "text", label: t("watermark.text") },
              { value: "logo", label: t("common.logo") },
            ]}
            value={preset.kind}
            onChange={(kind) => editPreset({ kind })}
          />
          {preset.kind === "text" ? (
            <TextField
              label={t("watermark.textLabel")}
              value={preset.text ?? ""}
              limit={WATERMARK_TEXT_LIMIT}
              onChangeText={(text) => editPreset({ text })}
            />
          ) : (
            <Button variant="secondary" icon="image-outline" label={t("common.chooseLogo")} onPress={pickLogo.run} />
          )}
        </View>
        <View className="gap-1">
          <SectionLabel text={t("watermark.position")} />
          <PillGroup
            label={t("watermark.position")}
            options={WATERMARK_POSITIONS.map((value) => ({ value, label: t(`common.positions.${value}`) }))}
            value={preset.position}
            onChange={(position) => editPreset({ position })}
          />
        </View>
        <RowGroup>
          <SliderRow
            label={t("watermark.opacity")}
            value={preset.opacity}
            range={WATERMARK_RANGES.opacity}
            onChange={(opacity) => editPreset({ opacity })}
          />
          <SliderRow
            label={t("watermark.size")}
            value={preset.scale}
            range={WATERMARK_RANGES.scale}
            onChange={(scale) => editPreset({ scale })}
          />
        </RowGroup>
      </FormScrollView>
    </StackScreen>
  );
}
