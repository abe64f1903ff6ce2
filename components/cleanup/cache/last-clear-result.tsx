import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useFileTotalsFormatter } from "@/hooks/use-file-totals-formatter";
import { useFormatters } from "@/hooks/use-formatters";
import { useStores } from "@/lib/app-context";
import type { CacheKind } from "@/models/cache";

export function LastClearResult({ onRetry }: { onRetry: (kinds: CacheKind[]) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatTotals = useFileTotalsFormatter();
  const result = useStore(useStores().cacheStore, (state) => state.lastResult);
  if (!result) {
    return null;
  }
  const { freed, inUse, failed, kinds } = result;
  const notes = [
    formatDateTime(Date.parse(result.finishedAt)),
    result.isAutomatic && t("cache.automatic"),
    result.wasCancelled && t("cache.cancelled"),
  ];

  return (
    <Section label={t("cache.lastResult")} footnote={notes.filter(Boolean).join(" · ")}>
      <ListRow icon="checkmark-circle-outline" title={t("cache.freed")} value={formatTotals(freed)} />
      {inUse.fileCount > 0 && <ListRow icon="hourglass-outline" title={t("cache.inUse")} value={formatTotals(inUse)} />}
      {failed.fileCount > 0 && (
        <ListRow icon="alert-circle-outline" title={t("cache.failed")} value={formatTotals(failed)} />
      )}
      {failed.fileCount > 0 && <Button variant="plain" label={t("common.retry")} onPress={() => onRetry(kinds)} />}
    </Section>
  );
}
