import { readFileSync } from "node:fs";
import { createInstance } from "i18next";

export function readTranslations(language) {
  return JSON.parse(readFileSync(`locales/${language}.json`, "utf8"));
}

export function createTranslator(language = "en") {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: readTranslations(language) } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
