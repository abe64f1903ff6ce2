import { Stack, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DraftScreenProps } from "@/components/reports/draft-route";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { AppText } from "@/components/ui/app-text";
import { DoneButton } from "@/components/ui/done-button";
import { IconButton } from "@/components/ui/icon-button";
import { PillGroup } from "@/components/ui/pill-group";
import { StackScreen } from "@/components/ui/stack-screen";
import { Touchable } from "@/components/ui/touchable";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useReportItems } from "@/hooks/use-report";
import { type MenuItem, showMenu } from "@/lib/overlays";
import { MARKUP_COLORS, MARKUP_KINDS, type MarkupShape } from "@/models/markup";
import { WATERMARK_POSITIONS } from "@/models/watermark";
import { MARKUP_PALETTE } from "@/services/reports/markup-geometry";
import { mergeClassNames } from "@/utils/merge-class-names";
import { scaleToFit } from "@/utils/size";
import { isolateLeftToRight } from "@/utils/text";
import { MarkupCanvas } from "./markup-canvas";

const KIND_ICONS = { arrow: "arrow-forward", ellipse: "ellipse-outline", box: "square-outline" } as const;

/** For a screen reader, with which neither dragging nor tapping a point is practical. */
const PRESET_CENTERS = {
  tl: [0.25, 0.25],
  tr: [0.75, 0.25],
  center: [0.5, 0.5],
  bl: [0.25, 0.75],
  br: [0.75, 0.75],
} as const;
const PRESET_RADIUS = 0.15;

export function MarkupScreen({ report }: DraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const item = useReportItems(report).find(({ photo }) => photo.id === photoId);
  const { setEntries } = useDraftEditor(report.id);
  const { size, onLayout } = useLayoutSize();
  const [tool, setTool] = useState<Pick<MarkupShape, "kind" | "color">>({ kind: "arrow", color: "red" });

  if (!item) {
    return <NotFoundScreen />;
  }
  const { photo, photoNumber, shapes } = item;
  const addShape = (shape: MarkupShape): void => setEntries([photo.id], { shapes: [...shapes, shape] });

  function openPresetMenu(): void {
    const items = WATERMARK_POSITIONS.map((position): MenuItem => {
      const [x, y] = PRESET_CENTERS[position];
      const shape = {
        ...tool,
        start: { x: x - PRESET_RADIUS, y: y - PRESET_RADIUS },
        end: { x: x + PRESET_RADIUS, y: y + PRESET_RADIUS },
      };
      return { label: t(`common.positions.${position}`), icon: KIND_ICONS[tool.kind], onPress: () => addShape(shape) };
    });
    showMenu(t("markup.addShape"), items);
  }

  const footer = (
    <>
      <PillGroup
        label={t("markup.shape")}
        options={MARKUP_KINDS.map((kind) => ({
          value: kind,
          icon: KIND_ICONS[kind],
          label: t(`markup.kinds.${kind}`),
        }))}
        value={tool.kind}
        onChange={(kind) => setTool({ ...tool, kind })}
      />
      <View className="flex-row items-center gap-3">
        <View role="radiogroup" aria-label={t("markup.color")} className="flex-row">
          {MARKUP_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`markup.colors.${color}`)}
              aria-checked={color === tool.color}
              className={mergeClassNames(
                "size-11 rounded-full border-2 p-1",
                color === tool.color ? "border-foreground" : "border-transparent",
              )}
              onPress={() => setTool({ ...tool, color })}
            >
              <View
                className="flex-1 rounded-full border border-outline"
                style={{ backgroundColor: MARKUP_PALETTE[color].stroke }}
              />
            </Touchable>
          ))}
        </View>
        <View className="flex-1">
          <DoneButton />
        </View>
      </View>
    </>
  );

  return (
    <StackScreen
      title={t("markup.title")}
      subtitle={isolateLeftToRight(photoNumber)}
      footer={footer}
      headerActions={
        <>
          <IconButton icon="add" label={t("markup.addShape")} onPress={openPresetMenu} />
          <IconButton
            icon="arrow-undo-outline"
            label={t("common.undo")}
            disabled={shapes.length === 0}
            onPress={() => setEntries([photo.id], { shapes: shapes.slice(0, -1) })}
          />
        </>
      }
    >
      {/* A stroke must not start iOS's swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View className="flex-1 items-center justify-center bg-black" onLayout={onLayout}>
        {size && (
          <MarkupCanvas
            photo={photo}
            size={scaleToFit(photo, size)}
            shapes={shapes}
            tool={tool}
            onAddShape={addShape}
          />
        )}
      </View>
      <AppText variant="footnote" tone="muted" align="center" maxFontSizeMultiplier={1.3} className="px-4 py-2">
        {t("markup.hint")}
      </AppText>
    </StackScreen>
  );
}
