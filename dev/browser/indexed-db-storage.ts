import { deleteDB, type IDBPDatabase, openDB, unwrap } from "idb";
import { type DeviceStorage, type DeviceTable, TABLE_NAMES } from "@/dev/fakes/device-storage";

const DATABASE_NAME = "shotdocket-device";

function openTable<Value>(database: IDBPDatabase, name: string): DeviceTable<Value> {
  const queuedValues = new Map<string, Value | undefined>();
  let lastCommit = Promise.resolve();

  async function commitQueuedValues(): Promise<void> {
    const entries = [...queuedValues];
    queuedValues.clear();
    const { store, done } = database.transaction(name, "readwrite");
    // The unwrapped store creates no promise for each request.
    const rawStore = unwrap(store) as IDBObjectStore;
    entries.forEach(([key, value]) => (value === undefined ? rawStore.delete(key) : rawStore.put(value, key)));
    await done;
  }

  return {
    listKeys: () => database.getAllKeys(name) as Promise<string[]>,
    readValue: (key) => database.get(name, key),
    readValues(keys) {
      const { store } = database.transaction(name);
      return Promise.all(keys.map((key) => store.get(key)));
    },
    async readAll() {
      const { store } = database.transaction(name);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, index) => [key as string, values[index]]));
    },
    // Writes that arrive during a commit share the next one. Collecting thousands of transactions stalls the page.
    async writeValues(entries) {
      if (entries.length === 0) {
        return;
      }
      if (queuedValues.size === 0) {
        lastCommit = lastCommit.then(commitQueuedValues, commitQueuedValues);
      }
      entries.forEach(([key, value]) => queuedValues.set(key, value));
      await lastCommit;
    },
  };
}

export async function openIndexedDbStorage(): Promise<DeviceStorage> {
  const database = await openDB(DATABASE_NAME, 1, {
    upgrade: (newDatabase) => TABLE_NAMES.forEach((name) => newDatabase.createObjectStore(name)),
    blocking: () => database.close(),
  });
  return { openTable: (name) => openTable(database, name) };
}

export async function eraseDevice(): Promise<void> {
  await deleteDB(DATABASE_NAME);
  localStorage.clear();
  location.assign("/");
}
