import { useStore } from "zustand";
import { usePlatform, useStores } from "@/lib/app-context";
import type { PaperSize, Report, ReportRevision } from "@/models/report";
import { resolvePaperSize } from "@/services/reports/layout/paper";
import { getReportItems, listRevisions, type ReportItem } from "@/services/reports/report-queries";
import { usePhotos } from "./use-photos";

export function useReportItems(report: Report): ReportItem[] {
  return getReportItems(report, useStore(useStores().reportStore), usePhotos());
}

/** Newest first. */
export function useRevisions(reportId: string): ReportRevision[] {
  return listRevisions(useStore(useStores().revisionStore), reportId);
}

export function usePaperSize(report: Report): PaperSize {
  return resolvePaperSize(report.options.paperSize, usePlatform().deviceLocale.getRegionCode());
}
