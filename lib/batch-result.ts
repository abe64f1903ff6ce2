import { t } from "i18next";
import type { BatchResult } from "@/services/photos/run-batch";
import { describeSkippedItems } from "./error-messages";
import { showDialog } from "./overlays";
import { showToast } from "./toast";

/** Shows a toast if nothing was skipped, and otherwise a dialog that names each skipped item. */
export async function showBatchResult(
  { succeededCount, skippedItems }: BatchResult,
  successMessage: string,
): Promise<void> {
  if (skippedItems.length > 0) {
    await showDialog({
      title: t("common.skipped", { count: skippedItems.length }),
      message: succeededCount > 0 ? successMessage : undefined,
      details: describeSkippedItems(skippedItems),
    });
  } else if (succeededCount > 0) {
    showToast(successMessage);
  }
}
