import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/utils/size";

/** `size` is null until the view that receives `onLayout` has an area. */
export function useLayoutSize(): { size: Size | null; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout: (event) => {
      const { width, height } = event.nativeEvent.layout;
      if (width > 0 && height > 0) {
        setSize({ width, height });
      }
    },
  };
}
