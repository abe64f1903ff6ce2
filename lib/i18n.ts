// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { TRANSLATION_LOADERS } from "@/locales/translation-loaders";
import type { DeviceLocale } from "@/platform/device-locale";
import { type ResolvedLanguage, resolveLanguage } from "@/services/language/resolve-language";
import type { Stores } from "@/store/stores";

// React and the report template do their own escaping.
void i18next.use(initReactI18next).init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });

export async function loadLanguage({ language, languageTag }: ResolvedLanguage): Promise<void> {
  i18next.addResourceBundle(language, "translation", TRANSLATION_LOADERS[language]());
  await i18next.changeLanguage(languageTag);
}

/** Applies the language that the settings and the device select. A change of direction reloads the app. */
export async function applyLanguageSetting(
  deviceLocale: DeviceLocale,
  { database, settingsStore }: Pick<Stores, "database" | "settingsStore">,
): Promise<void> {
  const { languageOverride, requestedDirection } = settingsStore.getState();
  const resolvedLanguage = resolveLanguage(languageOverride, deviceLocale.getLanguageTags());
  const { direction } = resolvedLanguage;
  await loadLanguage(resolvedLanguage);

  const isDirectionApplied = deviceLocale.getLayoutDirection() === direction;
  if (isDirectionApplied && requestedDirection) {
    settingsStore.updateState({ requestedDirection: null });
  } else if (!isDirectionApplied && requestedDirection !== direction) {
    settingsStore.updateState({ requestedDirection: direction });
    await database.flushChanges();
    await deviceLocale.setLayoutDirection(direction);
  }
}
