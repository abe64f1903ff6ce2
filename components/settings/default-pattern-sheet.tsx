import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PatternField } from "@/components/sessions/pattern-field";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useStores } from "@/lib/app-context";
import { validatePattern } from "@/services/naming/name-pattern";

export function DefaultPatternSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const [pattern, setPattern] = useState(() => settingsStore.getState().defaultPattern);

  function savePattern(): void {
    settingsStore.updateState({ defaultPattern: pattern });
    onClose();
  }

  return (
    <Sheet
      title={t("settings.defaultPattern")}
      onClose={onClose}
      footer={<Button label={t("common.save")} disabled={validatePattern(pattern) !== null} onPress={savePattern} />}
    >
      <PatternField
        pattern={pattern}
        exampleValues={{ folderName: t("sessions.tokens.folder"), sequenceNumber: 1 }}
        onChange={setPattern}
      />
    </Sheet>
  );
}
