import { isEmpty, partition, uniq } from "lodash-es";
import pLimit from "p-limit";
import type { KeyValueStore } from "@/platform/key-value-store";
import { deleteJournal, writeJournal } from "./journal";
import { applyChanges, type RecordChange, type ShardMap } from "./shards";

export interface Transaction {
  changes: RecordChange[];
  /** Null until the journal is committed. */
  journalKeys: string[] | null;
}

export interface WriteQueue {
  enqueueChanges(changes: RecordChange[]): void;
  flushChanges(): Promise<void>;
}

/** `recoveredTransaction` is one that an earlier process journaled. It is written before anything else. */
export function createWriteQueue(
  keyValueStore: KeyValueStore,
  shards: ShardMap,
  recoveredTransaction: Transaction | null,
): WriteQueue {
  const runSerially = pLimit(1);
  const queuedChanges = new Map<string, RecordChange>();
  let unfinishedTransaction = recoveredTransaction;

  async function writeTransaction(transaction: Transaction): Promise<void> {
    // After a failure the same transaction is retried first, so that a committed journal is never overwritten.
    unfinishedTransaction = transaction;
    const dirtyKeys = uniq(transaction.changes.map(([shardKey]) => shardKey));
    if (dirtyKeys.length > 1) {
      transaction.journalKeys ??= await writeJournal(keyValueStore, transaction.changes);
    }
    applyChanges(shards, transaction.changes);
    const [emptyKeys, populatedKeys] = partition(dirtyKeys, (key) => isEmpty(shards.get(key)));
    await keyValueStore.writeEntries(populatedKeys.map((key) => [key, JSON.stringify(shards.get(key))]));
    await keyValueStore.deleteEntries(emptyKeys);
    if (transaction.journalKeys) {
      await deleteJournal(keyValueStore, transaction.journalKeys);
    }
    unfinishedTransaction = null;
  }

  async function writeQueuedChanges(): Promise<void> {
    if (unfinishedTransaction) {
      await writeTransaction(unfinishedTransaction);
    }
    if (queuedChanges.size > 0) {
      const changes = [...queuedChanges.values()];
      queuedChanges.clear();
      await writeTransaction({ changes, journalKeys: null });
    }
  }

  return {
    enqueueChanges(changes) {
      for (const change of changes) {
        const [shardKey, recordId] = change;
        queuedChanges.set(`${shardKey}/${recordId}`, change);
      }
    },
    flushChanges: () => runSerially(writeQueuedChanges),
  };
}
