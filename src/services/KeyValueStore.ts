export interface KeyValueStore {
  listKeys(): Promise<string[]>
  /** One value per key, in order; null for a key that is not stored. */
  readValues(keys: string[]): Promise<(string | null)[]>
  writeValue(key: string, value: string): Promise<void>
  removeValues(keys: string[]): Promise<void>
}
