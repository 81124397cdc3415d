export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  readMany(keys: string[]): Promise<Map<string, string | null>>;
  /** Stores the value whole or not at all. */
  write(key: string, value: string): Promise<void>;
  /** May store some of the entries and then fail. */
  writeMany(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
