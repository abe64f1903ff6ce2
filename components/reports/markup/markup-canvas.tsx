import { clamp, isEqual, round } from "lodash-es";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { PhotoImage } from "@/components/photos/photo-image";
import type { MarkupPoint, MarkupShape } from "@/models/markup";
import type { Photo } from "@/models/photo";
import type { Size } from "@/utils/size";
import { MarkupOverlay } from "./markup-overlay";

interface MarkupCanvasProps {
  photo: Photo;
  /** The photo's size on the screen. */
  size: Size;
  shapes: MarkupShape[];
  tool: Pick<MarkupShape, "kind" | "color">;
  onAddShape: (shape: MarkupShape) => void;
}

/** A drag draws a shape. So do two taps, one at each end. */
export function MarkupCanvas({ photo, size, shapes, tool, onAddShape }: MarkupCanvasProps): ReactNode {
  const [touchStart, setTouchStart] = useState<MarkupPoint | null>(null);
  const [dragEnd, setDragEnd] = useState<MarkupPoint | null>(null);
  const [firstTap, setFirstTap] = useState<MarkupPoint | null>(null);
  const toFraction = ({ x, y }: MarkupPoint): MarkupPoint => ({
    x: round(clamp(x / size.width, 0, 1), 3),
    y: round(clamp(y / size.height, 0, 1), 3),
  });

  function finishShape(start: MarkupPoint | null, end: MarkupPoint): void {
    setFirstTap(null);
    if (start && !isEqual(start, end)) {
      onAddShape({ ...tool, start, end });
    }
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onBegin((event) => setTouchStart(toFraction(event)))
    .onUpdate((event) => setDragEnd(toFraction(event)))
    .onEnd((event) => finishShape(touchStart, toFraction(event)))
    .onFinalize(() => setDragEnd(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => (firstTap ? finishShape(firstTap, toFraction(event)) : setFirstTap(toFraction(event))));

  const pendingShapes: MarkupShape[] = [];
  if (touchStart && dragEnd) {
    pendingShapes.push({ ...tool, start: touchStart, end: dragEnd });
  } else if (firstTap) {
    // A box without extent renders as a dot.
    pendingShapes.push({ kind: "box", color: tool.color, start: firstTap, end: firstTap });
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} testID="markup-canvas" style={size}>
        <PhotoImage photo={photo} variant="uncached" label={photo.displayName} />
        <MarkupOverlay shapes={[...shapes, ...pendingShapes]} photoSize={photo} />
      </View>
    </GestureDetector>
  );
}
