import type { Page } from "@playwright/test";

/** Reads an asset of the simulated photo library. A data URL crosses the protocol much faster than an array. */
export async function readAsset(page: Page, assetId: string): Promise<Uint8Array> {
  const dataUrl = await page.evaluate(async (id) => {
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([new Uint8Array(await shotDocket.device.photoLibrary.readContent(id))]));
    await new Promise((resolve) => reader.addEventListener("load", resolve));
    return reader.result as string;
  }, assetId);
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
}
