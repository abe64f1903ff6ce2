import { deleteDB, openDB } from "idb";
import { type DeviceStorage, TABLE_NAMES } from "@/dev/fakes/device-storage";

const DATABASE_NAME = "shotdocket-device";

export async function openIndexedDbStorage(): Promise<DeviceStorage> {
  const database = await openDB(DATABASE_NAME, 1, {
    upgrade: (newDatabase) => TABLE_NAMES.forEach((name) => newDatabase.createObjectStore(name)),
    blocking: () => database.close(),
  });

  return {
    openTable: (name) => ({
      readValue: (key) => database.get(name, key),
      async readAll() {
        const { store } = database.transaction(name);
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
        return new Map(keys.map((key, index) => [key as string, values[index]]));
      },
      async writeValues(entries) {
        if (entries.length > 0) {
          const { store, done } = database.transaction(name, "readwrite");
          await Promise.all([
            ...entries.map(([key, value]) => (value === undefined ? store.delete(key) : store.put(value, key))),
            done,
          ]);
        }
      },
    }),
  };
}

export async function eraseDevice(): Promise<void> {
  await deleteDB(DATABASE_NAME);
  localStorage.clear();
  location.assign("/");
}
