import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { MarkupShape } from "@/models/markup";
import { buildMarkupStrokes } from "@/services/reports/markup-geometry";
import type { Size } from "@/utils/size";

/** Covers its parent and crops as a photo with contentFit "cover" does. */
export function MarkupOverlay({ shapes, photoSize }: { shapes: readonly MarkupShape[]; photoSize: Size }): ReactNode {
  return (
    shapes.length > 0 && (
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          {buildMarkupStrokes(shapes, photoSize).map(({ pathData, color, width }, index) => (
            <Path
              key={index}
              d={pathData}
              stroke={color}
              strokeWidth={width}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          ))}
        </Svg>
      </View>
    )
  );
}
