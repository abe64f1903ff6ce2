import { range } from "lodash-es";
import { AppError } from "@/models/app-error";
import { concatBytes, readAscii } from "@/utils/bytes";
import { encodeUint16, encodeUint32 } from "./big-endian";
import { createBlockReader } from "./block-reader";
import { getSegmentBodies, MAX_PAYLOAD_LENGTH, replaceSegments, type Segment, SEGMENT_TYPES } from "./jpeg-header";

export const RESOURCE_IDS = { iptc: 0x0404, iptcDigest: 0x0425 };

const STANDARD_SIGNATURE = "8BIM";
const MAX_BODY_LENGTH = MAX_PAYLOAD_LENGTH - SEGMENT_TYPES.photoshop.identifier.length;

/** A JPEG stores its IPTC block as one of the Photoshop image resources in APP13. */
export interface PhotoshopResource {
  signature: string;
  id: number;
  name: Uint8Array;
  data: Uint8Array;
}

export function createIptcResource(data: Uint8Array): PhotoshopResource {
  return { signature: STANDARD_SIGNATURE, id: RESOURCE_IDS.iptc, name: new Uint8Array(), data };
}

export function hasResourceId(resource: PhotoshopResource, id: number): boolean {
  return resource.signature === STANDARD_SIGNATURE && resource.id === id;
}

/** The resources form one block, which continues from one segment to the next. */
export function readPhotoshopResources(segments: readonly Segment[]): PhotoshopResource[] {
  const reader = createBlockReader(concatBytes(getSegmentBodies(segments, SEGMENT_TYPES.photoshop)), "Photoshop");
  const resources: PhotoshopResource[] = [];
  while (reader.hasMoreData()) {
    const signature = readAscii(reader.readBytes(4), 0, 4);
    if (!/^\w{4}$/.test(signature)) {
      throw new AppError(
        "metadata.errors.unwritable",
        `The Photoshop resource at index ${resources.length} has no signature`,
      );
    }
    const id = reader.readInteger(2);
    // The name, with its length byte, and the data are each padded to an even length.
    const name = reader.readBytes(reader.readInteger(1));
    reader.skipPadding((name.length + 1) % 2);
    const data = reader.readBytes(reader.readInteger(4));
    reader.skipPadding(data.length % 2);
    resources.push({ signature, id, name, data });
  }
  return resources;
}

function encodeResource({ signature, id, name, data }: PhotoshopResource): Uint8Array {
  return concatBytes([
    new TextEncoder().encode(signature),
    encodeUint16(id),
    Uint8Array.of(name.length),
    name,
    new Uint8Array((name.length + 1) % 2),
    encodeUint32(data.length),
    data,
    new Uint8Array(data.length % 2),
  ]);
}

export function replacePhotoshopResources(
  segments: readonly Segment[],
  resources: readonly PhotoshopResource[],
): Segment[] {
  const block = concatBytes(resources.map(encodeResource));
  const bodies = range(0, block.length, MAX_BODY_LENGTH).map((start) => block.subarray(start, start + MAX_BODY_LENGTH));
  return replaceSegments(segments, SEGMENT_TYPES.photoshop, bodies);
}
