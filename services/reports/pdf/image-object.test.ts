import sharp from "sharp";
import { expect, test } from "vitest";
import { parseJpegSegments } from "@/services/imaging/jpeg-segments";
import { createJpeg } from "@/test/images";
import { serializeImageObject } from "./image-object";

test("the stream has the JPEG's pixels without its EXIF segment", async () => {
  const jpeg = await createJpeg({ lat: 39.7, lon: -104.9 });

  const stream = Buffer.concat(serializeImageObject(jpeg).slice(1, -1));

  expect((await sharp(jpeg).metadata()).exif).toBeDefined();
  expect((await sharp(stream).metadata()).exif).toBeUndefined();
  expect((await sharp(stream).raw().toBuffer()).equals(await sharp(jpeg).raw().toBuffer())).toBe(true);
});

test("an arithmetic-coded JPEG is rejected", async () => {
  const jpeg = await createJpeg();
  const baselineFrame = parseJpegSegments(jpeg).find(({ marker }) => marker === 0xc0);
  jpeg[baselineFrame.start + 1] = 0xc9;

  expect(() => serializeImageObject(jpeg)).toThrow("frame header");
});
