import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PinPad } from "./pin-pad";

/** Asks for a PIN twice. */
export function NewPinPad({ onSubmit }: { onSubmit: (pin: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function submitEntry(pin: string): void {
    if (pin === firstEntry) {
      onSubmit(pin);
      return;
    }
    setHasMismatch(firstEntry !== null);
    setFirstEntry(firstEntry === null ? pin : null);
  }

  return (
    <PinPad
      title={firstEntry ? t("vault.repeatPin") : t("vault.choosePin")}
      hint={t("vault.setupWarning")}
      error={hasMismatch ? t("vault.pinMismatch") : undefined}
      onSubmit={submitEntry}
    />
  );
}
