import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { FeatureGate } from "@/components/tiers/feature-gate";
import { FormScrollView } from "@/components/ui/form-scroll-view";
import { QueryFallback } from "@/components/ui/query-fallback";
import { StackScreen } from "@/components/ui/stack-screen";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";
import { usePlatform, useServices } from "@/lib/app-context";
import { runInBackground } from "@/utils/run-in-background";
import { UnlockedVault } from "./unlocked-vault";
import { VaultUnlock } from "./vault-unlock";

export function VaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { screenPrivacy } = usePlatform();
  const { vaultLock } = useServices();
  const { isUnlocked } = useStore(vaultLock.lockStore);
  const statusQuery = useVaultLockStatus();
  const status = statusQuery.data;

  useEffect(() => {
    runInBackground("setProtectionEnabled", screenPrivacy.setProtectionEnabled(true));
    return () => {
      vaultLock.lockVault();
      runInBackground("setProtectionEnabled", screenPrivacy.setProtectionEnabled(false));
    };
  }, [screenPrivacy, vaultLock]);

  if (isUnlocked) {
    return <UnlockedVault />;
  }
  const lockedScreen = (
    <StackScreen title={t("features.vault.name")}>
      <FormScrollView>
        <View className="h-6" />
        {status ? <VaultUnlock status={status} /> : <QueryFallback query={statusQuery} />}
      </FormScrollView>
    </StackScreen>
  );
  // Only setting up a new vault is gated. An existing one opens on every tier.
  const isNewVault = status && !status.hasPin && status.isEmpty;
  return isNewVault ? <FeatureGate feature="vault">{lockedScreen}</FeatureGate> : lockedScreen;
}
