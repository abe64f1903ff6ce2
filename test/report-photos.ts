import { range } from "lodash-es";
import sharp from "sharp";
import { createRandom } from "@/dev/random";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";

/** Six levels a channel give 216 colors that stay distinct after JPEG compression. */
const LEVEL_COUNT = 6;
const LEVEL_STEP = 51;

/** A gray photo whose top left quarter encodes `serialNumber`, so that a test can identify it and check its rotation. */
export function createCodedImage(serialNumber, { width = 96, height = 72 } = {}) {
  const [r, g, b] = range(3).map(
    (digit) => (Math.floor(serialNumber / LEVEL_COUNT ** digit) % LEVEL_COUNT) * LEVEL_STEP,
  );
  const quarter = { width: width / 2, height: height / 2, channels: 3, background: { r, g, b } };
  return sharp({ create: quarter }).extend({ right: width / 2, bottom: height / 2, background: "#cccccc" });
}

/** Decodes the serial number from an image of readPdf. */
export function readSerialNumber(image) {
  return image.getColor(0.25, 0.25).reduceRight((sum, value) => sum * LEVEL_COUNT + Math.round(value / LEVEL_STEP), 0);
}

/** Files named photo-1.jpg, photo-2.jpg and so on, taken a minute apart. They cycle through `sizes`. */
export function createCodedFiles(count, sizes = [{}]) {
  return Promise.all(
    range(count).map(async (index) => {
      const jpeg = await createCodedImage(index + 1, sizes[index % sizes.length])
        .jpeg()
        .toBuffer();
      const takenAt = new Date(Date.UTC(2026, 4, 12, 9, index)).toISOString().replace("Z", "-06:00");
      return {
        name: `photo-${index + 1}.jpg`,
        bytes: writeCaptureMetadata(jpeg, { takenAt, lat: 39.7392, lon: -104.9903 }),
      };
    }),
  );
}

/** Distinct files of pure noise, which compresses worse than any real photo. */
export function createNoiseFiles(count, { width, height }) {
  const random = createRandom(1);
  const byteCount = width * height * 3;
  const noise = new Uint8Array(byteCount + count).map(() => random() * 256);
  return Promise.all(
    range(count).map(async (index) => {
      const image = sharp(noise.slice(index, index + byteCount), { raw: { width, height, channels: 3 } });
      return { name: `noise-${index + 1}.jpg`, bytes: await image.jpeg().toBuffer() };
    }),
  );
}
