/** CanvasKit has no system fonts. These subsets, as [package, subset], cover the app's languages. */
export const CANVASKIT_FONTS = [
  ["noto-sans", "latin"],
  ["noto-sans", "latin-ext"],
  ["noto-sans", "cyrillic"],
  ["noto-sans", "vietnamese"],
  ["noto-sans-arabic", "arabic"],
  ["noto-sans-devanagari", "devanagari"],
  ["noto-sans-sc", "chinese-simplified"],
  ["noto-sans-kr", "korean"],
].map(([packageName, subset]) => `${packageName}/files/${packageName}-${subset}-700-normal.woff2`);
