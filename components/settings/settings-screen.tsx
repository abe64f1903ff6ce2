import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { PlanSection } from "@/components/tiers/plan-section";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { TabScreen, TabScrollView } from "@/components/ui/tab-screen";
import { VaultSettingsSection } from "@/components/vault/vault-settings-section";
import { usePermission } from "@/hooks/use-permission";
import { useStores } from "@/lib/app-context";
import { showSheet } from "@/lib/overlays";
import { LANGUAGE_NAMES } from "@/models/language";
import { isolateLeftToRight } from "@/utils/text";
import { DefaultPatternSheet } from "./default-pattern-sheet";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { businessProfileStore, settingsStore } = useStores();
  const { defaultPattern, languageOverride } = useStore(settingsStore);
  const businessName = useStore(businessProfileStore, (profile) => profile.name);
  const locationPermission = usePermission("location");

  return (
    <TabScreen title={t("settings.title")} subtitle={t("settings.subtitle")}>
      <TabScrollView>
        <PlanSection />
        <Section label={t("settings.general")}>
          <ListRow
            hasChevron
            icon="briefcase-outline"
            title={t("business.title")}
            value={businessName}
            onPress={() => router.navigate("/business-profile")}
          />
          <ListRow
            hasChevron
            icon="text-outline"
            title={t("sessions.pattern")}
            value={isolateLeftToRight(defaultPattern)}
            onPress={() => showSheet((close) => <DefaultPatternSheet onClose={close} />)}
          />
          <ListRow
            hasChevron
            icon="language-outline"
            title={t("settings.language")}
            value={languageOverride ? LANGUAGE_NAMES[languageOverride] : t("settings.deviceLanguage")}
            onPress={() => router.navigate("/language")}
          />
          {locationPermission.status && locationPermission.status !== "granted" && (
            <ListRow
              hasChevron
              icon="location-outline"
              title={t("settings.allowLocation")}
              subtitle={t("systemPermissions.location")}
              onPress={locationPermission.extendAccess.run}
            />
          )}
        </Section>
        <VaultSettingsSection />
        <Section
          label={t("settings.about")}
          footnote={Platform.OS === "android" ? t("settings.backupAndroid") : t("settings.backupIos")}
        >
          <ListRow hasChevron title={t("legal.terms.title")} onPress={() => router.navigate("/legal/terms")} />
          <ListRow hasChevron title={t("legal.privacy.title")} onPress={() => router.navigate("/legal/privacy")} />
          <ListRow title={t("settings.version")} value={Constants.expoConfig?.version} />
        </Section>
      </TabScrollView>
    </TabScreen>
  );
}
