import { useQuery } from "@tanstack/react-query";
import { sum, sumBy } from "lodash-es";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow } from "@/components/ui/list-row";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Section } from "@/components/ui/section";
import { LegendDot, SegmentedBar } from "@/components/ui/segmented-bar";
import { TabScrollView } from "@/components/ui/tab-screen";
import { useFolders } from "@/hooks/use-folders";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/lib/app-context";
import type { PhotoTotals } from "@/services/storage/storage-reporter";
import { UsageSummary } from "./usage-summary";

const STORAGE_PARTS = ["photos", "reports", "vault", "cache", "other"] as const;

function PhotoBars({
  label,
  totals,
  getName,
}: {
  label: string;
  totals: PhotoTotals[];
  getName: (key: string) => string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const totalBytes = sumBy(totals, "bytes");
  return (
    totals.length > 0 && (
      <Section label={label}>
        {totals.map(({ key, photoCount, bytes }) => (
          <View key={key}>
            <ListRow
              title={getName(key)}
              value={`${formatBytes(bytes)} · ${t("common.photoCount", { count: photoCount })}`}
            />
            <SegmentedBar values={[bytes]} total={totalBytes} className="mx-4 -mt-1 mb-3 h-1.5" />
          </View>
        ))}
      </Section>
    )
  );
}

export function StorageTab(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { storageReporter } = useServices();
  const folders = useFolders();
  const storageQuery = useQuery({ queryKey: ["storage"], queryFn: storageReporter.measureStorage, gcTime: 0 });

  if (!storageQuery.data) {
    return (
      <TabScrollView>
        <QueryFallback query={storageQuery} />
      </TabScrollView>
    );
  }
  const { usedBytes, totalBytes, freeBytes, byFolder, byFormat } = storageQuery.data;
  const segments = STORAGE_PARTS.map((part) => usedBytes[part]);

  return (
    <TabScrollView>
      <UsageSummary
        label={t("storage.used")}
        bytes={sum(segments)}
        freeBytes={freeBytes}
        segments={segments}
        barTotal={totalBytes}
      />
      <Section footnote={t("storage.approximate")}>
        {STORAGE_PARTS.map((part, index) => (
          <ListRow
            key={part}
            leading={<LegendDot index={index} />}
            title={t(`storage.parts.${part}`)}
            value={formatBytes(usedBytes[part])}
          />
        ))}
      </Section>
      <PhotoBars
        label={t("storage.byFolder")}
        totals={byFolder}
        getName={(folderId) => folders.find(({ id }) => id === folderId)?.name ?? t("folders.unfiled")}
      />
      <PhotoBars label={t("storage.byFormat")} totals={byFormat} getName={String} />
    </TabScrollView>
  );
}
