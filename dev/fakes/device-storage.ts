export const TABLE_NAMES = ["assets", "contents", "files", "keyValues", "secrets"] as const;

export interface DeviceTable<Value> {
  readAll(): Promise<Map<string, Value>>;
  listKeys(): Promise<string[]>;
  readValue(key: string): Promise<Value | undefined>;
  readValues(keys: readonly string[]): Promise<(Value | undefined)[]>;
  /** Atomic. An undefined value deletes its key. */
  writeValues(entries: readonly (readonly [string, Value | undefined])[]): Promise<void>;
}

/** Where the fakes keep what a real device would keep on disk. */
export interface DeviceStorage {
  openTable<Value>(name: (typeof TABLE_NAMES)[number]): DeviceTable<Value>;
}
