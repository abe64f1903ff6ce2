import fc from "fast-check";
import { expect, it } from "vitest";
import { createPhotoMap } from "@/test/photo-records";
import { getIds } from "@/utils/get-ids";
import { buildSearchIndex, searchPhotos } from "./photo-search";

function findPhotoIds(photos, query) {
  return getIds(searchPhotos(buildSearchIndex(createPhotoMap(photos)), [{ id: "elm", name: "Élm Street" }], query));
}

it.each([
  { displayName: "Elm" },
  { description: "An elm" },
  { caption: "An elm" },
  { tags: ["elm"] },
  { folderId: "elm" },
])("matches %j", (fields) => {
  expect(findPhotoIds([fields, {}], "elm")).toEqual(["0"]);
});

it.each([
  ["KITCH", "kitchen"],
  ["facade", "Façade"],
  ["façade", "Facade"],
  ["cafe\u0301", "Café"],
  ["strasse", "Hauptstraße"],
  ["lodz", "Łódź"],
  ["duong", "Đường"],
  ["isik", "IŞIK"],
  ["izmir", "İzmir"],
  ["елка", "Ёлка"],
  ["屋根", "北側屋根の破損"],
  ["ｶﾞﾗｽ", "窓ガラス"],
  ["지붕", "북쪽지붕손상"],
  ["سقف", "والسَّقْف"],
  ["احمد", "أحمد"],
  ["छत", "उत्तरी छत"],
  ["12", "شقة ١٢"],
  ["ＣＬ－１２", "CL-12"],
  ["cl-12", "CL–12"],
  ["cl-12", "CL\u201112"],
  ["no5", "№5"],
  ["O’Brien", "O'Brien"],
  ["\u202agutter\u202c", "gut\u00adter"],
  ["“north slope”", "North slope"],
  ["hail, north", "North slope hail"],
  ["(50%", "Rot (50%)"],
])("finds %s in %s", (query, displayName) => {
  expect(findPhotoIds([{ displayName }, { displayName: "other" }], query)).toEqual(["0"]);
});

it.each([
  [".*", "kitchen"],
  ["カラス", "ガラス"],
  ["", "kitchen"],
  [" \u200b", "kitchen"],
])("does not find %j in %s", (query, displayName) => {
  expect(findPhotoIds([{ displayName }], query)).toEqual([]);
});

it("requires every word, each in any field", () => {
  const photos = [{ folderId: "elm", tags: ["hail"] }, { folderId: "elm" }, { tags: ["hail"] }];
  expect(findPhotoIds(photos, "hail street")).toEqual(["0"]);
});

it("lists the newest photo first", () => {
  const photos = ["2026-05-02", "2026-05-03", "2026-05-01"].map((day) => ({
    takenAt: `${day}T09:00:00Z`,
    tags: ["a"],
  }));
  expect(findPhotoIds(photos, "a")).toEqual(["1", "0", "2"]);
});

it("finds any part of a name, in either case", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."aZéÑßİıŁΣςЖё屋ガ한أة٣7_"), minLength: 1 });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, part, suffix) => {
      const photos = [{ displayName: prefix + part + suffix }];
      expect(findPhotoIds(photos, part.toUpperCase())).toEqual(["0"]);
      expect(findPhotoIds(photos, part.toLowerCase())).toEqual(["0"]);
    }),
    { seed: 1 },
  );
});
