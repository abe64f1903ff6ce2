import Slider from "@react-native-community/slider";
import { clamp, round } from "lodash-es";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatters } from "@/hooks/use-formatters";
import { useThemeColor } from "@/hooks/use-theme-color";
import { ListRow } from "./list-row";

interface SliderRowProps {
  label: string;
  /** A fraction, shown as a percentage. */
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function SliderRow({ label, value, range, onChange }: SliderRowProps): ReactNode {
  const { formatPercent } = useFormatters();
  const accentColor = useThemeColor("accent");
  const trackColor = useThemeColor("outline");
  return (
    <View>
      <ListRow title={label} value={formatPercent(value)} />
      <Slider
        aria-label={label}
        aria-valuenow={Math.round(100 * value)}
        style={{ height: 44, marginHorizontal: 16, marginTop: -12 }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={0.05}
        minimumTrackTintColor={accentColor}
        maximumTrackTintColor={trackColor}
        thumbTintColor={accentColor}
        // The native value is a 32-bit float, which can fall just outside the range.
        onValueChange={(nextValue) => onChange(clamp(round(nextValue, 2), range.min, range.max))}
      />
    </View>
  );
}
