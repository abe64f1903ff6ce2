import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/store/persistence/database";
import { SHARD_KEY_PREFIX } from "@/store/persistence/shards";

const RECORD_ID = "value";

/** A zustand store of one persisted record. */
export interface ValueStore<Value> extends Omit<StoreApi<Value>, "setState"> {
  updateState(changes: Partial<Value>): void;
}

export function createValueStore<Value>(
  database: Database,
  name: string,
  schema: ZodType<Value>,
  defaultValue: Value,
): ValueStore<Value> {
  const shardKey = `${SHARD_KEY_PREFIX}${name}/0`;
  const { setState, ...store } = createStore<Value>(
    () => database.loadRecords(shardKey, schema).get(RECORD_ID) ?? defaultValue,
  );

  return {
    ...store,
    updateState(changes) {
      const nextState = { ...store.getState(), ...changes };
      database.writeChanges([[shardKey, RECORD_ID, nextState]]);
      setState(nextState, true);
    },
  };
}
