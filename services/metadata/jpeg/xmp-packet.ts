import { type Document, DOMParser, onErrorStopParsing, XMLSerializer } from "@xmldom/xmldom";
import { AppError } from "@/models/app-error";

export const RDF_NAMESPACE = "http://www.w3.org/1999/02/22-rdf-syntax-ns#";

const EMPTY_DOCUMENT = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${RDF_NAMESPACE}"/></x:xmpmeta>`;
// The XMP specification fixes this id for every packet.
const PACKET_HEADER = '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>';
const PACKET_TRAILER = '<?xpacket end="w"?>';

/** An empty `packet` gives a document with no properties. */
export function parseXmpPacket(packet: Uint8Array): Document {
  const parser = new DOMParser({
    onError: onErrorStopParsing,
    // The default follows XML 1.1, which would also turn U+0085, U+2028 and U+2029 in existing text into line feeds.
    normalizeLineEndings: (source) => source.replace(/\r\n?/g, "\n"),
  });
  try {
    // Some cameras pad the packet with null bytes.
    const xml = new TextDecoder("utf-8", { fatal: true }).decode(packet).replaceAll("\0", "").trim();
    return parser.parseFromString(xml || EMPTY_DOCUMENT, "text/xml");
  } catch (cause) {
    throw new AppError("metadata.errors.unwritable", "The XMP packet is not well-formed UTF-8 XML", { cause });
  }
}

/** Leaves out the original padding, so that the whole segment is available for text. */
export function encodeXmpPacket({ documentElement }: Document): Uint8Array {
  const xml = documentElement ? new XMLSerializer().serializeToString(documentElement) : "";
  // The serializer leaves carriage returns unescaped, and parsers would read those as line feeds.
  return new TextEncoder().encode(PACKET_HEADER + xml.replaceAll("\r", "&#13;") + PACKET_TRAILER);
}
