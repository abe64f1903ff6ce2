import { Skia } from "@shopify/react-native-skia";
import { Platform } from "react-native";
import type { Graphics } from "@/platform/graphics";

export const graphics: Graphics = {
  loadSkia: async () => Skia,
  loadTextEngine: async () => ({
    // A paragraph falls back to the system's fonts for other scripts.
    fontFamilies: [Platform.OS === "ios" ? "Helvetica Neue" : "sans-serif"],
    createParagraphBuilder: (style) => Skia.ParagraphBuilder.Make(style),
  }),
};
