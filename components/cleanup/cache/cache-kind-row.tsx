import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { CheckMark } from "@/components/ui/check-mark";
import { IconButton } from "@/components/ui/icon-button";
import { LegendDot } from "@/components/ui/segmented-bar";
import { Touchable } from "@/components/ui/touchable";
import { useFileTotalsFormatter } from "@/hooks/use-file-totals-formatter";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/lib/app-context";
import { CACHE_KINDS } from "@/models/cache";
import type { KindUsage } from "@/services/cache/cache-usage";
import type { CacheFile } from "@/services/cache/scan-cache";
import { parseOwnerId } from "@/services/temp-files/cache-layout";

interface CacheKindRowProps {
  usage: KindUsage;
  measuredAt: number;
  isSelected: boolean;
  onToggle: () => void;
}

function CacheFileRow({ file, measuredAt }: { file: CacheFile; measuredAt: number }): ReactNode {
  const { formatAge, formatBytes } = useFormatters();
  const fileName = file.path.slice(file.path.lastIndexOf("/") + 1);
  const photoName = useStore(useStores().photoStore, (photos) => photos.get(parseOwnerId(fileName))?.displayName);
  return (
    <View className="flex-row justify-between gap-3">
      <AppText variant="footnote" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
        {photoName ?? fileName}
      </AppText>
      <AppText
        variant="footnote"
        tone="muted"
        className="max-w-2/3"
      >{`${formatBytes(file.bytes)} · ${formatAge(measuredAt - file.modifiedAt)}`}</AppText>
    </View>
  );
}

export function CacheKindRow({ usage, measuredAt, isSelected, onToggle }: CacheKindRowProps): ReactNode {
  const { t } = useTranslation();
  const formatTotals = useFileTotalsFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = t(`cache.kinds.${usage.kind}`);
  const hasFiles = usage.fileCount > 0;

  return (
    <View>
      <View className="flex-row items-center pe-1">
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          className="flex-1 flex-row items-center gap-3 py-3 ps-4 pe-1"
          onPress={onToggle}
        >
          <CheckMark isChecked={isSelected} />
          <View className="flex-1 gap-0.5">
            <AppText>{name}</AppText>
            <View className="flex-row items-center gap-1.5">
              <LegendDot index={CACHE_KINDS.indexOf(usage.kind)} />
              <AppText variant="footnote" className="shrink font-semibold">
                {formatTotals(usage)}
              </AppText>
            </View>
            <AppText variant="footnote" tone="muted">
              {t(`cache.costs.${usage.kind}`)}
            </AppText>
          </View>
        </Touchable>
        {hasFiles && (
          <IconButton
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            tone="muted"
            aria-expanded={isExpanded}
            label={`${t("cache.largestFiles")}: ${name}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {hasFiles && isExpanded && (
        <View className="mx-4 mb-3 gap-2 rounded-xl bg-background p-3">
          <AppText variant="footnote" tone="muted" className="font-semibold">
            {t("cache.largestFiles")}
          </AppText>
          {usage.largestFiles.map((file) => (
            <CacheFileRow key={file.path} file={file} measuredAt={measuredAt} />
          ))}
        </View>
      )}
    </View>
  );
}
