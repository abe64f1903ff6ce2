import { mapValues, omit } from "lodash-es";
import { expect, it } from "vitest";
// Data as users have it on their phones. A schema change needs a migration, never an edit of this fixture.
import FORMAT_1_VALUES from "@/test/format-1-values.json";
import { createMemoryKeyValueStore } from "@/test/memory-key-value-store";
import { openStores } from "./stores";

async function openFormat1Stores() {
  const values = new Map(Object.entries(mapValues(FORMAT_1_VALUES, (shard) => JSON.stringify(shard))));
  const stores = await openStores(createMemoryKeyValueStore(values));
  return { values, database: stores.database, recordStores: Object.values(omit(stores, "database")) };
}

it("loads every record of format 1, and the fixture covers every store", async () => {
  const { recordStores } = await openFormat1Stores();
  const expected = Object.values(omit(FORMAT_1_VALUES, "db/data/format")).flatMap(Object.values);

  const recordLists = recordStores.map((store) => store.listRecords?.() ?? [store.getState()]);

  expect(recordLists).not.toContainEqual([]);
  expect(new Set(recordLists.flat())).toEqual(new Set(expected));
});

it("writes each record back to its format 1 key", async () => {
  const { values, database, recordStores } = await openFormat1Stores();

  for (const store of recordStores) {
    store.putRecords?.(store.listRecords());
    store.updateState?.({});
  }
  await database.flushChanges();

  expect(mapValues(Object.fromEntries(values), (value) => JSON.parse(value))).toEqual(FORMAT_1_VALUES);
});
