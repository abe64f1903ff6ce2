import { without } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Pill, PillScroller } from "@/components/ui/pill";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useStores } from "@/lib/app-context";
import { showSheet } from "@/lib/overlays";
import { showToast } from "@/lib/toast";
import { insertPhrase, suggestPhrases } from "@/services/reports/caption-phrases";
import type { ReportItem } from "@/services/reports/report-queries";
import { ApplyCaptionSheet } from "./apply-caption-sheet";

interface CaptionToolbarProps {
  reportId: string;
  items: ReportItem[];
  activeItem: ReportItem;
  onNext: () => void;
  onDone: () => void;
}

/** Sits above the keyboard while a caption is being typed. */
export function CaptionToolbar({ reportId, items, activeItem, onNext, onDone }: CaptionToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { setEntries } = useDraftEditor(reportId);
  const { recentPhrases } = useStore(useStores().reportPreferencesStore);
  const { photo, caption } = activeItem;
  const previousCaption = items[items.indexOf(activeItem) - 1]?.caption ?? "";
  // The keyboard would hide a toast, so the button itself offers to restore the text that it replaced.
  const [replacedItem, setReplacedItem] = useState<ReportItem | null>(null);
  const replacedCaption =
    replacedItem?.photo.id === photo.id && caption === previousCaption ? replacedItem.caption : "";
  const phrases = suggestPhrases(recentPhrases, caption);

  function copyPreviousCaption(): void {
    setReplacedItem(activeItem);
    setEntries([photo.id], { caption: previousCaption });
  }

  async function applyToSelection(): Promise<void> {
    const otherItems = without(items, activeItem);
    const photoIds = await showSheet<string[]>((close) => (
      <ApplyCaptionSheet photos={otherItems.map((item) => item.photo)} caption={caption} onClose={close} />
    ));
    if (!photoIds) {
      return;
    }
    const replacedItems = otherItems.filter((item) => photoIds.includes(item.photo.id));
    setEntries(photoIds, { caption });
    showToast(t("builder.captionApplied"), () =>
      replacedItems.forEach((item) => setEntries([item.photo.id], { caption: item.caption })),
    );
  }

  return (
    <View className="-my-2">
      <PillScroller>
        <Pill
          icon="duplicate-outline"
          label={t("builder.applyTo")}
          disabled={!caption || items.length < 2}
          onPress={applyToSelection}
        />
        {phrases.map((phrase) => (
          <Pill
            key={phrase}
            label={phrase}
            className="max-w-52"
            onPress={() => setEntries([photo.id], { caption: insertPhrase(caption, phrase) })}
          />
        ))}
      </PillScroller>
      <View className="flex-row items-center justify-between gap-2 pb-1">
        {replacedCaption ? (
          <Pill
            icon="arrow-undo-outline"
            label={t("common.undo")}
            onPress={() => setEntries([photo.id], { caption: replacedCaption })}
          />
        ) : (
          <Pill
            icon="arrow-up"
            label={t("builder.sameAsPrevious")}
            disabled={!previousCaption || caption === previousCaption}
            className="shrink"
            onPress={copyPreviousCaption}
          />
        )}
        <View className="flex-row">
          <Button variant="plain" isCompact label={t("common.done")} onPress={onDone} />
          {activeItem !== items.at(-1) && (
            <Button isCompact label={t("common.next")} className="px-4" onPress={onNext} />
          )}
        </View>
      </View>
    </View>
  );
}
