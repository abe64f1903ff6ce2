import { isEmpty, partition, uniq } from "lodash-es";
import pLimit from "p-limit";
import type { KeyValueStore } from "@/platform/key-value-store";
import { deleteJournal, writeJournal } from "./journal";
import { applyChanges, type RecordChange, serializeShard, type ShardMap } from "./shards";

export interface Transaction {
  changes: RecordChange[];
  /** Null until the journal is committed. */
  journalKeys: string[] | null;
}

export interface WriteQueue {
  enqueueChanges(changes: RecordChange[]): void;
  flushChanges(): Promise<void>;
}

function getChangeKey([shardKey, recordId]: RecordChange): string {
  return `${shardKey}/${recordId}`;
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

  function enqueueChanges(changes: RecordChange[]): void {
    changes.forEach((change) => queuedChanges.set(getChangeKey(change), change));
  }

  async function writeTransaction(transaction: Transaction): Promise<void> {
    unfinishedTransaction = transaction;
    const dirtyKeys = uniq(transaction.changes.map(([shardKey]) => shardKey));
    if (dirtyKeys.length > 1) {
      transaction.journalKeys ??= await writeJournal(keyValueStore, transaction.changes);
    }
    applyChanges(shards, transaction.changes);
    const [emptyKeys, populatedKeys] = partition(dirtyKeys, (key) => isEmpty(shards.get(key)));
    await keyValueStore.writeEntries(populatedKeys.map((key) => [key, serializeShard(shards.get(key))]));
    await keyValueStore.deleteEntries(emptyKeys);
    if (transaction.journalKeys) {
      await deleteJournal(keyValueStore, transaction.journalKeys);
    }
    unfinishedTransaction = null;
  }

  /** A later change of the same record wins, so a value that the store rejects does not block the queue for good. */
  async function requeueTransaction({ changes }: Transaction): Promise<void> {
    // A write of the commit key that rejected may still have taken effect.
    await deleteJournal(keyValueStore, []);
    enqueueChanges(changes.filter((change) => !queuedChanges.has(getChangeKey(change))));
    unfinishedTransaction = null;
  }

  async function writeQueuedChanges(): Promise<void> {
    if (unfinishedTransaction?.journalKeys) {
      // A committed journal must be finished before the next one overwrites it.
      await writeTransaction(unfinishedTransaction);
    } else if (unfinishedTransaction) {
      await requeueTransaction(unfinishedTransaction);
    }
    if (queuedChanges.size > 0) {
      const changes = [...queuedChanges.values()];
      queuedChanges.clear();
      await writeTransaction({ changes, journalKeys: null });
    }
  }

  return { enqueueChanges, flushChanges: () => runSerially(writeQueuedChanges) };
}
