/** The value of one storage key: records by id. */
export type Shard = Record<string, unknown>;

/** Shards by storage key. */
export type ShardMap = Map<string, Shard>;

/** A null record is a deletion. */
export type RecordChange = [shardKey: string, recordId: string, record: unknown];

export const KEY_PREFIX = "db/";
export const SHARD_KEY_PREFIX = `${KEY_PREFIX}data/`;

/** FNV-1a. It is part of the storage format: changing it requires a migration. */
export function getShardIndex(recordId: string, shardCount: number): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < recordId.length; index++) {
    hash = Math.imul(hash ^ recordId.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0) % shardCount;
}

export function listShards(shards: ShardMap, keyPrefix: string): [shardKey: string, shard: Shard][] {
  return [...shards].filter(([shardKey]) => shardKey.startsWith(keyPrefix));
}

export function applyChanges(shards: ShardMap, changes: RecordChange[]): void {
  for (const [shardKey, recordId, record] of changes) {
    const shard = shards.get(shardKey) ?? {};
    if (record === null) {
      delete shard[recordId];
    } else {
      shard[recordId] = record;
    }
    shards.set(shardKey, shard);
  }
}

const MAX_ESCAPE_GROWTH = 1.25;

/** One non-ASCII character makes the engine hold the whole string as UTF-16, which slows the launch. */
export function serializeShard(shard: Shard | undefined): string {
  const json = JSON.stringify(shard);
  const asciiJson = json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  return asciiJson.length <= json.length * MAX_ESCAPE_GROWTH ? asciiJson : json;
}
