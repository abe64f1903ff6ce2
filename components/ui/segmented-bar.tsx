import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

const CHART_COLORS = ["bg-chart-1", "bg-chart-2", "bg-chart-3", "bg-chart-4", "bg-chart-5"];

/** Decorative: the same figures always stand beside it as text. */
export function SegmentedBar({
  values,
  total,
  className,
}: {
  values: readonly number[];
  total: number;
  className?: string;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={mergeClassNames("h-3 flex-row gap-0.5 overflow-hidden rounded-full bg-fill", className)}
    >
      {values.map(
        (value, index) =>
          value > 0 && (
            <View
              key={index}
              className={mergeClassNames("min-w-1 shrink", CHART_COLORS[index])}
              style={{ width: `${(100 * value) / total}%` }}
            />
          ),
      )}
    </View>
  );
}

export function LegendDot({ index }: { index: number }): ReactNode {
  return <View className={mergeClassNames("size-2.5 rounded-full", CHART_COLORS[index] ?? "bg-fill")} />;
}
