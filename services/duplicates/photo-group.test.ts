import { expect, it } from "vitest";
import { createPhotoGroups, sortByKeeperPriority } from "./photo-group";

const PHOTO = { width: 400, height: 300, takenAt: "2026-03-01T10:00:00Z", sourcePhotoId: null, storage: "library" };
const LATER_TIME = "2026-03-01T11:00:00Z";

it.each([
  ["more pixels to an earlier date", { width: 350, height: 350, takenAt: LATER_TIME }, {}],
  ["an earlier date to an original", { sourcePhotoId: "source" }, { takenAt: LATER_TIME }],
  ["the earlier instant across UTC offsets", { takenAt: "2026-03-01T12:00:00+05:00" }, {}],
  ["any capture time to none", {}, { takenAt: null }],
  ["a private original to a library copy", { storage: "private" }, { sourcePhotoId: "source" }],
  ["a library photo when neither has a capture time", { takenAt: null }, { takenAt: null, storage: "private" }],
  ["the lower id on a full tie", { id: "1" }, { id: "2" }],
])("prefers %s", (_, keeperFields, otherFields) => {
  const keeper = { ...PHOTO, id: "b", ...keeperFields };
  const other = { ...PHOTO, id: "a", ...otherFields };
  expect(sortByKeeperPriority([keeper, other])).toEqual([keeper, other]);
  expect(sortByKeeperPriority([other, keeper])).toEqual([keeper, other]);
});

it("makes no group of a single photo", () => {
  expect(createPhotoGroups([[PHOTO]])).toEqual([]);
});
