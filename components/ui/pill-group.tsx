import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "@/lib/icon-name";
import { Pill } from "./pill";

interface PillGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function PillGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: PillGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
