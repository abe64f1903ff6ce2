import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/store/persistence/database";
import { getShardIndex, SHARD_KEY_PREFIX } from "@/store/persistence/shards";

export type RecordMap<Value> = ReadonlyMap<string, Value>;

/** A zustand store of records by id. Each change applies at once and is persisted in the background. */
export interface CollectionStore<Value> extends Omit<StoreApi<RecordMap<Value>>, "setState"> {
  getRecord(id: string): Value | undefined;
  /** Omits the ids that have no record. */
  getRecords(ids: readonly string[]): Value[];
  listRecords(): Value[];
  putRecords(records: readonly Value[]): void;
  /** Does nothing if there is no such record. */
  updateRecord(id: string, changes: Partial<Value>): void;
  deleteRecords(ids: readonly string[]): void;
}

/** Without `shardCount`, each record has a storage key of its own, which suits large records. */
export function createCollectionStore<Value extends { id: string }>(
  database: Database,
  name: string,
  schema: ZodType<Value>,
  shardCount?: number,
): CollectionStore<Value> {
  const keyPrefix = `${SHARD_KEY_PREFIX}${name}/`;
  const { setState, ...store } = createStore<RecordMap<Value>>(() => database.loadRecords(keyPrefix, schema));

  function getShardKey(id: string): string {
    return `${keyPrefix}${shardCount ? getShardIndex(id, shardCount) : id}`;
  }

  function putRecords(records: readonly Value[]): void {
    const nextState = new Map(store.getState());
    records.forEach((record) => nextState.set(record.id, record));
    database.writeChanges(records.map((record) => [getShardKey(record.id), record.id, record]));
    setState(nextState, true);
  }

  return {
    ...store,
    getRecord: (id) => store.getState().get(id),
    getRecords: (ids) => ids.flatMap((id) => store.getState().get(id) ?? []),
    listRecords: () => [...store.getState().values()],
    putRecords,
    updateRecord(id, changes) {
      const record = store.getState().get(id);
      if (record) {
        putRecords([{ ...record, ...changes }]);
      }
    },
    deleteRecords(ids) {
      const nextState = new Map(store.getState());
      ids.forEach((id) => nextState.delete(id));
      database.writeChanges(ids.map((id) => [getShardKey(id), id, null]));
      setState(nextState, true);
    },
  };
}
