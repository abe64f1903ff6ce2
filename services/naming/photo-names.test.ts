import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createNameAllocator, getNameKey, normalizeName, validatePhotoName } from "./photo-names";

describe("validatePhotoName", () => {
  it.each([...'/\\:*?"<>|'])("rejects the character %s", (character) => {
    expect(validatePhotoName(`a${character}b`)?.code).toBe("names.errors.forbiddenCharacter");
  });

  it.each(["", "   ", "\t\n", "\u00a0\u3000", "\u200b\u2060", "\u200d", "\u061c\u00ad"])(
    "rejects blank name %#",
    (name) => {
      expect(validatePhotoName(name)?.code).toBe("names.errors.blank");
    },
  );

  it.each(["a", "屋", "🏠", "e\u0301"])("allows 120 but not 121 of %s", (character) => {
    expect(validatePhotoName(character.repeat(120))).toBeNull();
    expect(validatePhotoName(character.repeat(121))?.code).toBe("names.errors.tooLong");
  });

  it.each(["O’Brien’s 6” pipe", "Unit #4 (50%) & co.", "سقف", "007", "__proto__"])("accepts %s", (name) => {
    expect(validatePhotoName(name)).toBeNull();
  });
});

describe("normalizeName", () => {
  it.each([
    " north wall\r\n",
    "north\u00a0wall",
    "north \u200b wall",
    "\u202anorth wall\u202c",
    "no\ufeffrth wa\u00adll",
  ])("gives pasted name %# the form of a typed one", (name) => {
    expect(normalizeName(name)).toBe("north wall");
  });

  it.each(["می\u200cخواهم", "👷\u200d♀️"])("keeps the joiner in %s", (name) => {
    expect(normalizeName(name)).toBe(name);
  });
});

describe("createNameAllocator", () => {
  it("appends the lowest free suffix", () => {
    const allocateName = createNameAllocator(["kitchen", "kitchen_3"]);
    expect(["kitchen", "kitchen", "hall"].map(allocateName)).toEqual(["kitchen_2", "kitchen_4", "hall"]);
  });

  it.each([
    ["kitchen", "Kitchen"],
    ["cafe\u0301", "café"],
    ["Straße", "STRASSE"],
    ["istanbul", "İSTANBUL"],
    ["οδός", "ΟΔΌΣ"],
  ])("treats %s and %s as one name", (existingName, name) => {
    expect(createNameAllocator([existingName])(name)).toBe(`${name}_2`);
  });

  it("shortens a name of the maximum length to fit its suffix", () => {
    const name = "🏠".repeat(120);
    expect(createNameAllocator([name])(name)).toBe(`${"🏠".repeat(118)}_2`);
  });

  it("returns valid, normalized and distinct names", () => {
    const unit = fc.constantFrom("a", "A", "_2", " ", "\u200b", "é", "e\u0301", "🏠", "x".repeat(59));
    const nameArbitrary = fc.string({ unit, maxLength: 5 }).map((name) => `a${name}`);
    fc.assert(
      fc.property(fc.array(nameArbitrary, { minLength: 20 }), (names) => {
        const results = names.map(createNameAllocator([]));
        expect(results.filter(validatePhotoName)).toEqual([]);
        expect(results.map(normalizeName)).toEqual(results);
        expect(new Set(results.map(getNameKey)).size).toBe(names.length);
      }),
      { seed: 1 },
    );
  });
});
