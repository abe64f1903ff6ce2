import { Image } from "expo-image";
import { router } from "expo-router";
import { noop } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TierComparison } from "@/components/tiers/tier-comparison";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/use-action";
import { usePlatform, useStores } from "@/lib/app-context";
import { PermissionBanner } from "./permission-banner";

const PERMISSIONS = [
  { kind: "camera", icon: "camera-outline" },
  { kind: "photoLibrary", icon: "images-outline" },
  { kind: "location", icon: "location-outline" },
] as const;

function AccessStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2">
        <Image
          source={require("@/assets/icon.png")}
          accessibilityLabel="ShotDocket"
          style={{ width: 72, height: 72, borderRadius: 18, marginBottom: 12 }}
        />
        <AppText role="heading" variant="display">
          {t("onboarding.headline")}
        </AppText>
        <AppText tone="muted">{t("onboarding.introduction")}</AppText>
      </View>
      <Section label={t("onboarding.access")}>
        {PERMISSIONS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`permissions.names.${kind}`)}
            subtitle={t(`systemPermissions.${kind}`)}
          />
        ))}
      </Section>
    </>
  );
}

function PlansStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2">
        <AppText role="heading" variant="display">
          {t("onboarding.plansHeadline")}
        </AppText>
        <AppText tone="muted">{t("onboarding.plansIntroduction")}</AppText>
      </View>
      <PermissionBanner kind="camera" />
      <PermissionBanner kind="photoLibrary" />
      <TierComparison />
    </>
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { permissions } = usePlatform();
  const { settingsStore } = useStores();
  const [step, setStep] = useState<"access" | "plans">("access");

  const requestAccess = useAction(async () => {
    for (const { kind } of PERMISSIONS) {
      // A request that fails must not block the onboarding. The next step offers it again.
      await permissions.requestPermission(kind).catch(noop);
    }
    setStep("plans");
  });

  function finishOnboarding(): void {
    settingsStore.updateState({ hasCompletedOnboarding: true });
    router.dismissTo("/");
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView key={step} tabIndex={0} contentContainerClassName="grow justify-center gap-6 px-4 py-6">
        {step === "access" ? <AccessStep /> : <PlansStep />}
      </ScrollView>
      <View className="p-4">
        {step === "access" ? (
          <Button label={t("common.continue")} isBusy={requestAccess.isRunning} onPress={requestAccess.run} />
        ) : (
          <Button label={t("onboarding.finish")} onPress={finishOnboarding} />
        )}
      </View>
    </View>
  );
}
