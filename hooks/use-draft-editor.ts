import { useServices } from "@/lib/app-context";
import { showError } from "@/lib/error-messages";
import type { Report, ReportEntry, ReportOptions } from "@/models/report";
import { updateEntries } from "@/services/reports/report-edits";

export interface DraftEditor {
  editDraft: (edit: (report: Report) => Report) => void;
  setFields: (fields: Partial<Report>) => void;
  setEntries: (photoIds: readonly string[], changes: Partial<ReportEntry>) => void;
  setOptions: (changes: Partial<ReportOptions>) => void;
}

function runEdit(edit: () => void): void {
  try {
    edit();
  } catch (error) {
    void showError(error);
  }
}

/** Each edit is synchronous, as a controlled text field requires. */
export function useDraftEditor(reportId: string): DraftEditor {
  const { reportDraftService } = useServices();
  const editDraft: DraftEditor["editDraft"] = (edit) => runEdit(() => reportDraftService.updateDraft(reportId, edit));
  return {
    editDraft,
    setFields: (fields) => editDraft((report) => ({ ...report, ...fields })),
    setEntries: (photoIds, changes) => editDraft((report) => updateEntries(report, photoIds, changes)),
    setOptions: (changes) => runEdit(() => reportDraftService.updateOptions(reportId, changes)),
  };
}
