import { expect, test, vi } from "vitest";
import { createJpeg, createJpegFiles } from "@/test/images";
import { nodeCryptography } from "@/test/node-platform";
import { createReportFixture, setUpChromiumPrinter } from "@/test/report-fixtures";
import { createAppWithPhotos } from "@/test/test-app";
import { getIds } from "@/utils/get-ids";

const OFFLINE = { controls: { isOnline: false } };

const printHtml = setUpChromiumPrinter();

test("submits the hash of the original bytes, the capture time and the location", async () => {
  const { app, folder } = await createAppWithPhotos(0);
  const files = await createJpegFiles(1, { lat: 39.75, lon: -105 });
  const { photos } = await app.importFiles(folder.id, files);
  const submit = vi.spyOn(app.platform.stampService, "submit");

  await app.photoStamper.stampPhotos(getIds(photos));

  const sha256 = await nodeCryptography.computeSha256(files[0].bytes);
  await expect.poll(() => submit.mock.calls).toEqual([[sha256, photos[0].takenAt, { lat: 39.75, lon: -105 }]]);
});

test("hashes the file again when the stored hash is out of date", async () => {
  const { app, photos } = await createAppWithPhotos(1, OFFLINE);
  const editedBytes = await createJpeg({ seed: 9 });
  app.photoStore.updateRecord(photos[0].id, { sha256: "0".repeat(64) });
  vi.spyOn(app.platform.photoLibrary, "readAsset").mockResolvedValue(editedBytes);

  await app.photoStamper.stampPhotos(getIds(photos));

  expect(app.stampStore.listRecords()).toMatchObject([{ sha256: await nodeCryptography.computeSha256(editedBytes) }]);
});

test("does not stamp a photo twice", async () => {
  const { app, photos } = await createAppWithPhotos(2, OFFLINE);
  await app.photoStamper.stampPhotos([photos[0].id]);

  await app.photoStamper.stampPhotos(getIds(photos));

  expect(app.stampStore.listRecords().map((stamp) => stamp.photoId)).toEqual(getIds(photos));
});

test("skips a missing photo by name and stamps the others", async () => {
  const { app, photos } = await createAppWithPhotos(2, OFFLINE);
  await app.device.photoLibrary.removeAsset(photos[0].assetUri);

  expect(await app.photoStamper.stampPhotos(getIds(photos))).toMatchObject({
    succeededCount: 1,
    skippedItems: [{ name: "photo-1", error: { code: "photos.errors.missing" } }],
  });
});

test("queues nothing without a StampService", async () => {
  const { app, photos } = await createAppWithPhotos(1, { platform: { stampService: null } });

  await expect(app.photoStamper.stampPhotos(getIds(photos))).rejects.toMatchObject({
    code: "stamps.errors.notConfigured",
  });
  expect(app.stampStore.listRecords()).toEqual([]);
});

test("a report's photo log prints the transaction of a confirmed stamp", async () => {
  const { app, photos, setOptions, generatePdf } = await createReportFixture({ photoCount: 1, printHtml });
  setOptions({ hasPhotoLog: true });
  await app.photoStamper.stampPhotos(getIds(photos));
  const proof = await vi.waitUntil(() => app.stampStore.listRecords()[0].proof, { timeout: 30_000 });

  const { pages } = await generatePdf();

  expect(pages.at(-1).text).toContain(proof.txHash);
});
