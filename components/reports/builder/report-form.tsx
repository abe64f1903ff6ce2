import { router } from "expo-router";
import { type ComponentProps, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, type TextInput, View } from "react-native";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import type { Report } from "@/models/report";
import { DraftTextField } from "./draft-text-field";
import { NewerPhotosNotice } from "./newer-photos-notice";

/** The list's top padding and a margin under the field. */
const FIELD_MARGIN = 12;

interface ReportFormProps {
  report: Report;
  /** `fieldBottom` is measured from the top of the list. */
  onFieldFocus: (fieldBottom: number) => void;
}

function FormField({
  onFieldFocus,
  ...fieldProps
}: Pick<ReportFormProps, "onFieldFocus"> & ComponentProps<typeof DraftTextField>): ReactNode {
  const bottomRef = useRef(0);
  const inputRef = useRef<TextInput>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    bottomRef.current = layout.y + layout.height + FIELD_MARGIN;
    if (inputRef.current?.isFocused()) {
      onFieldFocus(bottomRef.current);
    }
  }

  return (
    <View onLayout={handleLayout}>
      <DraftTextField {...fieldProps} ref={inputRef} onFocus={() => onFieldFocus(bottomRef.current)} />
    </View>
  );
}

export function ReportForm({ report, onFieldFocus }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const fieldProps = { reportId: report.id, onFieldFocus };
  return (
    <View className="gap-3">
      <NewerPhotosNotice report={report} />
      <FormField {...fieldProps} field="title" label={t("builder.reportTitle")} />
      <FormField
        {...fieldProps}
        field="referenceNumber"
        label={t("builder.reference")}
        placeholder={t("builder.referenceHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField {...fieldProps} field="description" label={t("photos.fields.description")} className="min-h-16" />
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
