import { expect, it } from "vitest";
import { createPhotoRecord } from "@/models/photo";
import { collectReportPhotoIds, getDefaultSelection, getMatchKind } from "./default-selection";

const KEEPER = createPhotoRecord(
  {
    id: "keeper",
    storage: "library",
    width: 4000,
    height: 3000,
    sha256: "a",
    takenAt: "2026-05-12T09:00:00.250-06:00",
  },
  "2026-05-13T10:00:00Z",
);
const EXACT_COPY = { ...KEEPER, id: "copy" };
const SMALLER_COPY = { ...EXACT_COPY, sha256: "b", width: 800, height: 600 };
const RETAKE = { ...EXACT_COPY, sha256: "c", takenAt: "2026-05-12T09:02:00.000-06:00" };

function isSelected(photo, { keeper = KEEPER, reportPhotoIds = new Set(), includesSimilar = false } = {}) {
  return getDefaultSelection([keeper, photo], keeper, reportPhotoIds, { includesSimilar }).includes(photo);
}

it.each([
  ["the same bytes", "exact", EXACT_COPY],
  ["a resized copy", "smaller", SMALLER_COPY],
  ["a resized copy without a time", "smaller", { ...SMALLER_COPY, takenAt: null }],
  ["a resized copy without subseconds", "smaller", { ...SMALLER_COPY, takenAt: "2026-05-12T09:00:00-06:00" }],
  ["a retake", "similar", RETAKE],
  ["a smaller retake", "similar", { ...SMALLER_COPY, takenAt: RETAKE.takenAt }],
  ["a smaller frame from the same second", "similar", { ...SMALLER_COPY, takenAt: "2026-05-12T09:00:00.780-06:00" }],
  ["a crop", "similar", { ...SMALLER_COPY, height: 560 }],
])("labels %s as %s, and selects it unless it is only similar", (_, kind, photo) => {
  expect(getMatchKind(photo, KEEPER)).toBe(kind);
  expect(isSelected(photo)).toBe(kind !== "similar");
});

it.each([
  { caption: "Hail" },
  { description: "Hail" },
  { notes: "Hail" },
  { tags: ["hail"] },
  { stampId: "stamp" },
  { sourcePhotoId: "keeper" },
])("does not select a copy with %j", (fields) => {
  expect(isSelected({ ...EXACT_COPY, ...fields }, { includesSimilar: true })).toBe(false);
});

it.each([
  ["a private copy", { storage: "private" }],
  ["a watermarked copy", { sourcePhotoId: "other" }],
  ["a plain wall", { phash: "0000000000000100" }],
  ["missing the capture time", { takenAt: null }],
])("does not select a photo whose keeper is %s", (_, fields) => {
  expect(isSelected(SMALLER_COPY, { keeper: { ...KEEPER, ...fields } })).toBe(false);
});

it.each([
  ["a draft", new Map([["report", { photoOrder: ["copy"] }]]), new Map()],
  ["a finished PDF", new Map(), new Map([["revision", { photoNumbers: { copy: "1" } }]])],
])("does not select a copy that is in %s", (_, reports, revisions) => {
  expect(isSelected(EXACT_COPY, { reportPhotoIds: collectReportPhotoIds(reports, revisions) })).toBe(false);
});

it("selects similar photos on request, but not the keeper", () => {
  expect(getDefaultSelection([KEEPER, RETAKE], KEEPER, new Set(), { includesSimilar: true })).toEqual([RETAKE]);
});
