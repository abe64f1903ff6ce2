import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PhotoImage } from "@/components/photos/photo-image";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/hooks/use-formatters";
import { useReportItems, useRevisions } from "@/hooks/use-report";
import type { ReportActions } from "@/hooks/use-report-actions";
import type { Report } from "@/models/report";
import { getReportName } from "@/services/reports/report-queries";

export function ReportCard({ report, actions }: { report: Report; actions: ReportActions }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const items = useReportItems(report);
  const [revision] = useRevisions(report.id);
  const name = getReportName(report) || t("pdf.photoReport");
  const facts = revision
    ? [t("reports.pageCount", { count: revision.pageCount }), formatBytes(revision.bytes)]
    : [t("common.photoCount", { count: items.length })];

  return (
    <Card className="mb-3 flex-row items-center pe-1">
      <Touchable className="flex-1 flex-row items-center gap-3 py-3 ps-3" onPress={() => actions.openReport(report)}>
        <View aria-hidden className="size-18 overflow-hidden rounded-xl bg-fill">
          {items[0] ? (
            <PhotoImage photo={items[0].photo} />
          ) : (
            <View className="m-auto">
              <AppIcon name="document-text-outline" tone="muted" />
            </View>
          )}
        </View>
        <View className="flex-1 gap-1">
          <AppText variant="headline" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="footnote" tone="muted">
            {[...facts, formatDate(Date.parse(revision?.createdAt ?? report.updatedAt))].join(" · ")}
          </AppText>
          <View className="flex-row flex-wrap gap-1">
            {revision ? (
              <Badge icon="document-text" label={t("reports.revision", { revisionNumber: revision.revisionNumber })} />
            ) : (
              <Badge tone="muted" label={t("reports.draft")} />
            )}
            {revision && report.updatedAt > revision.createdAt && (
              <Badge tone="muted" label={t("reports.editedSince")} />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={t("common.actionsFor", { name })}
        onPress={() => actions.openMenu(report, name)}
      />
    </Card>
  );
}
