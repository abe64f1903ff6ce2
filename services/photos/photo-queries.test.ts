import { expect, it } from "vitest";
import { createPhotoMap } from "@/test/photo-records";
import { getIds } from "@/utils/get-ids";
import { getFolderPhotos, sortPhotosByName, sortPhotosByTime } from "./photo-queries";

it("sorts by the instant of capture across UTC offsets", () => {
  const photos = createPhotoMap([{ takenAt: "2026-05-12T09:00:00-06:00" }, { takenAt: "2026-05-12T12:00:00+02:00" }]);
  expect(getIds(sortPhotosByTime([...photos.values()]))).toEqual(["1", "0"]);
});

it.each([sortPhotosByName, sortPhotosByTime])(
  "$name orders undated photos by the numbers in their names",
  (sortPhotos) => {
    const photos = createPhotoMap([{ displayName: "scan 10" }, { displayName: "Scan 9" }, { displayName: "scan 1" }]);
    expect(getIds(sortPhotos([...photos.values()]))).toEqual(["2", "1", "0"]);
  },
);

it("finds no photos for a folder id that names an Object property", () => {
  expect(getFolderPhotos(createPhotoMap([{}]), "constructor")).toEqual([]);
});
