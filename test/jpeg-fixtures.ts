// Builds metadata segments without the app's encoders, so that tests do not check the writer against itself.
import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import ExifReader from "exifreader";
import sharp from "sharp";

export function createTestImage() {
  const pixels = Buffer.from(Array.from({ length: 24 * 16 * 3 }, (_, index) => (index * 37) % 256));
  return sharp(pixels, { raw: { width: 24, height: 16, channels: 3 } }).jpeg();
}

export function insertSegments(jpeg, ...segments) {
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

function encodeInteger(value, length, isLittleEndian = false) {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return isLittleEndian ? bytes.reverse() : bytes;
}

/** Strings are encoded as one byte per character. */
function joinParts(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));
}

export function buildSegment(marker, ...parts) {
  const payload = joinParts(...parts);
  return joinParts([0xff, marker], encodeInteger(payload.length + 2, 2), payload);
}

export function buildDataset(record, number, value) {
  const length = value.length < 0x8000 ? [encodeInteger(value.length, 2)] : [[0x80, 4], encodeInteger(value.length, 4)];
  return joinParts([0x1c, record, number], ...length, value);
}

export function buildResource(id, data, name = "") {
  const paddedName = joinParts([name.length], name, Buffer.alloc((name.length + 1) % 2));
  const padding = Buffer.alloc(data.length % 2);
  return joinParts("8BIM", encodeInteger(id, 2), paddedName, encodeInteger(data.length, 4), data, padding);
}

export function buildPhotoshopSegment(...resources) {
  return buildSegment(0xed, "Photoshop 3.0\0", ...resources);
}

export function buildIptcSegment(...datasets) {
  return buildPhotoshopSegment(buildResource(0x0404, joinParts(...datasets)));
}

export function buildXmp(properties, attributes = "") {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"
        xmlns:xmp="http://ns.adobe.com/xap/1.0/" ${attributes}>${properties}</rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`;
}

export function buildXmpSegment(xml) {
  return buildSegment(0xe1, "http://ns.adobe.com/xap/1.0/\0", Buffer.from(xml));
}

export function buildExtendedXmpSegment(xml) {
  const chunkHeader = ["A".repeat(32), encodeInteger(xml.length, 4), encodeInteger(0, 4)];
  return buildSegment(0xe1, "http://ns.adobe.com/xmp/extension/\0", ...chunkHeader, xml);
}

/** Appends `secondImage` to `jpeg`, with an MPF index that follows `leadingSegments`. */
export function buildMultiPictureJpeg(jpeg, secondImage, { isLittleEndian = false, leadingSegments = [] } = {}) {
  const encodeShorts = (...values) => values.map((value) => encodeInteger(value, 2, isLittleEndian));
  const encodeLongs = (...values) => values.map((value) => encodeInteger(value, 4, isLittleEndian));

  function buildPrimaryImage(primarySize, secondOffset) {
    const header = [isLittleEndian ? "II" : "MM", ...encodeShorts(42), ...encodeLongs(8)];
    const directory = [...encodeShorts(1, 0xb002, 7), ...encodeLongs(32, 26, 0)];
    const entries = encodeLongs(0x030000, primarySize, 0, 0, 0, secondImage.length, secondOffset, 0);
    return insertSegments(jpeg, ...leadingSegments, buildSegment(0xe2, "MPF\0", ...header, ...directory, ...entries));
  }

  const draft = buildPrimaryImage(0, 0);
  const tiffStart = draft.indexOf("MPF\0") + 4;
  return Buffer.concat([buildPrimaryImage(draft.length, draft.length - tiffStart), secondImage]);
}

export function readTags(bytes) {
  const domParser = new DOMParser({ onError: onErrorStopParsing });
  return ExifReader.load(Uint8Array.from(bytes).buffer, { expanded: true, domParser });
}

export function decodePixels(bytes) {
  return sharp(bytes).raw().toBuffer();
}

export function containsBytes(bytes, part) {
  return Buffer.from(bytes).includes(part);
}
