import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/use-action";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";
import { usePlatform, useServices } from "@/lib/app-context";

export function BiometricsSwitch(): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const { vaultLock } = useServices();
  const { data: status, refetch } = useVaultLockStatus();
  const { data: isAvailable } = useQuery({ queryKey: ["biometrics"], queryFn: biometrics.isAvailable });
  const setEnabled = useAction(async (isEnabled: boolean) => {
    await vaultLock.setBiometricsEnabled(isEnabled);
    await refetch();
  });
  return (
    isAvailable &&
    status && (
      <Card>
        <SwitchRow title={t("vault.biometrics")} value={status.isBiometricsEnabled} onValueChange={setEnabled.run} />
      </Card>
    )
  );
}
