import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { PromptRequest } from "@/lib/overlays";

export function PromptSheet({
  request,
  onClose,
}: {
  request: PromptRequest;
  onClose: (value?: string) => void;
}): ReactNode {
  const { title, label, initialValue = "", submitLabel, maxLength, inputMode, validate } = request;
  const [value, setValue] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validate(value);

  function submitValue(): void {
    setHasSubmitted(true);
    if (!error) {
      onClose(value);
    }
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={submitLabel} onPress={submitValue} />}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={value}
        inputMode={inputMode}
        limit={maxLength ? { maxLength } : undefined}
        error={hasSubmitted || value ? error : null}
        returnKeyType="done"
        onChangeText={setValue}
        onSubmitEditing={submitValue}
      />
    </Sheet>
  );
}
