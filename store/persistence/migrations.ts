import { AppError } from "@/models/app-error";
import { applyChanges, type RecordChange, SHARD_KEY_PREFIX, type ShardMap } from "./shards";

export type Migration = (shards: ShardMap) => RecordChange[];

/** The entry at index n upgrades format version n + 1 to n + 2. */
export const MIGRATIONS: Migration[] = [];

const FORMAT_KEY = `${SHARD_KEY_PREFIX}format`;

interface MigrationResult {
  migratedShards: ShardMap;
  /** To be written as one transaction. The new version is among them. */
  migrationChanges: RecordChange[];
}

/** Leaves `shards` unchanged, because a recovered transaction is written from it before the migration is. */
export function migrateShards(shards: ShardMap, migrations: Migration[]): MigrationResult {
  const currentVersion = migrations.length + 1;
  const storedVersion = shards.get(FORMAT_KEY)?.version;
  if (storedVersion === currentVersion) {
    return { migratedShards: shards, migrationChanges: [] };
  }
  const startVersion = Number(storedVersion ?? 1);
  if (startVersion > currentVersion) {
    throw new AppError("storage.errors.newerFormat", `Stored format version ${startVersion} exceeds ${currentVersion}`);
  }
  const migratedShards = new Map([...shards].map(([shardKey, shard]) => [shardKey, { ...shard }]));
  const recordChanges = migrations.slice(startVersion - 1).flatMap((migrate) => {
    const changes = migrate(migratedShards);
    applyChanges(migratedShards, changes);
    return changes;
  });
  return { migratedShards, migrationChanges: [...recordChanges, [FORMAT_KEY, "version", currentVersion]] };
}
