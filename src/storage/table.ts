import { createEmitter, type Emitter } from '../lib/events';
import type { KeyValueStore } from '../ports/key-value-store';
import type { KeyWrite } from './journal';
import type { JsonReader } from './quarantine';

/** The parsed values under one key prefix, read on demand, with uncommitted writes on top. */
export interface Table extends Emitter {
  getValue(rowKey: string): object | undefined;
  /** Returns the row keys in ascending order, as the same array until the table changes. */
  listRowKeys(): readonly string[];
  /** Returns the values in row key order, as the same array until the table changes. */
  listValues(): readonly object[];
  getRevision(): number;
  /** An undefined `value` deletes the row. */
  stageValue(rowKey: string, value: object | undefined): void;
  takeStagedWrites(): KeyWrite[];
  /** Drops cached and staged values, so that the next read sees the store. */
  clearCache(): void;
}

interface TableOptions {
  store: KeyValueStore;
  reader: JsonReader;
  getKeyPrefix: () => string;
  isValidValue: (value: object) => boolean;
}

export function createTable({ store, reader, getKeyPrefix, isValidValue }: TableOptions): Table {
  const emitter = createEmitter();
  const cachedValues = new Map<string, object | undefined>();
  const stagedRowKeys = new Set<string>();
  let rowKeys: Set<string> | null = null;
  let sortedRowKeys: readonly string[] | null = null;
  let sortedValues: readonly object[] | null = null;
  let revision = 0;

  function getValue(rowKey: string): object | undefined {
    if (!cachedValues.has(rowKey)) {
      cachedValues.set(rowKey, reader.readJson(getKeyPrefix() + rowKey, isValidValue));
    }
    return cachedValues.get(rowKey);
  }

  function updateRowKey(rowKey: string): void {
    if (cachedValues.get(rowKey) === undefined) {
      rowKeys?.delete(rowKey);
    } else {
      rowKeys?.add(rowKey);
    }
  }

  function listRowKeys(): readonly string[] {
    if (rowKeys === null) {
      const keyPrefix = getKeyPrefix();
      const keys = store.listKeys().filter((key) => key.startsWith(keyPrefix));
      rowKeys = new Set(keys.map((key) => key.slice(keyPrefix.length)));
      stagedRowKeys.forEach(updateRowKey);
    }
    return (sortedRowKeys ??= [...rowKeys].sort());
  }

  function invalidateLists(): void {
    sortedRowKeys = null;
    sortedValues = null;
    revision += 1;
  }

  return {
    ...emitter,
    getValue,
    listRowKeys,
    listValues: () =>
      (sortedValues ??= listRowKeys()
        .map(getValue)
        .filter((value) => value !== undefined)),
    getRevision: () => revision,
    stageValue(rowKey, value) {
      // The read moves an unreadable value to quarantine before the write replaces it.
      getValue(rowKey);
      cachedValues.set(rowKey, value);
      stagedRowKeys.add(rowKey);
      updateRowKey(rowKey);
      invalidateLists();
    },
    takeStagedWrites() {
      const writes = [...stagedRowKeys].map((rowKey): KeyWrite => {
        const value = cachedValues.get(rowKey);
        return [getKeyPrefix() + rowKey, value === undefined ? null : JSON.stringify(value)];
      });
      stagedRowKeys.clear();
      return writes;
    },
    clearCache() {
      cachedValues.clear();
      stagedRowKeys.clear();
      rowKeys = null;
      invalidateLists();
    },
  };
}
