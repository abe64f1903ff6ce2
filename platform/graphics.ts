import type { Skia, SkParagraphBuilder, SkParagraphStyle } from "@shopify/react-native-skia";

export type SkiaApi = typeof Skia;

export interface TextEngine {
  fontFamilies: string[];
  createParagraphBuilder(style: SkParagraphStyle): SkParagraphBuilder;
}

export interface Graphics {
  loadSkia(): Promise<SkiaApi>;
  loadTextEngine(): Promise<TextEngine>;
}
