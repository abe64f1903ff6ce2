import { attempt, isError, isPlainObject } from "lodash-es";
import type { KeyValuePair, KeyValueStore } from "@/platform/key-value-store";
import { JOURNAL_KEY_PREFIX, parseJournal } from "./journal";
import { applyChanges, KEY_PREFIX, SHARD_KEY_PREFIX, type ShardMap } from "./shards";
import type { Transaction } from "./write-queue";

const CORRUPT_KEY_PREFIX = `${KEY_PREFIX}corrupt/`;

interface LoadedShards {
  shards: ShardMap;
  recoveredTransaction: Transaction | null;
  /** The values that failed to parse in this load. */
  corruptEntries: KeyValuePair[];
  /** The number of values that earlier launches moved to a corrupt key. */
  movedValueCount: number;
}

/** Reads every shard and replays the journal in memory. It writes nothing. */
export async function loadShards(keyValueStore: KeyValueStore): Promise<LoadedShards> {
  const storedValues = new Map(await keyValueStore.readEntries(KEY_PREFIX));
  const listKeys = (prefix: string): string[] => [...storedValues.keys()].filter((key) => key.startsWith(prefix));
  const shards: ShardMap = new Map();
  const corruptKeys: string[] = [];

  for (const key of listKeys(SHARD_KEY_PREFIX)) {
    const shard = attempt(JSON.parse, storedValues.get(key));
    if (isPlainObject(shard)) {
      shards.set(key, shard);
    } else {
      corruptKeys.push(key);
    }
  }

  const journalKeys = listKeys(JOURNAL_KEY_PREFIX);
  const changes = attempt(parseJournal, storedValues);
  let recoveredTransaction: Transaction | null = null;
  if (isError(changes)) {
    corruptKeys.push(...journalKeys);
  } else if (journalKeys.length > 0) {
    applyChanges(shards, changes);
    recoveredTransaction = { changes, journalKeys };
  }

  return {
    shards,
    recoveredTransaction,
    corruptEntries: corruptKeys.map((key) => [key, storedValues.get(key) ?? ""]),
    movedValueCount: listKeys(CORRUPT_KEY_PREFIX).length,
  };
}

/** Moves each corrupt value, unchanged, to a key that no store writes. */
export async function moveCorruptValues(
  keyValueStore: KeyValueStore,
  { corruptEntries, movedValueCount }: LoadedShards,
): Promise<void> {
  await keyValueStore.writeEntries(
    corruptEntries.map(([key, value], index) => [`${CORRUPT_KEY_PREFIX}${movedValueCount + index}/${key}`, value]),
  );
  await keyValueStore.deleteEntries(corruptEntries.map(([key]) => key));
}
