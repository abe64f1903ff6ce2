import sharp from "sharp";
import { expect, test } from "vitest";
import { toDocumentRef } from "@/platform/file-system";
import { createJpeg } from "@/test/images";
import { createReportFixture } from "@/test/report-fixtures";

async function createAppWithLogo() {
  const { app, pickLogo } = await createReportFixture({ photoCount: 1 });
  await pickLogo(await createJpeg({ width: 1600, height: 400 }));
  return { app, pickLogo, logoPath: app.businessProfileStore.getState().logoPath };
}

test("a logo is stored as a bounded copy in the documents directory", async () => {
  const { app, logoPath } = await createAppWithLogo();

  const bytes = await app.device.fileSystem.readFile(toDocumentRef(logoPath));

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 800, height: 200 });
});

test("replacing the logo deletes the previous file", async () => {
  const { app, pickLogo, logoPath } = await createAppWithLogo();

  await pickLogo(await createJpeg());

  expect(await app.device.fileSystem.getFileInfo(toDocumentRef(logoPath))).toBeNull();
});

test("a file that is not an image is rejected and the logo stays", async () => {
  const { app, pickLogo, logoPath } = await createAppWithLogo();

  await expect(pickLogo(new Uint8Array(100))).rejects.toMatchObject({ code: "photos.errors.notAnImage" });

  expect(app.businessProfileStore.getState().logoPath).toBe(logoPath);
});
