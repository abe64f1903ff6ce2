import { expect, it } from "vitest";
import { createTranslator } from "@/test/translations";
import { createFormatters } from "./formatters";

const english = createFormatters("en-US", createTranslator("en"));

it.each([
  [0, "0 B"],
  [999, "999 B"],
  [1500, "1.5 KB"],
  [999_999, "1 MB"],
  [123_456_789, "123 MB"],
  [2e12, "2,000 GB"],
])("formats %i bytes as %s", (bytes, expected) => {
  expect(english.formatBytes(bytes)).toBe(expected);
});

it("uses the language's decimal separator and byte unit", () => {
  expect(createFormatters("fr-FR", createTranslator("fr")).formatBytes(1_500_000)).toMatch(/^1,5\sMo$/);
});

it("shows a capture time as it was at the place of capture", () => {
  expect(english.formatDateTime("2024-12-31T23:30:00-03:00")).toMatch(/^Dec 31, 2024, 11:30\sPM$/);
});

it("orders a date by the device's region", () => {
  expect(createFormatters("en-GB", createTranslator("en")).formatDate("2026-05-02")).toBe("2 May 2026");
});

it("keeps the Gregorian calendar in a region whose default is another one", () => {
  expect(createFormatters("ar-SA", createTranslator("ar")).formatDate("2026-05-02")).toContain("٢٠٢٦");
});
