import sharp from "sharp";

/** Well above the noise of a second JPEG compression. */
const CHANGE_THRESHOLD = 24;

export function decodeUpright(bytes) {
  return sharp(bytes).autoOrient().toColorspace("srgb").removeAlpha().raw().toBuffer({ resolveWithObject: true });
}

/** The box around the pixels that differ, in fractions of the image's size. Null if none differs. */
export async function findChangedRegion(originalBytes, copyBytes) {
  const [original, { data, info }] = await Promise.all([originalBytes, copyBytes].map(decodeUpright));
  if (original.info.width !== info.width || original.info.height !== info.height) {
    throw new Error(`The copy is ${info.width} x ${info.height}, not ${original.info.width} x ${original.info.height}`);
  }
  const region = { left: 1, top: 1, right: 0, bottom: 0, maxDifference: 0 };
  for (let offset = 0; offset < data.length; offset++) {
    const difference = Math.abs(data[offset] - original.data[offset]);
    if (difference > CHANGE_THRESHOLD) {
      const x = (Math.floor(offset / 3) % info.width) / info.width;
      const y = Math.floor(offset / 3 / info.width) / info.height;
      region.left = Math.min(region.left, x);
      region.right = Math.max(region.right, x);
      region.top = Math.min(region.top, y);
      region.bottom = y;
      region.maxDifference = Math.max(region.maxDifference, difference);
    }
  }
  return region.maxDifference > 0 ? region : null;
}
