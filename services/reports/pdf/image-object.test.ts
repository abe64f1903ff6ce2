import sharp from "sharp";
import { expect, test } from "vitest";
import { createJpeg } from "@/test/images";
import { serializeImageObject } from "./image-object";

test("the stream has the JPEG's pixels without its EXIF segment", async () => {
  const jpeg = await createJpeg({ lat: 39.7, lon: -104.9 });

  const stream = Buffer.concat(serializeImageObject(jpeg).slice(1, -1));

  expect((await sharp(jpeg).metadata()).exif).toBeDefined();
  expect((await sharp(stream).metadata()).exif).toBeUndefined();
  expect((await sharp(stream).raw().toBuffer()).equals(await sharp(jpeg).raw().toBuffer())).toBe(true);
});
