import { attempt, chunk, isError, isPlainObject } from "lodash-es";
import { pMapIterable } from "p-map";
import type { KeyValuePair, KeyValueStore } from "@/platform/key-value-store";
import { JOURNAL_KEY_PREFIX, parseJournal } from "./journal";
import { applyChanges, KEY_PREFIX, SHARD_KEY_PREFIX, type ShardMap } from "./shards";
import type { Transaction } from "./write-queue";

const CORRUPT_KEY_PREFIX = `${KEY_PREFIX}corrupt/`;

const READ_BATCH_SIZE = 32;
const READ_AHEAD_BATCH_COUNT = 4;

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
  const keys = await keyValueStore.listKeys(KEY_PREFIX);
  const listKeys = (prefix: string): string[] => keys.filter((key) => key.startsWith(prefix));
  const storedValues = new Map<string, string>();
  const shards: ShardMap = new Map();
  const corruptKeys: string[] = [];

  // The storage thread reads the next batches while this thread parses one.
  const batches = pMapIterable(chunk(keys, READ_BATCH_SIZE), (batch) => keyValueStore.readEntries(batch), {
    concurrency: READ_AHEAD_BATCH_COUNT,
  });
  for await (const entries of batches) {
    entries.forEach(([key, value]) => storedValues.set(key, value));
    for (const [key, value] of entries.filter(([entryKey]) => entryKey.startsWith(SHARD_KEY_PREFIX))) {
      const shard = attempt(JSON.parse, value);
      if (isPlainObject(shard)) {
        shards.set(key, shard);
      } else {
        corruptKeys.push(key);
      }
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
