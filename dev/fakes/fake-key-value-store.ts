import type { KeyValuePair, KeyValueStore } from "@/platform/key-value-store";
import type { Controls } from "./controls";
import type { DeviceStorage } from "./device-storage";

const MAX_VALUE_BYTES = 2_000_000;

export function createFakeKeyValueStore(storage: DeviceStorage, controls: Controls): KeyValueStore {
  const table = storage.openTable<string>("keyValues");
  return {
    listKeys: async (keyPrefix) => (await table.listKeys()).filter((key) => key.startsWith(keyPrefix)),
    async readEntries(keys) {
      const values = await table.readValues(keys);
      return keys.flatMap((key, index): KeyValuePair[] => (values[index] === undefined ? [] : [[key, values[index]]]));
    },
    async writeEntries(entries) {
      // One write for each key, because iOS is not atomic across keys.
      for (const [key, value] of entries) {
        if (
          controls.getState().keyValueWriteMode === "fail" ||
          new TextEncoder().encode(value).length > MAX_VALUE_BYTES
        ) {
          throw new Error(`Writing ${value.length} characters to key ${key} failed`);
        }
        await table.writeValues([[key, value]]);
      }
    },
    deleteEntries: (keys) => table.writeValues(keys.map((key) => [key, undefined])),
  };
}
