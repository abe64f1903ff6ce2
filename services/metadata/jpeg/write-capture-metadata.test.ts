import fc from "fast-check";
import sharp from "sharp";
import { expect, it } from "vitest";
import { readImageMetadata } from "@/services/imaging/image-metadata";
import {
  buildDataset,
  buildExtendedXmpSegment,
  buildIptcSegment,
  buildSegment,
  buildXmp,
  buildXmpSegment,
  containsBytes,
  createTestImage,
  decodePixels,
  insertSegments,
  readTags,
} from "@/test/jpeg-fixtures";
import { writeCaptureMetadata } from "./write-capture-metadata";

const CAPTURE = { takenAt: "2025-12-31T23:30:05.042-03:00", lat: -34.6037389, lon: -58.3815704 };
const plainJpeg = await createTestImage().toBuffer();

it.each([
  CAPTURE,
  { ...CAPTURE, takenAt: "2025-06-01T08:00:00" },
  { ...CAPTURE, takenAt: "2025-06-01T08:00:00.500" },
  { ...CAPTURE, takenAt: "2025-06-01T08:00:00+05:45" },
  { ...CAPTURE, takenAt: null },
  { ...CAPTURE, lat: null, lon: null },
  { takenAt: null, lat: null, lon: null },
])("round-trips %j", (capture) => {
  expect(readImageMetadata(writeCaptureMetadata(plainJpeg, capture))).toMatchObject(capture);
});

it("writes a UTC time with a numeric offset", () => {
  const output = writeCaptureMetadata(plainJpeg, { ...CAPTURE, takenAt: "2025-06-01T08:00:00Z" });
  expect(readTags(output).exif.OffsetTimeOriginal.description).toBe("+00:00");
});

it("round-trips any coordinates to seven decimal places", () => {
  const createCoordinate = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);
  fc.assert(
    fc.property(createCoordinate(90), createCoordinate(180), (lat, lon) => {
      fc.pre(lat !== 0 || lon !== 0);
      expect(readImageMetadata(writeCaptureMetadata(plainJpeg, { ...CAPTURE, lat, lon }))).toMatchObject({ lat, lon });
    }),
    { seed: 7, numRuns: 300 },
  );
});

it.each([
  { lat: null, lon: null },
  { lat: 1, lon: null },
])("removes existing GPS tags for %j", (coordinates) => {
  const output = writeCaptureMetadata(writeCaptureMetadata(plainJpeg, CAPTURE), { ...CAPTURE, ...coordinates });
  expect(Object.keys(readTags(output).exif).filter((name) => name.startsWith("GPS"))).toEqual([]);
});

it.each([
  ["XMP", buildXmpSegment(buildXmp("<xmp:City>Rosario</xmp:City>"))],
  ["extended XMP", buildExtendedXmpSegment(buildXmp("<xmp:City>Rosario</xmp:City>"))],
  ["IPTC", buildIptcSegment(buildDataset(2, 90, "Rosario"))],
  ["a comment", buildSegment(0xfe, "Rosario")],
  ["a vendor segment", buildSegment(0xe5, "Rosario")],
])("removes a location held in %s", (_, segment) => {
  expect(containsBytes(writeCaptureMetadata(insertSegments(plainJpeg, segment), CAPTURE), "Rosario")).toBe(false);
});

it.each(["srgb", "cmyk"])("keeps the pixels of a %s image", async (colourspace) => {
  const input = await createTestImage().toColourspace(colourspace).toBuffer();
  expect(await decodePixels(writeCaptureMetadata(input, CAPTURE))).toEqual(await decodePixels(input));
});

it("keeps the ICC profile", async () => {
  const input = await createTestImage().withIccProfile("p3").toBuffer();
  const { icc } = await sharp(input).metadata();
  expect(containsBytes(writeCaptureMetadata(input, CAPTURE), icc)).toBe(true);
});

it("gives the same bytes when written twice", () => {
  const output = writeCaptureMetadata(plainJpeg, CAPTURE);
  expect(writeCaptureMetadata(output, CAPTURE)).toEqual(output);
});

it("reports a truncated file as damaged", () => {
  expect(() => writeCaptureMetadata(plainJpeg.subarray(0, -10), CAPTURE)).toThrow(
    expect.objectContaining({ code: "photos.errors.damaged" }),
  );
});

it.each([{ takenAt: "yesterday" }, { lat: 91 }, { lon: NaN }])("reports %o as unwritable", (invalidField) => {
  expect(() => writeCaptureMetadata(plainJpeg, { ...CAPTURE, ...invalidField })).toThrow(
    expect.objectContaining({ code: "metadata.errors.unwritable" }),
  );
});
