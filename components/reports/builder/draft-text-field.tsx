import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import type { Report } from "@/models/report";
import { REPORT_TEXT_LIMITS, type ReportTextField } from "@/services/reports/report-limits";

export function DraftTextField({
  report,
  field,
  ...fieldProps
}: { report: Report; field: ReportTextField } & Omit<TextFieldProps, "value">): ReactNode {
  const { setFields } = useDraftEditor(report.id);
  const limit = REPORT_TEXT_LIMITS[field];
  return (
    <TextField
      value={report[field]}
      limit={limit}
      multiline={limit.maxLineCount > 1}
      onChangeText={(text) => setFields({ [field]: text })}
      {...fieldProps}
    />
  );
}
