import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { RowGroup } from "@/components/ui/card";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { RadioRow } from "@/components/ui/radio-row";
import { Footnote } from "@/components/ui/section";
import { StackScreen } from "@/components/ui/stack-screen";
import { useAction } from "@/hooks/use-action";
import { useAppDependencies } from "@/lib/app-context";
import { applyLanguageSetting } from "@/lib/i18n";
import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@/models/language";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { platform, stores } = useAppDependencies();
  const { languageOverride } = useStore(stores.settingsStore);
  const selectLanguage = useAction((language: Language | null) => {
    stores.settingsStore.updateState({ languageOverride: language });
    return applyLanguageSetting(platform.deviceLocale, stores);
  });

  return (
    <StackScreen title={t("settings.language")}>
      <FormScrollView>
        <Footnote text={t("settings.languageRestart")} />
        <RowGroup role="radiogroup" aria-label={t("settings.language")}>
          {[null, ...LANGUAGES].map((language) => (
            <RadioRow
              key={String(language)}
              title={language ? LANGUAGE_NAMES[language] : t("settings.deviceLanguage")}
              isChecked={language === languageOverride}
              onPress={() => selectLanguage.run(language)}
            />
          ))}
        </RowGroup>
      </FormScrollView>
    </StackScreen>
  );
}
