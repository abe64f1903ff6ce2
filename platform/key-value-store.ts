export type KeyValuePair = readonly [key: string, value: string];

/** A value must stay under 2 MB. A write is atomic for each key, not across keys. */
export interface KeyValueStore {
  listKeys(keyPrefix: string): Promise<string[]>;
  /** Omits the keys that have no value. */
  readEntries(keys: string[]): Promise<KeyValuePair[]>;
  writeEntries(entries: KeyValuePair[]): Promise<void>;
  deleteEntries(keys: string[]): Promise<void>;
}
