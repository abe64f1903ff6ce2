import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValuePair, KeyValueStore } from "@/platform/key-value-store";

export const keyValueStore: KeyValueStore = {
  listKeys: async (keyPrefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)),
  async readEntries(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([key, value]): KeyValuePair[] => (value === null ? [] : [[key, value]]));
  },
  // AsyncStorage rejects an empty list.
  async writeEntries(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async deleteEntries(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
