import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { expandPattern, validatePattern } from "./name-pattern";
import { validatePhotoName } from "./photo-names";

const VALUES = { folderName: "Roof A", date: new Date(2026, 4, 2, 14, 5, 9), sequenceNumber: 7 };

describe("expandPattern", () => {
  it.each([
    ["{folder}_{seq}", "Roof A_007"],
    ["{date}_{seq}", "2026-05-02_007"],
    ["{time}", "14-05-09"],
    [" {Folder}_{ SEQ } ", "Roof A_007"],
    ["｛folder｝_｛seq｝", "Roof A_007"],
    ["｛ｆｏｌｄｅｒ｝_｛ｓｅｑ｝", "Roof A_007"],
    ["{\u200efolder}_{seq\u200f}", "Roof A_007"],
    ["hail", "hail"],
  ])("expands %s", (pattern, expected) => {
    expect(expandPattern(pattern, VALUES)).toBe(expected);
  });

  it("uses more than three digits after 999", () => {
    expect(expandPattern("{seq}", { ...VALUES, sequenceNumber: 1000 })).toBe("1000");
  });

  it("replaces the forbidden characters of the folder name", () => {
    expect(expandPattern("{folder}_{seq}", { ...VALUES, folderName: "12/3 Elm: rear" })).toBe("12-3 Elm- rear_007");
  });

  it("does not interpret the folder name", () => {
    expect(expandPattern("{folder}_{seq}", { ...VALUES, folderName: "{date} $& $1" })).toBe("{date} $& $1_007");
  });

  it("gives a valid name that keeps its number for any folder name", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", minLength: 1, maxLength: 80, size: "max" }), (folderName) => {
        const name = expandPattern("{folder} {date} {folder}_{seq}", { ...VALUES, folderName });
        expect(validatePhotoName(name)).toBeNull();
        expect(name).toMatch(/_007$/);
      }),
      { seed: 1 },
    );
  });
});

describe("validatePattern", () => {
  it.each([
    ["{folder}_{number}", "{number}"],
    ["{folder}_{seq", "{seq"],
    ["seq}", "}"],
    ["{constructor}", "{constructor}"],
  ])("names the unknown token in %s", (pattern, token) => {
    expect(validatePattern(pattern)).toMatchObject({ code: "names.errors.unknownToken", values: { token } });
  });

  it.each([
    ["names.errors.blank", " "],
    ["names.errors.forbiddenCharacter", "{folder}/{seq}"],
    ["names.errors.tooLong", `${"x".repeat(116)}{seq}`],
  ])("returns %s", (code, pattern) => {
    expect(validatePattern(pattern)?.code).toBe(code);
  });
});
