import { noop, sumBy } from "lodash-es";
import { compile, type ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/models/app-error";
import type { KeyValueStore } from "@/platform/key-value-store";
import { loadShards, moveCorruptValues } from "./load-shards";
import { migrateShards, type Migration, MIGRATIONS } from "./migrations";
import { listShards, type RecordChange, SHARD_KEY_PREFIX } from "./shards";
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

function createWriteError(cause: unknown): AppError {
  return new AppError("storage.errors.writeFailed", "Writing to keyValueStore failed", { cause });
}

export async function openDatabase(
  keyValueStore: KeyValueStore,
  migrations: Migration[] = MIGRATIONS,
): Promise<Database> {
  const loadedShards = await loadShards(keyValueStore);
  const { shards, recoveredTransaction, corruptEntries, movedValueCount } = loadedShards;
  // This throws for a newer format, so it precedes every write.
  const { migratedShards, migrationChanges } = migrateShards(shards, migrations);
  await moveCorruptValues(keyValueStore, loadedShards).catch((cause: unknown) => {
    throw createWriteError(cause);
  });

  const writeQueue = createWriteQueue(keyValueStore, shards, recoveredTransaction);
  const corruptValueCount = movedValueCount + corruptEntries.length;
  let quarantinedCount = sumBy(
    listShards(migratedShards, QUARANTINE_KEY_PREFIX),
    ([, shard]) => Object.keys(shard).length,
  );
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
      throw createWriteError(cause);
    }
  }

  function writeChanges(changes: RecordChange[]): void {
    writeQueue.enqueueChanges(changes);
    // statusStore reports the failure.
    flushChanges().catch(noop);
  }

  function quarantineRecord(shardKey: string, recordId: string, record: unknown): void {
    writeChanges([
      [shardKey.replace(SHARD_KEY_PREFIX, QUARANTINE_KEY_PREFIX), `${quarantinedCount}/${recordId}`, { record }],
      [shardKey, recordId, null],
    ]);
    quarantinedCount++;
    statusStore.setState({ unreadableCount: corruptValueCount + quarantinedCount });
  }

  function loadRecords<Value>(shardKeyPrefix: string, schema: ZodType<Value>): Map<string, Value> {
    const records = new Map<string, Value>();
    const compiledSchema = compile(schema);
    for (const [shardKey, shard] of listShards(migratedShards, shardKeyPrefix)) {
      for (const [recordId, record] of Object.entries(shard)) {
        const result = compiledSchema.safeParse(record);
        if (result.success) {
          records.set(recordId, result.data);
        } else {
          quarantineRecord(shardKey, recordId, record);
        }
      }
    }
    return records;
  }

  writeChanges(migrationChanges);
  return { statusStore, loadRecords, writeChanges, flushChanges };
}
