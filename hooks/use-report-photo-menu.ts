import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useStores } from "@/lib/app-context";
import { promptForText, showMenu } from "@/lib/overlays";
import { showToast } from "@/lib/toast";
import { AppError } from "@/models/app-error";
import type { Photo } from "@/models/photo";
import { normalizeName } from "@/services/naming/photo-names";
import { validateText } from "@/services/naming/text-limits";
import { requireReport } from "@/services/reports/report-draft-service";
import { excludePhotos, movePhoto, restorePhoto, setHeading } from "@/services/reports/report-edits";
import { REPORT_TEXT_LIMITS } from "@/services/reports/report-limits";
import { findSectionHeadings, getReportPhotos } from "@/services/reports/report-queries";
import { normalizeDigits } from "@/utils/digits";
import { getIds } from "@/utils/get-ids";
import { useDraftEditor } from "./use-draft-editor";

function parsePosition(text: string): number {
  return Number(normalizeDigits(text));
}

/** Returns a function that opens the menu of one photo in the builder. */
export function useReportPhotoMenu(reportId: string): (photo: Photo) => void {
  const { t } = useTranslation();
  const { photoStore, reportStore } = useStores();
  const { editDraft } = useDraftEditor(reportId);

  async function editHeading(photo: Photo, currentHeading: string | undefined): Promise<void> {
    const heading = await promptForText({
      title: t("builder.heading"),
      label: t("builder.headingLabel"),
      initialValue: currentHeading,
      submitLabel: t("common.save"),
      maxLength: REPORT_TEXT_LIMITS.heading.maxLength,
      validate: (text) => validateText(text, REPORT_TEXT_LIMITS.heading),
    });
    if (heading !== undefined) {
      editDraft((draft) => setHeading(draft, photo.id, normalizeName(heading), photoStore.getState()));
    }
  }

  async function moveToPosition(photo: Photo, photos: Photo[]): Promise<void> {
    const findTarget = (text = ""): Photo | undefined => photos[parsePosition(text) - 1];
    const rangeError = new AppError("reports.errors.invalidPosition", `position must be from 1 to ${photos.length}`, {
      values: { max: photos.length },
    });
    const target = findTarget(
      await promptForText({
        title: t("builder.moveToPosition"),
        label: t("builder.position"),
        initialValue: String(getIds(photos).indexOf(photo.id) + 1),
        inputMode: "numeric",
        submitLabel: t("common.move"),
        validate: (text) => (findTarget(text) ? null : rangeError),
      }),
    );
    if (target) {
      editDraft((draft) => movePhoto(draft, photo.id, draft.photoOrder.indexOf(target.id)));
    }
  }

  function excludePhoto(photo: Photo, orderIndex: number): void {
    editDraft((draft) => excludePhotos(draft, [photo.id]));
    showToast(t("builder.leftOut"), () => editDraft((draft) => restorePhoto(draft, photo.id, orderIndex)));
  }

  return (photo) => {
    // Read on demand, so that this function keeps its identity and the rows do not render on each keystroke.
    const report = requireReport(reportStore, reportId);
    const photos = photoStore.getState();
    showMenu(photo.displayName, [
      {
        label: t("markup.title"),
        icon: "brush-outline",
        onPress: () => router.navigate(`/report/${reportId}/markup?photoId=${photo.id}`),
      },
      {
        label: t("builder.heading"),
        icon: "bookmark-outline",
        onPress: () => editHeading(photo, findSectionHeadings(report, (id) => photos.has(id)).get(photo.id)),
      },
      {
        label: t("builder.moveToPosition"),
        icon: "swap-vertical",
        onPress: () => moveToPosition(photo, getReportPhotos(report, photos)),
      },
      {
        label: t("builder.leaveOut"),
        icon: "remove-circle-outline",
        onPress: () => excludePhoto(photo, report.photoOrder.indexOf(photo.id)),
      },
    ]);
  };
}
