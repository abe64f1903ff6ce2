import type { SkImage } from "@shopify/react-native-skia";
import { isEqual } from "lodash-es";
import type { WatermarkPreset } from "@/models/watermark";
import type { SkiaApi } from "@/platform/graphics";
import { getImageSize, renderToImage, runWithSkiaImage } from "@/services/imaging/skia-image";
import { scaleSize, scaleToFit, type Size } from "@/utils/size";
import { getOrigin, type Watermark } from "./watermark-layout";

/** The values of Skia's FilterMode and MipmapMode enums. */
const LINEAR_FILTER = 1;
const LINEAR_MIPMAP = 2;

export function createLogoWatermark(skia: SkiaApi, logoBytes: Uint8Array, preset: WatermarkPreset): Watermark {
  /** One camera gives two photo sizes, so most batches decode and scale the logo only twice. */
  const marksByOrientation = new Map<"portrait" | "landscape", { photoSize: Size; image: SkImage }>();

  function renderMark(photoSize: Size): SkImage {
    return runWithSkiaImage(skia, logoBytes, (logo) => {
      const markSize = scaleToFit(getImageSize(logo), scaleSize(photoSize, preset.scale));
      return renderToImage(skia, markSize, (canvas) => {
        const paint = skia.Paint();
        paint.setAlphaf(preset.opacity);
        canvas.scale(markSize.width / logo.width(), markSize.height / logo.height());
        // Mipmaps keep the thin lines of a large logo. The phone's drawImageRect methods disable them.
        canvas.drawImageOptions(logo, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP, paint);
        paint.dispose();
      });
    });
  }

  function getMark(photoSize: Size): SkImage {
    const orientation = photoSize.width < photoSize.height ? "portrait" : "landscape";
    const cachedMark = marksByOrientation.get(orientation);
    if (cachedMark && isEqual(cachedMark.photoSize, photoSize)) {
      return cachedMark.image;
    }
    const image = renderMark(photoSize);
    cachedMark?.image.dispose();
    marksByOrientation.set(orientation, { photoSize, image });
    return image;
  }

  return {
    drawMark(canvas, photoSize) {
      const mark = getMark(photoSize);
      const { x, y } = getOrigin(getImageSize(mark), photoSize, preset);
      canvas.drawImage(mark, x, y);
    },
    dispose: () => marksByOrientation.forEach(({ image }) => image.dispose()),
  };
}
