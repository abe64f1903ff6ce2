import ExifReader from "exifreader";
import { partition } from "lodash-es";
import { AppError } from "@/models/app-error";
import { readAscii } from "@/utils/bytes";
import { DATASET_IDS, encodeIptcDatasets, type IptcDataset } from "./iptc-datasets";
import { encodeJpegHeader } from "./jpeg-header";
import { createIptcResource, replacePhotoshopResources } from "./photoshop-resources";

// A block declares its character set with an ISO 2022 escape sequence.
const UTF8_DECLARATION = "\x1b%G";
const LATIN1_DECLARATIONS = ["\x1b-A", "\x1b.A"];

const LAST_TEXT_RECORD = 2;
/** Version numbers, format codes, the rasterized caption and the preview. */
const BINARY_DATASET_IDS = [0x0100, 0x0114, 0x0116, 0x0178, 0x017a, 0x0200, 0x027d, 0x02c8, 0x02c9, 0x02ca];

function isNonAsciiText({ id, value }: IptcDataset): boolean {
  return id >> 8 <= LAST_TEXT_RECORD && !BINARY_DATASET_IDS.includes(id) && value.some((byte) => byte > 0x7f);
}

/** The phone's TextDecoder is UTF-8 only. exifreader decodes legacy text but takes only files, hence the wrapper. */
function decodeLegacyText(value: Uint8Array): string | undefined {
  const resource = createIptcResource(encodeIptcDatasets([{ id: DATASET_IDS.caption, value }]));
  const header = encodeJpegHeader(replacePhotoshopResources([], [resource]));
  return ExifReader.load(header, { expanded: true }).iptc?.["Caption/Abstract"]?.description;
}

function transcodeDataset({ id, value }: IptcDataset, declaration: string): IptcDataset {
  const isSupported = !declaration.startsWith("\x1b") || LATIN1_DECLARATIONS.includes(declaration);
  const text = isSupported ? decodeLegacyText(value) : undefined;
  if (text === undefined) {
    throw new AppError(
      "metadata.errors.unwritable",
      `Cannot decode IPTC dataset 0x${id.toString(16)} in character set ${JSON.stringify(declaration)}`,
    );
  }
  return { id, value: new TextEncoder().encode(text) };
}

/** Declares UTF-8, which applies to the whole block, and converts the existing text so that it reads the same. */
export function convertDatasetsToUtf8(datasets: readonly IptcDataset[]): IptcDataset[] {
  const [[characterSet], otherDatasets] = partition(datasets, ({ id }) => id === DATASET_IDS.characterSet);
  const declaration = characterSet ? readAscii(characterSet.value, 0, UTF8_DECLARATION.length) : "";
  return [
    { id: DATASET_IDS.characterSet, value: new TextEncoder().encode(UTF8_DECLARATION) },
    ...otherDatasets.map((dataset) =>
      declaration !== UTF8_DECLARATION && isNonAsciiText(dataset) ? transcodeDataset(dataset, declaration) : dataset,
    ),
  ];
}
