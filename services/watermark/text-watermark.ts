import type { SkParagraph } from "@shopify/react-native-skia";
import { noop } from "lodash-es";
import type { WatermarkPreset } from "@/models/watermark";
import type { TextEngine } from "@/platform/graphics";
import { normalizeName } from "@/services/naming/photo-names";
import type { Size } from "@/utils/size";
import { getLayout, getOrigin, type Watermark } from "./watermark-layout";

/** A fraction of the photo's short edge. */
const FONT_SIZE_PER_SCALE = 0.25;
const FONT_SHRINK_FACTOR = 0.85;

/** The values of Skia's TextAlign, TextDirection and FontWeight enums. */
const TEXT_ALIGN = { left: 0, right: 1, center: 2 };
const TEXT_DIRECTION = { rtl: 0, ltr: 1 };
const BOLD_FONT_WEIGHT = 700;

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

const TEXT_ALIGN_BY_POSITION: Record<WatermarkPreset["position"], number> = {
  tl: TEXT_ALIGN.left,
  tr: TEXT_ALIGN.right,
  center: TEXT_ALIGN.center,
  bl: TEXT_ALIGN.left,
  br: TEXT_ALIGN.right,
};

export function createTextWatermark(textEngine: TextEngine, preset: WatermarkPreset): Watermark {
  const text = normalizeName(preset.text ?? "");

  /** Wraps the text to `area`, with a smaller font if it is still too tall. */
  function layOutText(fontSize: number, area: Size): SkParagraph {
    const paragraph = textEngine
      .createParagraphBuilder({
        textAlign: TEXT_ALIGN_BY_POSITION[preset.position],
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

  return {
    drawMark(canvas, photoSize) {
      const { shortEdge, area } = getLayout(photoSize);
      const paragraph = layOutText(shortEdge * preset.scale * FONT_SIZE_PER_SCALE, area);
      const { x, y } = getOrigin({ width: area.width, height: paragraph.getHeight() }, photoSize, preset);
      paragraph.paint(canvas, x, y);
      paragraph.dispose();
    },
    dispose: noop,
  };
}
