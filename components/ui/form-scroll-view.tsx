import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** Leaves room above the keyboard for the focused field's error message. */
const KEYBOARD_GAP = 56;

export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View className="gap-5 px-4 pt-2 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  );
}
