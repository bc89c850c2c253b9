export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Writing one key is atomic; writing several is not. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}
