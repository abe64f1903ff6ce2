import { type Language, LANGUAGES, type TextDirection } from "@/models/language";

export interface ResolvedLanguage {
  language: Language;
  /** For dates and numbers. It keeps the device's region where the device uses this language. */
  languageTag: string;
  direction: TextDirection;
}

function matchLanguage(languageTag: string): Language | undefined {
  // Android can report Indonesian under its former code, "in".
  const primarySubtag = languageTag
    .toLowerCase()
    .replace(/[-_].*/, "")
    .replace(/^in$/, "id");
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** The override, else the first supported device language, else English. */
export function resolveLanguage(override: Language | null, deviceLanguageTags: readonly string[]): ResolvedLanguage {
  const language = override ?? deviceLanguageTags.map(matchLanguage).find(Boolean) ?? "en";
  const deviceTag = deviceLanguageTags.find((tag) => matchLanguage(tag) === language);
  const region = /[-_]([A-Z]{2})\b/.exec(deviceTag ?? "")?.[1];
  return {
    language,
    languageTag: region ? `${language}-${region}` : language,
    direction: language === "ar" ? "rtl" : "ltr",
  };
}
