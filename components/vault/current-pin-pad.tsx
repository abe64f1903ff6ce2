import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { useVaultLockStatus } from "@/hooks/use-vault-lock-status";
import { usePlatform } from "@/lib/app-context";
import { MAX_FAILED_ATTEMPTS } from "@/services/vault/vault-lock";
import { PinPad } from "./pin-pad";

/** Asks for the existing PIN, and shows the failed attempts and the lockout. */
export function CurrentPinPad({ checkPin }: { checkPin: (pin: string) => Promise<boolean> }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { data: status, refetch } = useVaultLockStatus();
  const submitPin = useAction(async (pin: string) => {
    if (!(await checkPin(pin))) {
      haptics.playFeedback("error");
    }
    await refetch();
  });

  function describeFailure(): string | undefined {
    if (status?.lockoutMinutes) {
      return t("vault.lockedOut", { count: status.lockoutMinutes });
    }
    return status?.failedAttempts
      ? t("vault.attemptsLeft", { count: MAX_FAILED_ATTEMPTS - status.failedAttempts })
      : undefined;
  }

  return (
    <PinPad
      title={t("vault.enterPin")}
      error={describeFailure()}
      disabled={Boolean(status?.lockoutMinutes)}
      onSubmit={submitPin.run}
    />
  );
}
