import { attempt, isError, isPlainObject } from "lodash-es";
import type { KeyValueStore } from "@/platform/key-value-store";
import { JOURNAL_KEY_PREFIX, parseJournal } from "./journal";
import { applyChanges, KEY_PREFIX, SHARD_KEY_PREFIX, type ShardMap } from "./shards";
import type { Transaction } from "./write-queue";

const CORRUPT_KEY_PREFIX = `${KEY_PREFIX}corrupt/`;

interface LoadedShards {
  shards: ShardMap;
  recoveredTransaction: Transaction | null;
  corruptValueCount: number;
}

/** Reads every shard and replays the journal. A value that is not valid JSON moves, unchanged, to a key of its own. */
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

  const previousCorruptCount = listKeys(CORRUPT_KEY_PREFIX).length;
  await keyValueStore.writeEntries(
    corruptKeys.map((key, index) => [
      `${CORRUPT_KEY_PREFIX}${previousCorruptCount + index}/${key}`,
      storedValues.get(key) ?? "",
    ]),
  );
  await keyValueStore.deleteEntries(corruptKeys);
  return { shards, recoveredTransaction, corruptValueCount: previousCorruptCount + corruptKeys.length };
}
