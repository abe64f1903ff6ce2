import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { Report } from "@/models/report";
import { DraftTextField } from "./draft-text-field";

export function ReportForm({ report, onFieldFocus }: { report: Report; onFieldFocus: () => void }): ReactNode {
  const { t } = useTranslation();
  const fieldProps = { report, onFocus: onFieldFocus };
  return (
    <View className="gap-3">
      <DraftTextField {...fieldProps} field="title" label={t("builder.reportTitle")} />
      <DraftTextField
        {...fieldProps}
        field="referenceNumber"
        label={t("builder.reference")}
        placeholder={t("builder.referenceHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DraftTextField {...fieldProps} field="description" label={t("photos.fields.description")} className="min-h-16" />
      <RowGroup>
        <ListRow
          hasChevron
          icon="briefcase-outline"
          title={t("builder.jobDetails")}
          value={report.client}
          onPress={() => router.navigate(`/report/${report.id}/details`)}
        />
        <ListRow
          hasChevron
          icon="options-outline"
          title={t("builder.options")}
          value={t(`reports.qualities.${report.options.quality}`)}
          onPress={() => router.navigate(`/report/${report.id}/options`)}
        />
      </RowGroup>
    </View>
  );
}
