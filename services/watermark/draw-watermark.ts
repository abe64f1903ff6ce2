import type { SkCanvas, SkParagraph } from "@shopify/react-native-skia";
import type { WatermarkPreset } from "@/models/watermark";
import type { SkiaApi, TextEngine } from "@/platform/graphics";
import { runWithSkiaImage } from "@/services/imaging/skia-image";
import { normalizeName } from "@/services/naming/photo-names";
import { scaleSize, scaleToFit, type Size } from "@/utils/size";

/** Fractions of the photo's short edge. */
const MARGIN_RATIO = 0.03;
const FONT_SIZE_PER_SCALE = 0.25;
const FONT_SHRINK_FACTOR = 0.85;

/** The values of Skia's TextAlign, TextDirection, FontWeight, FilterMode and MipmapMode enums. */
const TEXT_ALIGN = { left: 0, right: 1, center: 2 };
const TEXT_DIRECTION = { rtl: 0, ltr: 1 };
const BOLD_FONT_WEIGHT = 700;
const LINEAR_FILTER = 1;
const LINEAR_MIPMAP = 2;

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

/** `x` and `y` are fractions of the space that the mark leaves free. */
const ALIGNMENTS: Record<WatermarkPreset["position"], { x: number; y: number; textAlign: number }> = {
  tl: { x: 0, y: 0, textAlign: TEXT_ALIGN.left },
  tr: { x: 1, y: 0, textAlign: TEXT_ALIGN.right },
  center: { x: 0.5, y: 0.5, textAlign: TEXT_ALIGN.center },
  bl: { x: 0, y: 1, textAlign: TEXT_ALIGN.left },
  br: { x: 1, y: 1, textAlign: TEXT_ALIGN.right },
};

export type DrawWatermark = (canvas: SkCanvas, photoSize: Size) => void;

function getLayout(photoSize: Size): { shortEdge: number; margin: number; area: Size } {
  const shortEdge = Math.min(photoSize.width, photoSize.height);
  const margin = shortEdge * MARGIN_RATIO;
  return { shortEdge, margin, area: { width: photoSize.width - 2 * margin, height: photoSize.height - 2 * margin } };
}

function getOrigin(markSize: Size, photoSize: Size, preset: WatermarkPreset): { x: number; y: number } {
  const { margin, area } = getLayout(photoSize);
  const { x, y } = ALIGNMENTS[preset.position];
  return { x: margin + x * (area.width - markSize.width), y: margin + y * (area.height - markSize.height) };
}

export function createTextWatermark(textEngine: TextEngine, preset: WatermarkPreset): DrawWatermark {
  const text = normalizeName(preset.text ?? "");

  /** Wraps the text to `area`, with a smaller font if it is still too tall. */
  function layOutText(fontSize: number, area: Size): SkParagraph {
    const paragraph = textEngine
      .createParagraphBuilder({
        textAlign: ALIGNMENTS[preset.position].textAlign,
        textDirection: STARTS_RIGHT_TO_LEFT.test(text) ? TEXT_DIRECTION.rtl : TEXT_DIRECTION.ltr,
      })
      .pushStyle({
        fontFamilies: textEngine.fontFamilies,
        fontSize,
        fontStyle: { weight: BOLD_FONT_WEIGHT },
        color: Float32Array.of(1, 1, 1, preset.opacity),
        shadows: [
          { color: Float32Array.of(0, 0, 0, preset.opacity), blurRadius: fontSize / 20, offset: { x: 0, y: 0 } },
        ],
      })
      .addText(text)
      .build();
    paragraph.layout(area.width);
    if (paragraph.getHeight() > area.height && fontSize > 1) {
      paragraph.dispose();
      return layOutText(fontSize * FONT_SHRINK_FACTOR, area);
    }
    return paragraph;
  }

  return (canvas, photoSize) => {
    const { shortEdge, area } = getLayout(photoSize);
    const paragraph = layOutText(shortEdge * preset.scale * FONT_SIZE_PER_SCALE, area);
    const { x, y } = getOrigin({ width: area.width, height: paragraph.getHeight() }, photoSize, preset);
    paragraph.paint(canvas, x, y);
    paragraph.dispose();
  };
}

export function createLogoWatermark(skia: SkiaApi, logoBytes: Uint8Array, preset: WatermarkPreset): DrawWatermark {
  return (canvas, photoSize) =>
    runWithSkiaImage(skia, logoBytes, (logo) => {
      const markSize = scaleToFit({ width: logo.width(), height: logo.height() }, scaleSize(photoSize, preset.scale));
      const { x, y } = getOrigin(markSize, photoSize, preset);
      const paint = skia.Paint();
      paint.setAlphaf(preset.opacity);
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(markSize.width / logo.width(), markSize.height / logo.height());
      // Mipmaps keep the thin lines of a large logo. The phone's drawImageRect methods disable them.
      canvas.drawImageOptions(logo, 0, 0, LINEAR_FILTER, LINEAR_MIPMAP, paint);
      canvas.restore();
      paint.dispose();
    });
}
