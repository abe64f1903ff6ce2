import { expect, it } from "vitest";
import { createPhotoMap } from "@/test/photo-records";
import { getIds } from "@/utils/get-ids";
import { getFolderPhotos, sortPhotosByName, sortPhotosByTime } from "./photo-queries";

it("sorts by the instant of capture across UTC offsets", () => {
  const photos = createPhotoMap([{ takenAt: "2026-05-12T09:00:00-06:00" }, { takenAt: "2026-05-12T12:00:00+02:00" }]);
  expect(getIds(sortPhotosByTime([...photos.values()]))).toEqual(["1", "0"]);
});

it("sorts names by the values of their numbers", () => {
  const photos = createPhotoMap([{ displayName: "scan 10" }, { displayName: "Scan 9" }, { displayName: "scan 1" }]);
  expect(getIds(sortPhotosByName([...photos.values()]))).toEqual(["2", "1", "0"]);
});

it("keeps the order of undated photos when they are renamed", () => {
  const photos = createPhotoMap([
    { originalName: "10.jpg", displayName: "a" },
    { originalName: "9.jpg", displayName: "b" },
  ]);
  expect(getIds(sortPhotosByTime([...photos.values()]))).toEqual(["1", "0"]);
});

it("finds no photos for a folder id that names an Object property", () => {
  expect(getFolderPhotos(createPhotoMap([{}]), "constructor")).toEqual([]);
});
