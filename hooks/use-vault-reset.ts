import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/app-context";
import { confirmAction } from "@/lib/overlays";
import { type Action, useAction } from "./use-action";
import { useVaultLockStatus } from "./use-vault-lock-status";

export function useVaultReset(): Action {
  const { t } = useTranslation();
  const { vaultContents } = useServices();
  const { refetch } = useVaultLockStatus();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("vault.resetTitle"),
      message: t("vault.resetMessage"),
      confirmLabel: t("vault.resetConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await vaultContents.resetVault();
      await refetch();
    }
  });
}
