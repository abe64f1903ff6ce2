import { expect } from "@playwright/test";
import { readPdf } from "@/test/pdf-reader";
import { createCodedFiles } from "@/test/report-photos";

/** Ends in the folder "Roof inspection", which holds photo-1, photo-2 and so on. */
export async function openFolder(app, photoCount) {
  await app.launchApp({ tier: "personal" });
  await app.createFolder("Roof inspection", await createCodedFiles(photoCount));
}

/** Ends in the builder, with the reference CL-12. */
export async function openBuilder(app, photoCount = 3) {
  await openFolder(app, photoCount);
  await app.pressButtons("Report");
  await app.getField("Reference number").fill("CL-12");
}

export function getCaptionField(app, index) {
  return app.getField(`Caption for photo CL-12-${index}`);
}

/** `serialNumbers` identifies the photos of the builder's first rows. */
export async function expectPhotoOrder(app, serialNumbers) {
  for (const [index, serialNumber] of serialNumbers.entries()) {
    const row = app.page.getByTestId("caption-row").filter({ has: getCaptionField(app, index + 1) });
    await expect(row.getByText(`photo-${serialNumber}`, { exact: true })).toBeAttached();
  }
}

/** Reads the PDF from the share sheet, and ends in the preview. */
export async function receivePdf(app) {
  return readPdf((await app.receiveFile()).bytes);
}

export async function generatePdf(app) {
  await app.pressButtons("Generate");
  return receivePdf(app);
}
