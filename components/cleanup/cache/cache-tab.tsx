import { sumBy, xor } from "lodash-es";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UsageSummary } from "@/components/cleanup/usage-summary";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Section } from "@/components/ui/section";
import { TabScrollView } from "@/components/ui/tab-screen";
import { useCacheUsage } from "@/hooks/use-cache-usage";
import { useFileTotalsFormatter } from "@/hooks/use-file-totals-formatter";
import { useFormatters } from "@/hooks/use-formatters";
import { CACHE_KINDS, type CacheKind } from "@/models/cache";
import { AutomaticCleaningSection } from "./automatic-cleaning-section";
import { BiggerSavings } from "./bigger-savings";
import { CacheKindRow } from "./cache-kind-row";
import { LastClearResult } from "./last-clear-result";

export function CacheTab({ onOpenDuplicates }: { onOpenDuplicates: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const formatTotals = useFileTotalsFormatter();
  const { usageQuery, clearCache } = useCacheUsage();
  const [selectedKinds, setSelectedKinds] = useState<readonly CacheKind[]>(CACHE_KINDS);
  // A deferred value renders in time slices. In one piece, the first render is the longest stall of this tab.
  const usage = useDeferredValue(usageQuery.data);

  if (!usage) {
    return (
      <TabScrollView>
        <QueryFallback query={usageQuery} />
      </TabScrollView>
    );
  }
  const selectedUsages = usage.kinds.filter(({ kind }) => selectedKinds.includes(kind));
  const clearLabel =
    selectedKinds.length === CACHE_KINDS.length
      ? t("cache.clear")
      : t("cache.clearSelected", { size: formatBytes(sumBy(selectedUsages, "bytes")) });

  return (
    <TabScrollView
      footer={
        <Button
          icon="sparkles"
          label={clearLabel}
          disabled={sumBy(selectedUsages, "fileCount") === 0}
          onPress={() => clearCache.run(selectedKinds)}
        />
      }
    >
      <UsageSummary
        label={t("cache.total")}
        bytes={usage.total.bytes}
        freeBytes={usage.freeBytes}
        segments={usage.kinds.map((kind) => kind.bytes)}
        barTotal={usage.total.bytes}
      >
        <View className="flex-row gap-2">
          <AppIcon name="shield-checkmark" size={18} />
          <AppText variant="footnote" tone="muted" className="flex-1">
            {t("cache.safety")}
          </AppText>
        </View>
      </UsageSummary>
      <LastClearResult onRetry={clearCache.run} />
      <Section
        label={t("cache.contents")}
        footnote={
          usage.system.fileCount > 0 ? t("cache.systemFiles", { totals: formatTotals(usage.system) }) : undefined
        }
      >
        {usage.kinds.map((kindUsage) => (
          <CacheKindRow
            key={kindUsage.kind}
            usage={kindUsage}
            measuredAt={usage.measuredAt}
            isSelected={selectedKinds.includes(kindUsage.kind)}
            onToggle={() => setSelectedKinds(xor(selectedKinds, [kindUsage.kind]))}
          />
        ))}
      </Section>
      <BiggerSavings onOpenDuplicates={onOpenDuplicates} onSpaceFreed={usageQuery.refetch} />
      <AutomaticCleaningSection />
    </TabScrollView>
  );
}
