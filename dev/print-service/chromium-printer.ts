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
  const browser = await chromium.launch({
    executablePath: findChromium(),
    // Hinted glyph advances would space the letters unevenly on paper.
    args: ["--font-render-hinting=none"],
    // Playwright's handlers would close Chromium but leave this process running, with its port bound.
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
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
