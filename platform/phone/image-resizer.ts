import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import type { ImageResizer } from "@/platform/image-resizer";
import { parseModuleOutputUri, toExpoFile } from "./file-uris";

export const imageResizer: ImageResizer = {
  async resizeImage(source, { target, format, quality }) {
    const context = ImageManipulator.manipulate(source.root === "library" ? source.assetId : toExpoFile(source).uri);
    let image: ImageRef | undefined;
    try {
      if (target) {
        context.resize(target);
      }
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      });
      return { file: parseModuleOutputUri(uri), width, height };
    } finally {
      // The garbage collector does not see the native bitmaps.
      image?.release();
      context.release();
    }
  },
};
