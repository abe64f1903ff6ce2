import type { SkiaApi, TextEngine } from "@/platform/graphics";

/** CanvasKit has no system fonts. These Fontsource subsets, as [package, subset], cover the app's languages. */
const FONT_PATHS = [
  ["noto-sans", "latin"],
  ["noto-sans", "latin-ext"],
  ["noto-sans", "cyrillic"],
  ["noto-sans", "vietnamese"],
  ["noto-sans-arabic", "arabic"],
  ["noto-sans-devanagari", "devanagari"],
  ["noto-sans-sc", "chinese-simplified"],
  ["noto-sans-kr", "korean"],
].map(([packageName, subset]) => `${packageName}/files/${packageName}-${subset}-700-normal.woff2`);

export async function createCanvasKitTextEngine(
  skia: SkiaApi,
  readFont: (fontPath: string) => Promise<Uint8Array>,
): Promise<TextEngine> {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const fontPath of FONT_PATHS) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(await readFont(fontPath)));
    if (typeface) {
      fontProvider.registerFont(typeface, fontPath);
    }
  }
  return {
    fontFamilies: FONT_PATHS,
    createParagraphBuilder: (style) => skia.ParagraphBuilder.Make(style, fontProvider),
  };
}
