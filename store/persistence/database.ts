import { noop } from "lodash-es";
import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/models/app-error";
import type { KeyValueStore } from "@/platform/key-value-store";
import { loadShards } from "./load-shards";
import { migrateShards, type Migration, MIGRATIONS } from "./migrations";
import { type RecordChange, SHARD_KEY_PREFIX } from "./shards";
import { createWriteQueue } from "./write-queue";

const QUARANTINE_KEY_PREFIX = `${SHARD_KEY_PREFIX}quarantine/`;

interface DatabaseStatus {
  /** The unwritten changes stay in memory, and each later write retries them. */
  hasWriteFailed: boolean;
  unreadableCount: number;
}

export interface Database {
  statusStore: StoreApi<DatabaseStatus>;
  /** Call once for each prefix. A record that fails `schema` moves to quarantine. */
  loadRecords<Value>(shardKeyPrefix: string, schema: ZodType<Value>): Map<string, Value>;
  /** Changes made without an `await` between them are written as one transaction. */
  writeChanges(changes: RecordChange[]): void;
  /** Resolves once every earlier change is durable. */
  flushChanges(): Promise<void>;
}

export async function openDatabase(
  keyValueStore: KeyValueStore,
  migrations: Migration[] = MIGRATIONS,
): Promise<Database> {
  const { shards, recoveredTransaction, corruptValueCount } = await loadShards(keyValueStore);
  const writeQueue = createWriteQueue(keyValueStore, shards, recoveredTransaction);
  let quarantinedCount = [...shards.keys()].filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX)).length;
  const statusStore = createStore<DatabaseStatus>(() => ({
    hasWriteFailed: false,
    unreadableCount: corruptValueCount + quarantinedCount,
  }));

  async function flushChanges(): Promise<void> {
    try {
      await writeQueue.flushChanges();
      statusStore.setState({ hasWriteFailed: false });
    } catch (cause) {
      statusStore.setState({ hasWriteFailed: true });
      throw new AppError("storage.errors.writeFailed", "Writing to keyValueStore failed", { cause });
    }
  }

  function writeChanges(changes: RecordChange[]): void {
    writeQueue.enqueueChanges(changes);
    // statusStore reports the failure.
    flushChanges().catch(noop);
  }

  function quarantineRecord(shardKey: string, recordId: string, record: unknown): void {
    writeChanges([
      [`${QUARANTINE_KEY_PREFIX}${quarantinedCount}`, recordId, { shardKey, record }],
      [shardKey, recordId, null],
    ]);
    quarantinedCount++;
    statusStore.setState({ unreadableCount: corruptValueCount + quarantinedCount });
  }

  // Migrating a copy keeps migrated records out of the recovered transaction, which predates them.
  const migratedShards = new Map([...shards].map(([key, shard]) => [key, { ...shard }]));
  writeChanges(migrateShards(migratedShards, migrations));

  function loadRecords<Value>(shardKeyPrefix: string, schema: ZodType<Value>): Map<string, Value> {
    const records = new Map<string, Value>();
    for (const [shardKey, shard] of [...migratedShards].filter(([key]) => key.startsWith(shardKeyPrefix))) {
      for (const [recordId, record] of Object.entries(shard)) {
        const result = schema.safeParse(record);
        if (result.success) {
          records.set(recordId, result.data);
        } else {
          quarantineRecord(shardKey, recordId, record);
        }
      }
    }
    return records;
  }

  return { statusStore, loadRecords, writeChanges, flushChanges };
}
