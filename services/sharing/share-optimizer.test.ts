import sharp from "sharp";
import { expect, it } from "vitest";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { createJpeg } from "@/test/images";
import {
  buildDataset,
  buildIptcSegment,
  buildSegment,
  buildXmp,
  buildXmpSegment,
  containsBytes,
  insertSegments,
  readTags,
} from "@/test/jpeg-fixtures";
import { createAppWithFiles } from "@/test/library-fixtures";
import { findChangedRegion } from "@/test/pixel-comparison";

const CAPTURE = { takenAt: "2026-05-12T09:00:00-03:00", lat: -34.6037, lon: -58.3816 };

async function shareFile(bytes, { keepLocation = false, displayName = "photo" } = {}) {
  const { app, photos } = await createAppWithFiles([bytes]);
  app.photoService.renamePhoto(photos[0].id, displayName);
  await app.shareOptimizer.shareOptimizedPhoto(photos[0].id, { keepLocation });
  return app.host.deliveredFiles[0];
}

it.each([
  [3000, 1500, 2048, 1024],
  [1500, 3000, 1024, 2048],
  [640, 480, 640, 480],
])("shares %i x %i as %i x %i", async (sourceWidth, sourceHeight, width, height) => {
  const { bytes } = await shareFile(await createJpeg({ width: sourceWidth, height: sourceHeight }));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width, height });
});

it("applies the orientation to the pixels", async () => {
  const original = await sharp(await createJpeg())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { bytes } = await shareFile(original);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 480, height: 640, orientation: 1 });
  expect(await findChangedRegion(original, bytes)).toBeNull();
});

it("names the file after the photo, as a JPEG", async () => {
  const png = await sharp(await createJpeg())
    .png()
    .toBuffer();
  expect(await shareFile(png, { displayName: "North slope سقف" })).toMatchObject({
    fileName: "North slope سقف.jpg",
    mimeType: "image/jpeg",
  });
});

it("removes the location from EXIF, XMP, IPTC, comments and trailing data", async () => {
  const city = "Buenos Aires";
  const jpeg = insertSegments(
    await createJpeg(CAPTURE),
    buildXmpSegment(buildXmp(`<dc:coverage>${city}</dc:coverage>`)),
    buildIptcSegment(buildDataset(2, 90, city)),
    buildSegment(0xfe, city),
  );
  const { bytes } = await shareFile(Buffer.concat([jpeg, Buffer.from(city)]));
  expect(readTags(bytes).gps).toBeUndefined();
  expect(containsBytes(bytes, city)).toBe(false);
});

it("writes the location when the user keeps it", async () => {
  const { bytes } = await shareFile(await createJpeg(CAPTURE), { keepLocation: true });
  expect(readImageMetadata(bytes)).toMatchObject(CAPTURE);
});
