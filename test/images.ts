import sharp from "sharp";
import { createRandom } from "@/dev/random";
import { writeCaptureMetadata } from "@/services/metadata/jpeg/write-capture-metadata";

/** A smooth pattern that depends only on `seed`, so that two sizes of one seed look alike. */
export async function createJpeg({ seed = 1, width = 640, height = 480, takenAt = null, lat = null, lon = null } = {}) {
  const random = createRandom(seed);
  const pixels = Uint8Array.from({ length: 12 * 9 * 3 }, () => 30 + random() * 150);
  const jpeg = await sharp(pixels, { raw: { width: 12, height: 9, channels: 3 } })
    .resize(width, height, { fit: "fill" })
    .jpeg({ quality: 85 })
    .toBuffer();
  return writeCaptureMetadata(jpeg, { takenAt, lat, lon });
}

/** Files named photo-1.jpg, photo-2.jpg and so on, taken a minute apart. */
export function createJpegFiles(count, options = {}) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const takenAt = new Date(Date.UTC(2026, 4, 12, 9, index)).toISOString().replace("Z", "-06:00");
      return { name: `photo-${index + 1}.jpg`, bytes: await createJpeg({ seed: index + 1, takenAt, ...options }) };
    }),
  );
}
