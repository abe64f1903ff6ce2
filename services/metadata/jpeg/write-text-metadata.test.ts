import fc from "fast-check";
import { castArray } from "lodash-es";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import { parseJpegSegments } from "@/services/imaging/jpeg-segments";
import {
  buildDataset,
  buildExtendedXmpSegment,
  buildIptcSegment,
  buildMultiPictureJpeg,
  buildPhotoshopSegment,
  buildResource,
  buildSegment,
  buildXmp,
  buildXmpSegment,
  containsBytes,
  createTestImage,
  decodePixels,
  insertSegments,
  readTags,
} from "@/test/jpeg-fixtures";
import { writeTextMetadata } from "./write-text-metadata";

const METADATA = { caption: "Roof <hail> & سقف 屋根 🏠", keywords: ["north slope", "منحدر", "<&>"] };
const EMPTY_METADATA = { caption: "", keywords: [] };
const DAMAGED = expect.objectContaining({ code: "photos.errors.damaged" });
const UNWRITABLE = expect.objectContaining({ code: "metadata.errors.unwritable" });
const OLD_SUBJECT = "<dc:subject><rdf:Bag><rdf:li>outdated</rdf:li></rdf:Bag></dc:subject>";

const plainJpeg = await createTestImage().toBuffer();
const gainMap = await createTestImage().greyscale().toBuffer();
const taggedJpeg = insertSegments(
  plainJpeg,
  buildXmpSegment(buildXmp(`${OLD_SUBJECT}<xmp:Label>Blå</xmp:Label>`, 'xmp:Rating="4" dc:description="outdated"')),
  buildIptcSegment(buildDataset(2, 120, "outdated"), buildDataset(2, 25, "outdated"), buildDataset(2, 80, "Ren\xe9")),
);

function writeWithSegments(...segments) {
  return writeTextMetadata(insertSegments(plainJpeg, ...segments), METADATA);
}

function readIptcText(bytes) {
  const { iptc } = readTags(bytes);
  const keywords = castArray(iptc?.Keywords ?? []).map((tag) => tag.description);
  return { caption: iptc?.["Caption/Abstract"]?.description ?? "", keywords };
}

function readXmpText(bytes) {
  const { xmp } = readTags(bytes);
  const keywords = xmp?.subject?.value.map((item) => item.value) ?? [];
  return { caption: xmp?.description?.value[0].value ?? "", keywords };
}

describe("the written text", () => {
  it("reads back from IPTC", () => {
    expect(readIptcText(writeTextMetadata(plainJpeg, METADATA))).toEqual(METADATA);
  });

  it("reads back from XMP", () => {
    expect(readXmpText(writeTextMetadata(plainJpeg, METADATA))).toEqual(METADATA);
  });

  it("reads back on import", () => {
    const { description, tags } = readImageMetadata(writeTextMetadata(taggedJpeg, METADATA));
    expect({ caption: description, keywords: tags }).toEqual(METADATA);
  });

  it("is declared as UTF-8 in IPTC", () => {
    expect(readTags(writeTextMetadata(plainJpeg, METADATA)).iptc["Coded Character Set"].description).toBe("UTF-8");
  });

  it("is truncated on character boundaries in IPTC", () => {
    const output = writeTextMetadata(plainJpeg, { caption: "屋".repeat(700), keywords: [`a${"🏠".repeat(20)}`] });
    expect(readIptcText(output)).toEqual({ caption: "屋".repeat(666), keywords: [`a${"🏠".repeat(15)}`] });
  });

  it.each(["🏠", "&"])("is whole in XMP at the maximum length, made of %s", (character) => {
    const metadata = { caption: character.repeat(4002), keywords: Array(100).fill(character.repeat(64)) };
    expect(readXmpText(writeTextMetadata(taggedJpeg, metadata))).toEqual(metadata);
  });

  it.each(["</rdf:li><rdf:li>a", "&amp; &#65;", "<![CDATA[a]]>", '<?xpacket end="w"?>', "$& $1", "a\r\nb\tc"])(
    "keeps %j literal",
    (caption) => {
      expect(readXmpText(writeTextMetadata(plainJpeg, { caption, keywords: [] })).caption).toBe(caption);
    },
  );

  it("omits characters that XML cannot hold", () => {
    const output = writeTextMetadata(plainJpeg, { caption: "a\0b\x1bc\ud800", keywords: ["\x07", "d\uffff"] });
    expect(readXmpText(output)).toEqual({ caption: "abc", keywords: ["d"] });
  });

  it("replaces the old text in every packet and block", () => {
    const extraSegments = [buildXmpSegment(buildXmp(OLD_SUBJECT)), buildIptcSegment(buildDataset(2, 25, "outdated"))];
    const output = writeTextMetadata(insertSegments(taggedJpeg, ...extraSegments), METADATA);
    expect(containsBytes(output, "outdated")).toBe(false);
  });

  it("removes the fields when it is empty", () => {
    const { iptc, xmp } = readTags(writeTextMetadata(taggedJpeg, EMPTY_METADATA));
    expect([iptc["Caption/Abstract"], iptc.Keywords, xmp.description, xmp.subject].filter(Boolean)).toEqual([]);
  });

  it("adds no segment when it is empty", () => {
    expect(Buffer.from(writeTextMetadata(plainJpeg, EMPTY_METADATA))).toEqual(plainJpeg);
  });
});

describe("the rest of the file", () => {
  it.each([false, true])("keeps its pixels (progressive: %s)", async (progressive) => {
    const input = await createTestImage().jpeg({ progressive }).toBuffer();
    expect(await decodePixels(writeTextMetadata(input, METADATA))).toEqual(await decodePixels(input));
  });

  it("keeps EXIF and the ICC profile", async () => {
    const input = await createTestImage()
      .withExif({ IFD0: { Make: "Acme" } })
      .withIccProfile("p3")
      .toBuffer();
    const { exif, icc } = await sharp(input).metadata();
    const output = writeTextMetadata(input, METADATA);
    expect([containsBytes(output, exif), containsBytes(output, icc)]).toEqual([true, true]);
  });

  it("keeps EXIF as the first segment", async () => {
    const input = await createTestImage()
      .withExif({ IFD0: { Make: "Acme" } })
      .toBuffer();
    expect(Buffer.from(writeTextMetadata(input, METADATA)).indexOf("Exif\0\0")).toBe(6);
  });

  it("keeps other XMP properties", () => {
    const { xmp } = readTags(writeTextMetadata(taggedJpeg, METADATA));
    expect([xmp.Rating.value, xmp.Label.value]).toEqual(["4", "Blå"]);
  });

  it.each([
    ["a nested subject", `<xmp:Part><rdf:Description>${OLD_SUBJECT}</rdf:Description></xmp:Part>`],
    ["line separators", "<xmp:Label>a\u2028b&#13;c</xmp:Label>"],
  ])("keeps %s in XMP", (_, property) => {
    expect(containsBytes(writeWithSegments(buildXmpSegment(buildXmp(property))), property)).toBe(true);
  });

  it("keeps an XMP packet that is padded with null bytes", () => {
    const output = writeWithSegments(buildXmpSegment(`${buildXmp("", 'xmp:Rating="4"')}  \0\0`));
    expect(readTags(output).xmp.Rating.value).toBe("4");
  });

  it("keeps extended XMP", () => {
    const segment = buildExtendedXmpSegment(buildXmp("<xmp:Depth>AAAA</xmp:Depth>"));
    expect(containsBytes(writeWithSegments(buildXmpSegment(buildXmp("")), segment), segment)).toBe(true);
  });

  it.each([
    ["undeclared Windows-1252", [buildDataset(2, 80, "Ren\xe9 \x96 \x80")], "René – €"],
    ["undeclared UTF-8", [buildDataset(2, 80, Buffer.from("René 屋"))], "René 屋"],
    ["declared Latin-1", [buildDataset(1, 90, "\x1b.A"), buildDataset(2, 80, "\xe9")], "é"],
    ["declared UTF-8", [buildDataset(1, 90, "\x1b%G"), buildDataset(2, 80, Buffer.from("سقف"))], "سقف"],
  ])("keeps other IPTC text in %s", (_, datasets, expected) => {
    expect(readTags(writeWithSegments(buildIptcSegment(...datasets))).iptc["By-line"].description).toBe(expected);
  });

  it("keeps a binary IPTC dataset with an extended length", () => {
    const preview = buildDataset(2, 202, Buffer.alloc(40_000, 0xe9));
    expect(containsBytes(writeWithSegments(buildIptcSegment(preview)), preview)).toBe(true);
  });

  it("keeps other Photoshop resources", () => {
    const resources = Buffer.concat([buildResource(0x07d0, "odd", "Path"), buildResource(0x07d1, "even", "Cut")]);
    expect(containsBytes(writeWithSegments(buildPhotoshopSegment(resources)), resources)).toBe(true);
  });

  it("keeps a Photoshop resource that spans segments", () => {
    const resource = buildResource(0x040c, Buffer.alloc(90_000, "thumbnail"));
    const output = writeWithSegments(
      buildPhotoshopSegment(resource.subarray(0, 50_000)),
      buildPhotoshopSegment(resource.subarray(50_000)),
    );
    const bodies = parseJpegSegments(output)
      .filter(({ marker }) => marker === 0xed)
      .map(({ payload }) => payload.subarray("Photoshop 3.0\0".length));
    expect(containsBytes(Buffer.concat(bodies), resource)).toBe(true);
  });

  it("loses the stale IPTC digest", () => {
    const digest = buildResource(0x0425, "0123456789abcdef");
    expect(containsBytes(writeWithSegments(buildPhotoshopSegment(digest)), digest)).toBe(false);
  });

  it("keeps trailing data", () => {
    const output = writeTextMetadata(Buffer.concat([plainJpeg, Buffer.from("motion clip")]), METADATA);
    expect(Buffer.from(output.subarray(-13)).toString("latin1")).toBe("\xff\xd9motion clip");
  });

  it.each([
    ["a big-endian index", taggedJpeg, {}],
    ["a little-endian index", taggedJpeg, { isLittleEndian: true }],
    ["XMP before the index", plainJpeg, { leadingSegments: [buildXmpSegment(buildXmp(""))] }],
    ["a header that shrinks", insertSegments(plainJpeg, buildXmpSegment(buildXmp("") + " ".repeat(4000))), {}],
    ["fill bytes after the index", insertSegments(plainJpeg, Buffer.from([0xff, 0xff])), {}],
  ])("keeps a gain map addressable with %s", (_, jpeg, options) => {
    const output = writeTextMetadata(buildMultiPictureJpeg(jpeg, gainMap, options), METADATA);
    const [primaryImage, secondImage] = readTags(output).mpf.Images;
    expect(primaryImage.ImageSize.value).toBe(output.length - gainMap.length);
    expect(Buffer.from(secondImage.image)).toEqual(gainMap);
  });

  it("is not modified in place", () => {
    const input = buildMultiPictureJpeg(taggedJpeg, gainMap);
    writeTextMetadata(input, METADATA);
    expect(input).toEqual(buildMultiPictureJpeg(taggedJpeg, gainMap));
  });
});

describe("failures", () => {
  it.each([
    ["an empty file", Buffer.alloc(0)],
    ["another format", Buffer.concat([Buffer.from("GIF89a"), plainJpeg])],
    ["a truncated header", plainJpeg.subarray(0, 40)],
    ["a truncated scan", plainJpeg.subarray(0, -10)],
    ["a scan with no frame", Buffer.from([0xff, 0xd8, 0xff, 0xda, 0, 2, 1, 2, 0xff, 0xd9])],
  ])("reports %s as damaged", (_, input) => {
    expect(() => writeTextMetadata(input, METADATA)).toThrow(DAMAGED);
  });

  it.each([
    ["malformed XMP", buildXmpSegment(buildXmp("<xmp:Label>"))],
    ["XMP that is not UTF-8", buildXmpSegment(Buffer.from(buildXmp("<xmp:Label>é</xmp:Label>"), "latin1"))],
    ["XMP with no RDF", buildXmpSegment("<note/>")],
    ["XMP that outgrows its segment", buildXmpSegment(buildXmp(`<xmp:Label>${"a".repeat(65_100)}</xmp:Label>`))],
    ["a subject in extended XMP", buildExtendedXmpSegment(buildXmp(OLD_SUBJECT))],
    ["a truncated IPTC dataset", buildIptcSegment(buildDataset(2, 80, "name").subarray(0, -1))],
    ["IPTC text in ISO 8859-5", buildIptcSegment(buildDataset(1, 90, "\x1b-L"), buildDataset(2, 80, "\xb0"))],
    ["a truncated Photoshop resource", buildPhotoshopSegment(buildResource(0x040c, "data").subarray(0, -2))],
    ["a truncated MPF index", buildSegment(0xe2, "MPF\0MM\0*")],
  ])("reports %s as unwritable", (_, segment) => {
    expect(() => writeWithSegments(segment)).toThrow(UNWRITABLE);
  });
});

describe("properties", () => {
  const multiPictureJpeg = buildMultiPictureJpeg(taggedJpeg, gainMap);
  const jpegArbitrary = fc.constantFrom(plainJpeg, taggedJpeg, multiPictureJpeg);

  it("gives the same bytes when any text is written twice", () => {
    const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: "binary-ascii" }));
    fc.assert(
      fc.property(jpegArbitrary, fc.record({ caption: text, keywords: fc.array(text) }), (jpeg, metadata) => {
        const output = writeTextMetadata(jpeg, metadata);
        expect(Buffer.compare(writeTextMetadata(output, metadata), output)).toBe(0);
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it("gives a known error or a sound file for a cut or mutated JPEG", () => {
    const offset = fc.noBias(fc.nat(multiPictureJpeg.length - 1));
    const mutations = fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 4 });
    const cut = fc.option(fc.tuple(offset, fc.nat(multiPictureJpeg.length)), { freq: 2 });
    const getScan = (bytes) => bytes.subarray(parseJpegSegments(bytes).at(-1).start);
    let writtenCount = 0;

    fc.assert(
      fc.property(mutations, cut, (changes, removedRange) => {
        const values = [...multiPictureJpeg];
        for (const [index, value] of changes) {
          values[index] = value;
        }
        if (removedRange) {
          values.splice(...removedRange);
        }
        const input = Uint8Array.from(values);
        let output;
        try {
          output = writeTextMetadata(input, METADATA);
        } catch (error) {
          expect(["photos.errors.damaged", "metadata.errors.unwritable"]).toContain(error.code);
          return;
        }
        writtenCount++;
        expect(Buffer.compare(getScan(output), getScan(input))).toBe(0);
        expect(containsBytes(output, METADATA.caption)).toBe(true);
        expect(Buffer.compare(writeTextMetadata(output, METADATA), output)).toBe(0);
      }),
      { seed: 7, numRuns: 2000 },
    );
    expect(writtenCount).toBeGreaterThan(200);
  });
});
