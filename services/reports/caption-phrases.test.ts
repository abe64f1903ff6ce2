import { expect, test } from "vitest";
import { insertPhrase, suggestPhrases } from "./caption-phrases";

test("the phrases that complete the caption come first", () => {
  expect(suggestPhrases(["Dented gutter", "Hail strike"], "ha")).toEqual(["Hail strike", "Dented gutter"]);
});

test("a phrase that the caption contains is not suggested", () => {
  expect(suggestPhrases(["Dented gutter", "Hail strike"], "Ridge: Hail strike")).toEqual(["Dented gutter"]);
});

test.each([
  ["", "Hail strike"],
  ["hail s", "Hail strike"],
  ["Ridge: ", "Ridge: Hail strike"],
])("inserting a phrase into %j gives %j", (caption, expectedCaption) => {
  expect(insertPhrase(caption, "Hail strike")).toBe(expectedCaption);
});
