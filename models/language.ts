/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: "English",
  ar: "العربية",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
  hi: "हिन्दी",
  id: "Bahasa Indonesia",
  it: "Italiano",
  ja: "日本語",
  ko: "한국어",
  nl: "Nederlands",
  pl: "Polski",
  pt: "Português",
  ru: "Русский",
  tr: "Türkçe",
  vi: "Tiếng Việt",
  zh: "简体中文",
};

export type Language = keyof typeof LANGUAGE_NAMES;
export type TextDirection = "ltr" | "rtl";

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
