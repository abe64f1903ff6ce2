import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SegmentedBar } from "@/components/ui/segmented-bar";
import { useFormatters } from "@/hooks/use-formatters";

interface UsageSummaryProps {
  label: string;
  bytes: number;
  freeBytes: number;
  segments: number[];
  barTotal: number;
  children?: ReactNode;
}

export function UsageSummary({ label, bytes, freeBytes, segments, barTotal, children }: UsageSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-end justify-between gap-x-4">
        <View className="max-w-full">
          <AppText variant="footnote" tone="muted">
            {label}
          </AppText>
          <AppText testID="usage-total" variant="display">
            {formatBytes(bytes)}
          </AppText>
        </View>
        <AppText variant="footnote" tone="muted" className="max-w-full pb-1.5">
          {t("storage.free", { size: formatBytes(freeBytes) })}
        </AppText>
      </View>
      <SegmentedBar values={segments} total={barTotal} />
      {children}
    </Card>
  );
}
