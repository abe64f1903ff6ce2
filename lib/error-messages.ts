import { t } from "i18next";
import { AppError, type SkippedItem } from "@/models/app-error";
import { AbortError } from "@/utils/job";
import { type DialogRequest, showDialog } from "./overlays";

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? t(error.code, { replace: error.values }) : t("common.errors.unexpected");
}

export async function showError(error: unknown): Promise<void> {
  if (error instanceof AbortError) {
    return;
  }
  if (!(error instanceof AppError)) {
    console.warn(error);
  }
  await showDialog({ title: getErrorMessage(error) });
}

export function describeSkippedItems(items: readonly SkippedItem[]): DialogRequest<never>["details"] {
  return items.map(({ name, error }) => ({ title: name, subtitle: getErrorMessage(error) }));
}
