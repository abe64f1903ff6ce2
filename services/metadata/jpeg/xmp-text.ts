import { type Document, type Element, NAMESPACE } from "@xmldom/xmldom";
import { AppError } from "@/models/app-error";
import { concatBytes } from "@/utils/bytes";
import { getSegmentBodies, replaceSegments, type Segment, SEGMENT_TYPES } from "./jpeg-header";
import { EMPTY_TEXT_METADATA, hasText, type TextMetadata } from "./text-metadata";
import { encodeXmpPacket, parseXmpPacket, RDF_NAMESPACE } from "./xmp-packet";

const DC_NAMESPACE = "http://purl.org/dc/elements/1.1/";
/** A GUID of 32 characters, the total length and the chunk's offset. */
const EXTENDED_CHUNK_HEADER_LENGTH = 40;

/** Descendants do not count: a nested description is about a region or a source file, not this photo. */
function getChildElements(parent: Element, namespace: string, localName: string): Element[] {
  return Array.from(parent.getElementsByTagNameNS(namespace, localName)).filter(
    (element) => element.parentNode === parent,
  );
}

function removeProperty(description: Element, localName: string): void {
  description.removeAttributeNS(DC_NAMESPACE, localName);
  for (const property of getChildElements(description, DC_NAMESPACE, localName)) {
    description.removeChild(property);
  }
}

function createArrayProperty(
  document: Document,
  name: string,
  arrayType: "rdf:Alt" | "rdf:Bag",
  values: readonly string[],
): Element {
  const property = document.createElementNS(DC_NAMESPACE, name);
  const array = property.appendChild(document.createElementNS(RDF_NAMESPACE, arrayType));
  for (const value of values) {
    const item = document.createElementNS(RDF_NAMESPACE, "rdf:li");
    if (arrayType === "rdf:Alt") {
      item.setAttributeNS(NAMESPACE.XML, "xml:lang", "x-default");
    }
    item.appendChild(document.createTextNode(value));
    array.appendChild(item);
  }
  return property;
}

function appendDescription(document: Document, root: Element): Element {
  const description = document.createElementNS(RDF_NAMESPACE, "rdf:Description");
  description.setAttributeNS(RDF_NAMESPACE, "rdf:about", "");
  description.setAttributeNS(NAMESPACE.XMLNS, "xmlns:dc", DC_NAMESPACE);
  root.appendChild(description);
  return description;
}

function updateXmpPacket(packet: Uint8Array, { caption, keywords }: TextMetadata): Uint8Array {
  const document = parseXmpPacket(packet);
  const root = document.getElementsByTagNameNS(RDF_NAMESPACE, "RDF").item(0);
  if (!root) {
    throw new AppError("metadata.errors.unwritable", "The XMP packet has no rdf:RDF element");
  }
  const descriptions = getChildElements(root, RDF_NAMESPACE, "Description");
  for (const description of descriptions) {
    removeProperty(description, "description");
    removeProperty(description, "subject");
  }
  const target = descriptions[0] ?? appendDescription(document, root);
  if (caption) {
    target.appendChild(createArrayProperty(document, "dc:description", "rdf:Alt", [caption]));
  }
  if (keywords.length > 0) {
    target.appendChild(createArrayProperty(document, "dc:subject", "rdf:Bag", keywords));
  }
  return encodeXmpPacket(document);
}

/** Extended XMP is copied as it is, so a description or subject in it would contradict the new one. */
function assertNoExtendedText(segments: readonly Segment[]): void {
  const chunks = getSegmentBodies(segments, SEGMENT_TYPES.extendedXmp).map((body) =>
    body.subarray(EXTENDED_CHUNK_HEADER_LENGTH),
  );
  if (/dc:(description|subject)\b/.test(new TextDecoder().decode(concatBytes(chunks)))) {
    throw new AppError("metadata.errors.unwritable", "The extended XMP holds dc:description or dc:subject");
  }
}

/** Sets dc:description and dc:subject. Where a file has several packets, only the first holds them afterwards. */
export function setXmpText(segments: readonly Segment[], metadata: TextMetadata): Segment[] {
  assertNoExtendedText(segments);
  const packets = getSegmentBodies(segments, SEGMENT_TYPES.xmp).map((packet, index) =>
    updateXmpPacket(packet, index === 0 ? metadata : EMPTY_TEXT_METADATA),
  );
  if (packets.length === 0 && hasText(metadata)) {
    packets.push(updateXmpPacket(new Uint8Array(), metadata));
  }
  return replaceSegments(segments, SEGMENT_TYPES.xmp, packets);
}
