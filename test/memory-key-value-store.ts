import { noop } from "lodash-es";

/**
 * A KeyValueStore over the Map `values` that changes one key at a time, as iOS does.
 * `beforeChange(key, value)` can reject to simulate a failure, or never settle to simulate a kill.
 */
export function createMemoryKeyValueStore(values, beforeChange = noop) {
  return {
    listKeys: async (keyPrefix) => [...values.keys()].filter((key) => key.startsWith(keyPrefix)),
    readEntries: async (keys) => [...values].filter(([key]) => keys.includes(key)),
    async writeEntries(entries) {
      for (const [key, value] of entries) {
        await beforeChange(key, value);
        values.set(key, value);
      }
    },
    async deleteEntries(keys) {
      for (const key of keys) {
        await beforeChange(key, null);
        values.delete(key);
      }
    },
  };
}
