import { describe, expect, test } from "vitest";
import {
  excludePhotos,
  includePhotos,
  movePhoto,
  reorderPhotos,
  restorePhoto,
  setHeading,
  updateEntries,
} from "./report-edits";
import { getReportItems } from "./report-queries";

const PHOTO_IDS = ["a", "b", "c", "d"];
const REPORT = { photoOrder: PHOTO_IDS, entries: {}, referenceNumber: "", firstIndex: 1 };
const SECTIONED_REPORT = updateEntries(REPORT, ["b"], { heading: "North" });

function createPhotoMap(photoIds) {
  return new Map(photoIds.map((id) => [id, { id }]));
}

function listHeadings(report, photos = createPhotoMap(PHOTO_IDS)) {
  return getReportItems(report, new Map(), photos).flatMap((item) =>
    item.heading ? `${item.photo.id}: ${item.heading}` : [],
  );
}

describe("order", () => {
  test("movePhoto puts the photo at the index", () => {
    expect(movePhoto(REPORT, "a", 2).photoOrder).toEqual(["b", "c", "a", "d"]);
  });

  test("reorderPhotos keeps the index of a photo that is not listed", () => {
    expect(reorderPhotos(REPORT, ["d", "c", "a"]).photoOrder).toEqual(["d", "b", "c", "a"]);
  });

  test("an included photo takes its default index", () => {
    expect(includePhotos(excludePhotos(REPORT, ["b"]), ["b"], PHOTO_IDS).photoOrder).toEqual(PHOTO_IDS);
  });

  test("an included photo is appended after a manual reorder", () => {
    expect(includePhotos({ ...REPORT, photoOrder: ["c", "a"] }, ["b"], PHOTO_IDS).photoOrder).toEqual(["c", "a", "b"]);
  });
});

describe("a heading", () => {
  test("passes to the next photo when its photo is excluded", () => {
    expect(listHeadings(excludePhotos(SECTIONED_REPORT, ["b"]))).toEqual(["c: North"]);
  });

  test("does not replace the next section's heading", () => {
    const report = updateEntries(SECTIONED_REPORT, ["c"], { heading: "West" });

    expect(listHeadings(excludePhotos(report, ["b"]))).toEqual(["c: West"]);
  });

  test("returns when the exclusion is undone", () => {
    expect(listHeadings(restorePhoto(excludePhotos(SECTIONED_REPORT, ["b"]), "b", 1))).toEqual(["b: North"]);
  });

  test.each([[[["b"], ["c"]]], [[["c"], ["b"]]], [[["b", "c"]]]])(
    "prints once after the inclusions %j",
    (inclusions) => {
      let report = excludePhotos(excludePhotos(SECTIONED_REPORT, ["b"]), ["c"]);
      for (const photoIds of inclusions) {
        report = includePhotos(report, photoIds, PHOTO_IDS);
      }

      expect(listHeadings(report)).toEqual(["b: North"]);
    },
  );

  test("stays with its section when its photo is appended", () => {
    const report = movePhoto(excludePhotos(SECTIONED_REPORT, ["b"]), "d", 0);

    expect(listHeadings(includePhotos(report, ["b"], PHOTO_IDS))).toEqual(["c: North"]);
  });

  test("survives excluding and including every photo", () => {
    const report = excludePhotos(SECTIONED_REPORT, PHOTO_IDS);

    expect(listHeadings(includePhotos(report, PHOTO_IDS, PHOTO_IDS))).toEqual(["b: North"]);
  });

  test("passes to the next photo when its photo is deleted", () => {
    expect(listHeadings(SECTIONED_REPORT, createPhotoMap(["a", "c"]))).toEqual(["c: North"]);
  });

  test("can be removed after its photo is deleted", () => {
    const photos = createPhotoMap(["a", "c"]);

    expect(listHeadings(setHeading(SECTIONED_REPORT, "c", "", photos), photos)).toEqual([]);
  });
});
