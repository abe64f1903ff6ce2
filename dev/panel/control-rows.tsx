import { startCase } from "lodash-es";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Pill } from "@/components/ui/pill";
import { SectionLabel } from "@/components/ui/section";
import type { Controls, ControlState } from "@/dev/fakes/controls";

export function PillRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <SectionLabel text={label} />
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

/** One pill for each value of a control. */
export function ControlRow<Key extends keyof ControlState>({
  controls,
  name,
  values,
}: {
  controls: Controls;
  name: Key;
  values: (ControlState[Key] & (string | boolean))[];
}): ReactNode {
  const currentValue = useStore(controls, (state) => state[name]);
  return (
    <PillRow label={startCase(name)}>
      {values.map((value) => (
        <Pill
          key={String(value)}
          role="radio"
          label={startCase(String(value))}
          isSelected={value === currentValue}
          onPress={() => controls.setState({ [name]: value })}
        />
      ))}
    </PillRow>
  );
}
