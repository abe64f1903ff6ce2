import { sortBy } from "lodash-es";
import { truncateUtf8 } from "@/utils/text";
import { encodeUint16 } from "./big-endian";
import { DATASET_IDS, encodeIptcDatasets, type IptcDataset, parseIptcDatasets } from "./iptc-datasets";
import { convertDatasetsToUtf8 } from "./iptc-encoding";
import type { Segment } from "./jpeg-header";
import {
  createIptcResource,
  hasResourceId,
  readPhotoshopResources,
  replacePhotoshopResources,
  RESOURCE_IDS,
} from "./photoshop-resources";
import { EMPTY_TEXT_METADATA, hasText, type TextMetadata } from "./text-metadata";

const MAX_CAPTION_BYTES = 2000;
const MAX_KEYWORD_BYTES = 64;
const RECORD_VERSION = 4;

function createTextDataset(id: number, text: string, maxBytes: number): IptcDataset {
  return { id, value: new TextEncoder().encode(truncateUtf8(text, maxBytes)) };
}

function updateIptcBlock(block: Uint8Array, { caption, keywords }: TextMetadata): Uint8Array {
  const datasets = convertDatasetsToUtf8(
    parseIptcDatasets(block).filter(({ id }) => id !== DATASET_IDS.caption && id !== DATASET_IDS.keyword),
  );
  if (!datasets.some(({ id }) => id === DATASET_IDS.recordVersion)) {
    datasets.push({ id: DATASET_IDS.recordVersion, value: encodeUint16(RECORD_VERSION) });
  }
  if (caption) {
    datasets.push(createTextDataset(DATASET_IDS.caption, caption, MAX_CAPTION_BYTES));
  }
  datasets.push(...keywords.map((keyword) => createTextDataset(DATASET_IDS.keyword, keyword, MAX_KEYWORD_BYTES)));
  return encodeIptcDatasets(sortBy(datasets, "id"));
}

/** Sets the IPTC caption and keywords. Where a file has several IPTC blocks, only the first holds them afterwards. */
export function setIptcText(segments: readonly Segment[], metadata: TextMetadata): Segment[] {
  // A digest that no longer matches makes readers prefer the truncated IPTC text to the XMP.
  const resources = readPhotoshopResources(segments).filter(
    (resource) => !hasResourceId(resource, RESOURCE_IDS.iptcDigest),
  );
  const iptcResources = resources.filter((resource) => hasResourceId(resource, RESOURCE_IDS.iptc));
  for (const [index, resource] of iptcResources.entries()) {
    resource.data = updateIptcBlock(resource.data, index === 0 ? metadata : EMPTY_TEXT_METADATA);
  }
  if (iptcResources.length === 0 && hasText(metadata)) {
    resources.unshift(createIptcResource(updateIptcBlock(new Uint8Array(), metadata)));
  }
  return replacePhotoshopResources(segments, resources);
}
