import { useTranslation } from "react-i18next";
import type { FileTotals } from "@/models/cache";
import { useFormatters } from "./use-formatters";

export function useFileTotalsFormatter(): (totals: FileTotals) => string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return ({ bytes, fileCount }) => `${formatBytes(bytes)} · ${t("common.fileCount", { count: fileCount })}`;
}
