import { phone } from "../phone";

export default {
  getAllKeys: async () => [...phone.keyValues.keys()],
  multiGet: async (keys) => keys.map((key) => [key, phone.keyValues.get(key) ?? null]),
  async multiSet(entries) {
    if (entries.length === 0) {
      throw new Error("multiSet expects at least one key-value pair");
    }
    entries.forEach(([key, value]) => phone.keyValues.set(key, value));
  },
  multiRemove: async (keys) => keys.forEach((key) => phone.keyValues.delete(key)),
};
