import { once } from "lodash-es";
import { CANVASKIT_FONTS } from "@/dev/fonts";
import type { Graphics, SkiaApi, TextEngine } from "@/platform/graphics";
import { fetchFromPrintService, getPrintServiceUrl } from "./print-service-client";

declare function CanvasKitInit(): Promise<unknown>;

/** A script tag keeps CanvasKit out of the dev entry's phone bundles, which cannot resolve its Node imports. */
const loadSkia = once(async (): Promise<SkiaApi> => {
  await new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement("script"), {
      src: getPrintServiceUrl("/canvaskit/canvaskit.js"),
      crossOrigin: "anonymous",
    });
    script.addEventListener("load", resolve);
    script.addEventListener("error", reject);
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  return (await import("@shopify/react-native-skia")).Skia;
});

const loadTextEngine = once(async (): Promise<TextEngine> => {
  const skia = await loadSkia();
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const fontPath of CANVASKIT_FONTS) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(await fetchFromPrintService(`/fonts/${fontPath}`)),
    );
    if (typeface) {
      fontProvider.registerFont(typeface, fontPath);
    }
  }
  return {
    fontFamilies: CANVASKIT_FONTS,
    createParagraphBuilder: (style) => skia.ParagraphBuilder.Make(style, fontProvider),
  };
});

export const canvasKitGraphics: Graphics = { loadSkia, loadTextEngine };
