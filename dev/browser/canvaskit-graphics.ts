import { once } from "lodash-es";
import { createCanvasKitTextEngine } from "@/dev/canvaskit-text-engine";
import type { Graphics, SkiaApi } from "@/platform/graphics";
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

const loadTextEngine = once(async () =>
  createCanvasKitTextEngine(await loadSkia(), (fontPath) => fetchFromPrintService(`/fonts/${fontPath}`)),
);

export const canvasKitGraphics: Graphics = { loadSkia, loadTextEngine };
