import { chromium } from "@playwright/test";
import pLimit from "p-limit";
import type { Size } from "@/utils/size";
import { findChromium } from "./find-chromium";

const POINTS_PER_INCH = 72;

export interface ChromiumPrinter {
  printHtml(html: string, pageSize: Size): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Prints with scripts and the network off. */
export async function launchChromiumPrinter(): Promise<ChromiumPrinter> {
  // Hinted glyph advances would space the letters unevenly on paper.
  const browser = await chromium.launch({ executablePath: findChromium(), args: ["--font-render-hinting=none"] });
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.route("**/*", (route) => route.abort());
  const runSerially = pLimit(1);

  return {
    printHtml: (html, { width, height }) =>
      runSerially(async () => {
        await page.setContent(html, { timeout: 0 });
        return page.pdf({
          width: `${width / POINTS_PER_INCH}in`,
          height: `${height / POINTS_PER_INCH}in`,
          printBackground: true,
        });
      }),
    close: () => browser.close(),
  };
}
