import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";
import { useVaultReset } from "@/hooks/use-vault-reset";
import { useServices } from "@/lib/app-context";
import { showSheet } from "@/lib/overlays";
import { showToast } from "@/lib/toast";
import { CurrentPinPad } from "./current-pin-pad";
import { NewPinPad } from "./new-pin-pad";

function ChangePinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { vaultLock } = useServices();
  const [currentPin, setCurrentPin] = useState("");

  async function checkPin(pin: string): Promise<boolean> {
    const isValid = await vaultLock.verifyPin(pin);
    setCurrentPin(isValid ? pin : "");
    return isValid;
  }

  const changePin = useAction(async (newPin: string) => {
    if (await vaultLock.changePin(currentPin, newPin)) {
      onClose();
      showToast(t("common.saved"));
    }
  });

  return (
    <Sheet title={t("vault.changePin")} onClose={onClose}>
      {currentPin ? <NewPinPad onSubmit={changePin.run} /> : <CurrentPinPad checkPin={checkPin} />}
    </Sheet>
  );
}

export function VaultSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const { data: status } = useVaultLockStatus();
  const resetVault = useVaultReset();
  return (
    status?.hasPin && (
      <Section label={t("features.vault.name")}>
        <ListRow
          hasChevron
          icon="keypad-outline"
          title={t("vault.changePin")}
          onPress={() => showSheet((close) => <ChangePinSheet onClose={close} />)}
        />
        <ListRow isDestructive icon="trash-outline" title={t("vault.reset")} onPress={resetVault.run} />
      </Section>
    )
  );
}
