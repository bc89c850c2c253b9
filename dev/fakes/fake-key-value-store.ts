export function createFakeKeyValueStore() {
  const values = new Map<string, string>();

  function countWrite(key: string): void {
    if (store.writeCount >= store.maxWriteCount) {
      throw new Error(`write to "${key}" exceeds maxWriteCount ${store.maxWriteCount}`);
    }
    store.writeCount += 1;
  }

  const store = {
    readCount: 0,
    writeCount: 0,
    /** Writes throw once `writeCount` reaches this value, like a killed process or a full disk. */
    maxWriteCount: Infinity,
    getString(key: string): string | undefined {
      store.readCount += 1;
      return values.get(key);
    },
    setString(key: string, value: string): void {
      countWrite(key);
      values.set(key, value);
    },
    removeKey(key: string): void {
      countWrite(key);
      values.delete(key);
    },
    listKeys: (): string[] => [...values.keys()],
  };
  return store;
}
