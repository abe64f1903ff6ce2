import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAppDependencies } from "@/lib/app-context";
import { describeSkippedItems } from "@/lib/error-messages";
import { confirmAction } from "@/lib/overlays";
import { createReportLocale } from "@/lib/report-locale";
import type { ReportRevision } from "@/models/report";
import { UnusablePhotosError } from "@/services/reports/images/prepare-images";
import { findRenumberedPhotos, listRevisions } from "@/services/reports/report-queries";
import { isolateLeftToRight } from "@/utils/text";
import { type Action, useAction } from "./use-action";
import { useJobRunner } from "./use-job-runner";

export function useGenerateReport(reportId: string): Action {
  const { t, i18n } = useTranslation();
  const { platform, services, stores } = useAppDependencies();
  const { reportGenerator } = services;
  const runJob = useJobRunner();

  async function confirmRenumbering(skippedPhotoIds: string[]): Promise<boolean> {
    const items = reportGenerator.getPrintableItems(reportId, skippedPhotoIds);
    const changes = findRenumberedPhotos(items, listRevisions(stores.revisionStore.getState(), reportId)[0]);
    return (
      changes.length === 0 ||
      confirmAction({
        title: t("reports.renumberTitle"),
        message: t("reports.renumberMessage"),
        details: changes.map(({ photo, previousNumber, photoNumber }) => ({
          title: photo.displayName,
          subtitle: isolateLeftToRight(`${previousNumber} → ${photoNumber}`),
        })),
        confirmLabel: t("reports.generateAnyway"),
      })
    );
  }

  async function retryWithoutFailures(error: unknown, skippedPhotoIds: string[]): Promise<ReportRevision | undefined> {
    if (!(error instanceof UnusablePhotosError)) {
      throw error;
    }
    const isConfirmed = await confirmAction({
      title: t("reports.unusableTitle"),
      details: describeSkippedItems(
        error.failures.map((failure) => ({ name: failure.photo.displayName, error: failure.error })),
      ),
      confirmLabel: t("reports.continueWithout"),
    });
    return isConfirmed
      ? generateRevision([...skippedPhotoIds, ...error.failures.map(({ photo }) => photo.id)])
      : undefined;
  }

  async function generateRevision(skippedPhotoIds: string[]): Promise<ReportRevision | undefined> {
    if (!(await confirmRenumbering(skippedPhotoIds))) {
      return undefined;
    }
    const locale = createReportLocale(i18n.language, t);
    return runJob(t("reports.generating"), (options) =>
      reportGenerator.generateReport(reportId, locale, { ...options, skippedPhotoIds }),
    ).catch((error: unknown) => retryWithoutFailures(error, skippedPhotoIds));
  }

  return useAction(async () => {
    const revision = await generateRevision([]);
    if (revision) {
      platform.haptics.playFeedback("success");
      router.navigate({ pathname: "/pdf/[revisionId]", params: { revisionId: revision.id, share: "true" } });
    }
  });
}
