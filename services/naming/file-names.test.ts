import fc from "fast-check";
import { expect, it } from "vitest";
import { createFileName } from "./file-names";

it.each([
  ["Roof A_001", "Roof A_001.jpg"],
  ["屋根 سقف", "屋根 سقف.jpg"],
  ["O'Brien, unit [4]", "OBrien unit (4).jpg"],
  ["kitchen.JPG", "kitchen.jpg"],
  ["../rear", "-rear.jpg"],
  ["...", "ShotDocket.jpg"],
])("converts %s to %s", (name, expected) => {
  expect(createFileName(name, "jpg")).toBe(expected);
});

it("truncates between characters", () => {
  expect(createFileName(`a${"🏠".repeat(119)}`, "jpg")).toBe(`a${"🏠".repeat(59)}.jpg`);
});

it("gives one visible path segment of at most 255 bytes for any name", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary", maxLength: 120, size: "max" })), (name) => {
      const fileName = createFileName(name, "jpg");
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(fileName).toMatch(/^(?!\.)[^/\\:*?"<>|[\]',]+\.jpg$/);
    }),
    { seed: 1 },
  );
});
