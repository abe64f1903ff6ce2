import sharp from "sharp";

function createMemoryStorage() {
  const tables = new Map();
  return {
    openTable(name) {
      const table = tables.get(name) ?? new Map();
      tables.set(name, table);
      return {
        readAll: async () => new Map(table),
        listKeys: async () => [...table.keys()],
        readValue: async (key) => table.get(key),
        readValues: async (keys) => keys.map((key) => table.get(key)),
        writeValues: async (entries) =>
          entries.forEach(([key, value]) => (value === undefined ? table.delete(key) : table.set(key, value))),
      };
    },
  };
}

const sharpImageCodec = {
  measureImage: async (bytes) => (await sharp(bytes).metadata()).autoOrient,
  async transcodeImage(bytes, { target, format, quality }) {
    const image = sharp(bytes)
      .autoOrient()
      .resize(target ?? {});
    const encoder = format === "png" ? image.png() : image.jpeg({ quality: Math.round(quality * 100) });
    const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
    return { bytes: new Uint8Array(data), width: info.width, height: info.height };
  },
};

/** The user picks `pickedAssetIds` and allows each delete prompt. The other two arrays record what the system saw. */
export function createNodeHost(overrides = {}) {
  const host = {
    pickedAssetIds: [],
    deletePromptSizes: [],
    deliveredFiles: [],
    storage: createMemoryStorage(),
    imageCodec: sharpImageCodec,
    systemUi: {
      pickAssets: async () => host.pickedAssetIds,
      async confirmDeletion(assetCount) {
        host.deletePromptSizes.push(assetCount);
        return true;
      },
      async deliverFile(file) {
        host.deliveredFiles.push(file);
      },
    },
    printHtml: () => Promise.reject(new Error("Pass printHtml to createNodeHost to generate a report")),
    createImageUrl: async (bytes) => `memory:${bytes.length}`,
    ...overrides,
  };
  return host;
}
