import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import type { ImageResizer, ResizeOptions } from "@/platform/image-resizer";
import { scaleSize, type Size } from "@/utils/size";
import { parseModuleOutputUri, toImageUri } from "./file-uris";

/**
 * Each step has two integer edges, because iOS leaves a translucent line along a fractional one.
 * Android samples only 2 x 2 pixels, so one large step would turn roof tiles and brickwork into moiré.
 */
function listResizeSteps(size: Size, target: ResizeOptions["target"]): Size[] {
  if (!target) {
    return [];
  }
  const targetScale = "width" in target ? target.width / size.width : target.height / size.height;
  const halvingCount = Platform.OS === "android" ? Math.ceil(-Math.log2(targetScale)) - 1 : 0;
  const halvingScales = Array.from({ length: halvingCount }, (_, index) => 0.5 ** (index + 1));
  return [...halvingScales, targetScale].map((scale) => scaleSize(size, scale));
}

export const imageResizer: ImageResizer = {
  async resizeImage(source, { target, format, quality }) {
    const context = ImageManipulator.manipulate(toImageUri(source));
    let image: ImageRef | undefined;
    try {
      // The context keeps the decoded bitmap, so measuring it costs no second decode.
      const original = await context.renderAsync();
      const steps = listResizeSteps(original, target);
      original.release();
      steps.forEach((size) => context.resize(size));
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      });
      return { file: parseModuleOutputUri(uri), width, height };
    } finally {
      // The garbage collector frees the native bitmaps too late.
      image?.release();
      context.release();
    }
  },
};
