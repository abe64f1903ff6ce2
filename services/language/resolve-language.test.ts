import { expect, it } from "vitest";
import { resolveLanguage } from "./resolve-language";

it.each([
  { deviceTags: ["pt-BR"], language: "pt", languageTag: "pt-BR" },
  { deviceTags: ["zh-Hans-CN"], language: "zh", languageTag: "zh-CN" },
  { deviceTags: ["in-ID"], language: "id", languageTag: "id-ID" },
  { deviceTags: ["sv-SE", "de-AT"], language: "de", languageTag: "de-AT" },
  { deviceTags: ["sv-SE"], language: "en", languageTag: "en" },
  { deviceTags: [], language: "en", languageTag: "en" },
])("resolves the device languages $deviceTags to $languageTag", ({ deviceTags, language, languageTag }) => {
  expect(resolveLanguage(null, deviceTags)).toEqual({ language, languageTag, direction: "ltr" });
});

it("prefers the override to the device's language", () => {
  expect(resolveLanguage("ja", ["de-DE"]).languageTag).toBe("ja");
});

it("lays Arabic out from right to left", () => {
  expect(resolveLanguage(null, ["ar-EG"]).direction).toBe("rtl");
});
