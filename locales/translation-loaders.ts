import type { Language } from "@/models/language";

/** Metro evaluates a module at its first `require`, so only the language in use is loaded. */
export const TRANSLATION_LOADERS: Record<Language, () => object> = {
  en: () => require("./en.json"),
  ar: () => require("./ar.json"),
  de: () => require("./de.json"),
  es: () => require("./es.json"),
  fr: () => require("./fr.json"),
  hi: () => require("./hi.json"),
  id: () => require("./id.json"),
  it: () => require("./it.json"),
  ja: () => require("./ja.json"),
  ko: () => require("./ko.json"),
  nl: () => require("./nl.json"),
  pl: () => require("./pl.json"),
  pt: () => require("./pt.json"),
  ru: () => require("./ru.json"),
  tr: () => require("./tr.json"),
  vi: () => require("./vi.json"),
  zh: () => require("./zh.json"),
};
