import { AppError } from "@/models/app-error";
import { applyChanges, type RecordChange, SHARD_KEY_PREFIX, type ShardMap } from "./shards";

export type Migration = (shards: ShardMap) => RecordChange[];

/** The entry at index n upgrades format version n + 1 to n + 2. */
export const MIGRATIONS: Migration[] = [];

const FORMAT_KEY = `${SHARD_KEY_PREFIX}format`;

/** Upgrades `shards` in place. Returns the changes, the new version among them, to write as one transaction. */
export function migrateShards(shards: ShardMap, migrations: Migration[]): RecordChange[] {
  const currentVersion = migrations.length + 1;
  const storedVersion = shards.get(FORMAT_KEY)?.version;
  if (storedVersion === currentVersion) {
    return [];
  }
  const startVersion = Number(storedVersion ?? 1);
  if (startVersion > currentVersion) {
    throw new AppError("storage.errors.newerFormat", `Stored format version ${startVersion} exceeds ${currentVersion}`);
  }
  const changes = migrations.slice(startVersion - 1).flatMap((migrate) => {
    const migrationChanges = migrate(shards);
    applyChanges(shards, migrationChanges);
    return migrationChanges;
  });
  return [...changes, [FORMAT_KEY, "version", currentVersion]];
}
