import { chunk, difference, maxBy, pick, uniq } from "lodash-es";
import { AppError } from "@/models/app-error";
import type { Report, ReportOptions } from "@/models/report";
import type { Platform } from "@/platform/platform";
import { normalizeText, validateText } from "@/services/naming/text-limits";
import { excludeCopies, getFolderPhotos, sortPhotosByTime } from "@/services/photos/photo-queries";
import type { FeatureGuard } from "@/services/tiers/entitlement-service";
import type { Stores } from "@/store/stores";
import { getIds } from "@/utils/get-ids";
import { excludePhotos } from "./report-edits";
import { MAX_REPORT_PHOTOS, REPORT_TEXT_LIMITS } from "./report-limits";
import { getFirstIndex, getReportPhotos } from "./report-queries";

const RECENT_PHRASE_COUNT = 12;
/** Android cannot read back a stored value of about 2 MB. */
const MAX_DRAFT_BYTES = 950_000;

export interface ReportDraftService {
  /** The folder's most recently edited report that has no PDF yet. */
  findOpenDraft(folderId: string): Report | undefined;
  /** Without `photoIds`, the draft has each of the folder's photos once, without its copies. */
  createDraft(folderId: string, photoIds?: readonly string[]): Report;
  updateDraft(reportId: string, edit: (report: Report) => Report): void;
  /** The options also become the defaults of the next report. */
  updateOptions(reportId: string, changes: Partial<ReportOptions>): void;
  addRecentPhrase(caption: string): void;
  duplicateReport(reportId: string): Report;
  /** Keeps the first 200 photos and moves the rest into further drafts whose numbers run on. */
  splitDraft(reportId: string, formatPartTitle: (title: string, partNumber: number) => string): Report[];
}

interface Dependencies
  extends
    Pick<Platform, "clock" | "cryptography">,
    Pick<Stores, "folderStore" | "photoStore" | "reportPreferencesStore" | "reportStore"> {
  entitlementService: FeatureGuard;
}

export function requireReport(reportStore: Stores["reportStore"], reportId: string): Report {
  const report = reportStore.getRecord(reportId);
  if (!report) {
    throw new AppError("reports.errors.notFound", `No report has the id ${reportId}`);
  }
  return report;
}

function assertStorable(report: Report): void {
  const json = JSON.stringify(report);
  // A UTF-16 code unit encodes to at most three bytes, so a short draft needs no encoding pass.
  if (json.length * 3 > MAX_DRAFT_BYTES && new TextEncoder().encode(json).length > MAX_DRAFT_BYTES) {
    throw new AppError("reports.errors.draftTooLarge", `Report ${report.id} exceeds ${MAX_DRAFT_BYTES} bytes`);
  }
}

export function createReportDraftService({
  clock,
  cryptography,
  folderStore,
  photoStore,
  reportPreferencesStore,
  reportStore,
  entitlementService,
}: Dependencies): ReportDraftService {
  function getTimestamp(): string {
    return new Date(clock.getCurrentTime()).toISOString();
  }

  function createIdentity(): Pick<Report, "id" | "pdfPath" | "createdAt" | "updatedAt"> {
    return { id: cryptography.createUuid(), pdfPath: null, createdAt: getTimestamp(), updatedAt: getTimestamp() };
  }

  /** Every change to a draft passes through here. */
  function saveDrafts(reports: Report[]): void {
    entitlementService.assertFeatureAccess("reports");
    reports.forEach(assertStorable);
    reportStore.putRecords(reports);
  }

  function updateDraft(reportId: string, edit: (report: Report) => Report): void {
    saveDrafts([{ ...edit(requireReport(reportStore, reportId)), updatedAt: getTimestamp() }]);
  }

  return {
    updateDraft,
    findOpenDraft: (folderId) =>
      maxBy(
        reportStore.listRecords().filter((report) => report.folderId === folderId && !report.pdfPath),
        "updatedAt",
      ),
    createDraft(folderId, photoIds) {
      const photos = photoIds
        ? photoStore.getRecords(photoIds)
        : excludeCopies(getFolderPhotos(photoStore.getState(), folderId));
      const report: Report = {
        ...createIdentity(),
        folderId,
        title: folderStore.getRecord(folderId)?.name ?? "",
        description: "",
        referenceNumber: "",
        photoOrder: getIds(sortPhotosByTime(photos)),
        client: "",
        address: "",
        jobDate: null,
        entries: {},
        options: reportPreferencesStore.getState().options,
        previousPartId: null,
        firstIndex: 1,
      };
      saveDrafts([report]);
      return report;
    },
    updateOptions(reportId, changes) {
      const options = { ...requireReport(reportStore, reportId).options, ...changes };
      updateDraft(reportId, (report) => ({ ...report, options }));
      reportPreferencesStore.updateState({ options });
    },
    addRecentPhrase(caption) {
      const phrase = normalizeText(caption);
      if (phrase && !validateText(phrase, REPORT_TEXT_LIMITS.caption)) {
        const recentPhrases = uniq([phrase, ...reportPreferencesStore.getState().recentPhrases]);
        reportPreferencesStore.updateState({ recentPhrases: recentPhrases.slice(0, RECENT_PHRASE_COUNT) });
      }
    },
    duplicateReport(reportId) {
      const report = requireReport(reportStore, reportId);
      const firstIndex = getFirstIndex(report, reportStore.getState(), photoStore.getState());
      const copy = { ...report, ...createIdentity(), previousPartId: null, firstIndex };
      saveDrafts([copy]);
      return copy;
    },
    splitDraft(reportId, formatPartTitle) {
      const report = requireReport(reportStore, reportId);
      const photoIds = getIds(getReportPhotos(report, photoStore.getState()));
      const parts: Report[] = [];
      for (const photoOrder of chunk(photoIds, MAX_REPORT_PHOTOS)) {
        const previousPart = parts.at(-1);
        const part = {
          ...excludePhotos(report, difference(report.photoOrder, photoOrder)),
          title: formatPartTitle(report.title, parts.length + 1),
        };
        parts.push(
          previousPart
            ? { ...part, ...createIdentity(), previousPartId: previousPart.id, entries: pick(part.entries, photoOrder) }
            : part,
        );
      }
      const followingParts = reportStore.listRecords().filter((other) => other.previousPartId === reportId);
      saveDrafts([
        ...parts,
        ...followingParts.map((part) => ({ ...part, previousPartId: parts.at(-1)?.id ?? reportId })),
      ]);
      return parts;
    },
  };
}
