import { readdirSync, readFileSync } from "node:fs";
import { difference, escapeRegExp, uniq } from "lodash-es";
import { describe, expect, it } from "vitest";
import { LANGUAGES } from "@/models/language";
import { readTranslations } from "@/test/translations";

const SOURCE_DIRECTORIES = ["app", "components", "hooks", "lib", "services", "store"];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Arabic expresses these counts with the noun's form alone. */
const NUMBERLESS_ARABIC_FORM = /_(zero|one|two)$/;

function flattenKeys(tree, prefix = "") {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flattenKeys(value, `${prefix}${name}.`),
  );
}

function readTexts(language) {
  return new Map(flattenKeys(readTranslations(language)));
}

function listPlaceholders(text) {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

function readAppSource() {
  const paths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`),
  );
  return paths
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(path, "utf8"))
    .join("\n");
}

const englishTexts = readTexts("en");

// The type checker rejects a key that English lacks.
it("has no English key that the app does not use", () => {
  const source = readAppSource();
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*)\$\{[^}]+\}([\w.]*)`/g)].map(
    ([, prefix, suffix]) => new RegExp(`^${escapeRegExp(prefix)}\\w+${escapeRegExp(suffix)}$`),
  );
  const keys = uniq([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, "")));

  const unusedKeys = keys.filter(
    (key) => !source.includes(`"${key}"`) && !templatePatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)("%s", (language) => {
  const texts = readTexts(language);

  it("has exactly the English keys, each in the language's own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = uniq(
      [...englishTexts.keys()].flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      ),
    );

    expect([...texts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  it("keeps the English placeholders", () => {
    for (const [key, text] of texts) {
      const optionalPlaceholders = language === "ar" && NUMBERLESS_ARABIC_FORM.test(key) ? ["{{count, number}}"] : [];
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, "_other"));

      expect(difference(listPlaceholders(text), optionalPlaceholders), key).toEqual(
        difference(listPlaceholders(englishText), optionalPlaceholders),
      );
    }
  });

  it("has no blank text", () => {
    expect([...texts].filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
