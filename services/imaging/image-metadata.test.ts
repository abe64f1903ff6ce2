import fc from "fast-check";
import { attempt, isError, range } from "lodash-es";
import { describe, expect, it } from "vitest";
import { AppError } from "@/models/app-error";
import { photoSchema } from "@/models/photo";
import {
  buildDataset,
  buildIptcSegment,
  buildXmp,
  buildXmpSegment,
  createTestImage,
  insertSegments,
} from "@/test/jpeg-fixtures";
import { readImageMetadata } from "./image-metadata";

const FORMATS = ["jpeg", "png", "webp", "gif", "avif"];
const PLAIN_JPEG = await createTestImage().toBuffer();
const EXIF = {
  IFD0: { ImageDescription: "From EXIF" },
  IFD2: { DateTimeOriginal: "2024:12:31 23:30:00", OffsetTimeOriginal: "-03:00" },
  IFD3: { GPSLatitudeRef: "S", GPSLatitude: "33/1 30/1 0/1", GPSLongitudeRef: "W", GPSLongitude: "70/1 15/1 0/1" },
};
const EXIF_JPEG = await createTestImage().withExif(EXIF).toBuffer();
const EXIF_FIELDS = { takenAt: "2024-12-31T23:30:00-03:00", lat: -33.5, lon: -70.25, description: "From EXIF" };

function readWithXmp(properties, attributes, jpeg = PLAIN_JPEG) {
  return readImageMetadata(insertSegments(jpeg, buildXmpSegment(buildXmp(properties, attributes))));
}

async function readWithExif(exif) {
  return readImageMetadata(await createTestImage().withExif(exif).toBuffer());
}

describe("format and size", () => {
  it.each(["jpeg", "png", "gif", "avif"])("reads a %s file that has no metadata", async (format) => {
    const bytes = await createTestImage().toFormat(format).toBuffer();
    expect(readImageMetadata(bytes)).toMatchObject({
      format,
      width: 24,
      height: 16,
      takenAt: null,
      lat: null,
      tags: [],
    });
  });

  it("takes the size of a WebP file without an extended header from the decoder", async () => {
    const size = { width: 24, height: 16 };
    expect(readImageMetadata(await createTestImage().webp().toBuffer(), size)).toMatchObject({
      format: "webp",
      ...size,
    });
  });

  it.each(["jpeg", "avif"])("gives the upright size of a %s file in each orientation", async (format) => {
    const files = await Promise.all(
      range(1, 9).map((orientation) => createTestImage().toFormat(format).withMetadata({ orientation }).toBuffer()),
    );
    expect(files.map((bytes) => readImageMetadata(bytes).width)).toEqual([24, 24, 24, 24, 16, 16, 16, 16]);
  });

  it("follows the rotation of a HEIF container rather than its EXIF orientation", async () => {
    const bytes = await createTestImage().avif().withMetadata({ orientation: 6 }).toBuffer();
    bytes[bytes.indexOf("irot") + 4] = 0;
    expect(readImageMetadata(bytes).width).toBe(24);
  });

  it("accepts data after the end of a JPEG, as in a motion photo", () => {
    expect(readImageMetadata(Buffer.concat([PLAIN_JPEG, Buffer.alloc(500, 0xd9)])).format).toBe("jpeg");
  });

  it("reads a view into a larger buffer", () => {
    expect(readImageMetadata(Uint8Array.from([1, 2, 3, ...EXIF_JPEG]).subarray(3))).toMatchObject(EXIF_FIELDS);
  });
});

describe("time and position", () => {
  it.each(["jpeg", "png", "webp", "avif"])("reads the EXIF of a %s file", async (format) => {
    expect(readImageMetadata(await createTestImage().toFormat(format).withExif(EXIF).toBuffer())).toMatchObject(
      EXIF_FIELDS,
    );
  });

  it("falls back to the time of digitizing", async () => {
    expect((await readWithExif({ IFD2: { DateTimeDigitized: "2020:01:02 03:04:05" } })).takenAt).toBe(
      "2020-01-02T03:04:05",
    );
  });

  it("falls back to the XMP date", () => {
    expect(readWithXmp("", 'xmp:CreateDate="2022-01-10T15:15:44.31"').takenAt).toBe("2022-01-10T15:15:44.310");
  });

  it("does not use the modification time", async () => {
    expect((await readWithExif({ IFD0: { DateTime: "2020:01:02 03:04:05" } })).takenAt).toBeNull();
  });

  it.each(["0/1 0/1 0/1", "0/0 0/0 0/0", "200/1 0/1 0/1"])("gives no position for the coordinate %s", async (value) => {
    const metadata = await readWithExif({ IFD3: { ...EXIF.IFD3, GPSLatitude: value, GPSLongitude: value } });
    expect(metadata).toMatchObject({ lat: null, lon: null });
  });
});

describe("text", () => {
  it("reads only the default language of an XMP description", () => {
    const items = '<rdf:li xml:lang="x-default">&lt;hail&gt; سقف 屋根</rdf:li><rdf:li xml:lang="de">Hagel</rdf:li>';
    expect(readWithXmp(`<dc:description><rdf:Alt>${items}</rdf:Alt></dc:description>`).description).toBe(
      "<hail> سقف 屋根",
    );
  });

  it("skips a blank XMP description", () => {
    const property = '<dc:description><rdf:Alt><rdf:li xml:lang="x-default">   </rdf:li></rdf:Alt></dc:description>';
    expect(readWithXmp(property, "", EXIF_JPEG).description).toBe("From EXIF");
  });

  it("keeps the EXIF fields when the XMP is malformed", () => {
    expect(readWithXmp("<dc:description>", "", EXIF_JPEG)).toMatchObject(EXIF_FIELDS);
  });

  it.each(["utf8", "latin1"])("reads IPTC text in undeclared %s", (encoding) => {
    const segment = buildIptcSegment(
      buildDataset(2, 120, Buffer.from("Façade\r\nNord ", encoding)),
      buildDataset(2, 25, Buffer.from("grêle", encoding)),
    );
    expect(readImageMetadata(insertSegments(PLAIN_JPEG, segment))).toMatchObject({
      description: "Façade\nNord",
      tags: ["grêle"],
    });
  });

  it.each(["OLYMPUS DIGITAL CAMERA   ", "SONY DSC", "DCIM\\100MEDIA\\DJI_0042.JPG", "default", "sdr", "oplus_32"])(
    "ignores the camera's own description %j",
    async (ImageDescription) => {
      expect((await readWithExif({ IFD0: { ImageDescription } })).description).toBe("");
    },
  );

  it.each(["Stolen digital camera", "Samsung washer", "pan"])("keeps the description %j", async (ImageDescription) => {
    expect((await readWithExif({ IFD0: { ImageDescription } })).description).toBe(ImageDescription);
  });

  it("reads a UTF-8 EXIF description", () => {
    const bytes = Buffer.from(EXIF_JPEG);
    bytes.write("北屋根", bytes.indexOf("From EXIF"));
    expect(readImageMetadata(bytes).description).toBe("北屋根");
  });

  it.each(["ab\0\0\0\0\0\0\0", "ab       ", "ab\0      "])("drops the padding of the EXIF description %j", (text) => {
    const bytes = Buffer.from(EXIF_JPEG);
    bytes.write(text, bytes.indexOf("From EXIF"));
    expect(readImageMetadata(bytes).description).toBe("ab");
  });

  it("drops blank and repeated keywords and keeps the others as text", () => {
    const items = ["Roof", "roof", " ", "007", "Elm St, rear"].map((keyword) => `<rdf:li>${keyword}</rdf:li>`).join("");
    expect(readWithXmp(`<dc:subject><rdf:Bag>${items}</rdf:Bag></dc:subject>`).tags).toEqual([
      "Roof",
      "007",
      "Elm St, rear",
    ]);
  });

  it("reads a keyword that is not in an array", () => {
    expect(readWithXmp("<dc:subject>roof</dc:subject>").tags).toEqual(["roof"]);
  });

  it("reads Google's burst identifier", () => {
    const attributes = 'xmlns:GCamera="http://ns.google.com/photos/1.0/camera/" GCamera:BurstID="burst-7"';
    expect(readWithXmp("", attributes).burstId).toBe("burst-7");
  });
});

describe.each(FORMATS)("a damaged %s file", (format) => {
  const pendingFile = createTestImage().toFormat(format).withExif(EXIF).toBuffer();

  it("is rejected when it is truncated", async () => {
    const bytes = await pendingFile;
    for (const length of [12, 20, Math.floor(bytes.length / 2), bytes.length - 2]) {
      expect(attempt(readImageMetadata, bytes.subarray(0, length)), `length ${length}`).toMatchObject({
        code: "photos.errors.damaged",
      });
    }
  });

  it("gives either an AppError or fields that can be stored", async () => {
    const original = await pendingFile;
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.noBias(fc.nat(original.length - 1)), fc.nat(255))), (edits) => {
        const bytes = Uint8Array.from(original);
        edits.forEach(([offset, value]) => bytes.set([value], offset));
        const result = attempt(readImageMetadata, bytes);
        expect(isError(result) ? result instanceof AppError : photoSchema.partial().safeParse(result).success).toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
