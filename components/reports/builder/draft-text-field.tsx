import type { ReactNode } from "react";
import { useStore } from "zustand";
import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { useDraftEditor } from "@/hooks/use-draft-editor";
import { useStores } from "@/lib/app-context";
import { REPORT_TEXT_LIMITS, type ReportTextField } from "@/services/reports/report-limits";

/** Subscribes to its own field, so that typing a caption does not render it. */
export function DraftTextField({
  reportId,
  field,
  ...fieldProps
}: { reportId: string; field: ReportTextField } & Omit<TextFieldProps, "value">): ReactNode {
  const { setFields } = useDraftEditor(reportId);
  const value = useStore(useStores().reportStore, (reports) => reports.get(reportId)?.[field] ?? "");
  const limit = REPORT_TEXT_LIMITS[field];
  return (
    <TextField
      value={value}
      limit={limit}
      multiline={limit.maxLineCount > 1}
      onChangeText={(text) => setFields({ [field]: text })}
      {...fieldProps}
    />
  );
}
