import type { Language } from "@/models/language";

/** Metro evaluates a module at its first `require`, so only the language in use is loaded. */
export const TRANSLATION_LOADERS: Partial<Record<Language, () => object>> & { en: () => object } = {
  en: () => require("./en.json"),
};
