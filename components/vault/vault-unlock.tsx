import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/use-action";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";
import { useVaultReset } from "@/hooks/use-vault-reset";
import { useServices } from "@/lib/app-context";
import type { VaultLockStatus } from "@/services/vault/vault-lock";
import { CurrentPinPad } from "./current-pin-pad";
import { NewPinPad } from "./new-pin-pad";

export function VaultUnlock({ status }: { status: VaultLockStatus }): ReactNode {
  const { t } = useTranslation();
  const { vaultLock } = useServices();
  const { refetch } = useVaultLockStatus();
  const resetVault = useVaultReset();
  const createPin = useAction(async (pin: string) => {
    await vaultLock.createPin(pin, t("vault.unlock"));
    await vaultLock.unlockWithPin(pin);
    await refetch();
  });
  const unlockWithBiometrics = useAction(async () => {
    await vaultLock.unlockWithBiometrics({ message: t("vault.unlock"), cancelLabel: t("common.cancel") });
    await refetch();
  });

  if (!status.hasPin) {
    return <NewPinPad onSubmit={createPin.run} />;
  }
  return (
    <>
      <CurrentPinPad checkPin={vaultLock.unlockWithPin} />
      {status.isBiometricsEnabled && (
        <Button
          variant="secondary"
          icon="finger-print"
          label={t("vault.biometrics")}
          disabled={status.lockoutMinutes > 0}
          onPress={unlockWithBiometrics.run}
        />
      )}
      <Button variant="plain" isCompact label={t("vault.forgotPin")} onPress={resetVault.run} />
    </>
  );
}
