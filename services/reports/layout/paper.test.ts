import { expect, test } from "vitest";
import { resolvePaperSize } from "./paper";

test.each([
  [null, "US", "letter"],
  [null, "CA", "letter"],
  [null, "DE", "a4"],
  [null, null, "a4"],
  ["a4", "US", "a4"],
])("the option %s in the region %s gives %s", (paperSize, regionCode, expectedSize) => {
  expect(resolvePaperSize(paperSize, regionCode)).toBe(expectedSize);
});
