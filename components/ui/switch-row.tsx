import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useThemeColor } from "@/hooks/use-theme-color";
import { ListRow } from "./list-row";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onValueChange }: SwitchRowProps): ReactNode {
  const trackColor = { true: useThemeColor("accent"), false: useThemeColor("outline") };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          trackColor={trackColor}
          thumbColor="white"
          onValueChange={onValueChange}
        />
      }
    />
  );
}
