import { createMutableValue, type ObservableValue } from '../lib/events';
import type { IdGenerator } from '../ports/id-generator';
import type { KeyValueStore } from '../ports/key-value-store';

const QUARANTINE_PREFIX = 'quarantine/';

export interface JsonReader {
  /**
   * Returns the object or array stored at `key`. A value that is not JSON, or fails `isValid`,
   * moves to a quarantine key and reads as undefined.
   */
  readJson(key: string, isValid?: (value: object) => boolean): object | undefined;
  quarantinedCount: ObservableValue<number>;
}

function parseObject(text: string): object | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

export function createJsonReader(store: KeyValueStore, idGenerator: IdGenerator): JsonReader {
  const countQuarantinedKeys = () =>
    store.listKeys().filter((key) => key.startsWith(QUARANTINE_PREFIX)).length;
  const quarantinedCount = createMutableValue(countQuarantinedKeys());

  return {
    quarantinedCount,
    readJson(key, isValid = () => true) {
      const text = store.getString(key);
      if (text === undefined) {
        return undefined;
      }
      const value = parseObject(text);
      if (value !== undefined && isValid(value)) {
        return value;
      }
      store.setString(`${QUARANTINE_PREFIX}${idGenerator.createId()}/${key}`, text);
      store.removeKey(key);
      // Reads happen during React renders, where subscribers must not be notified.
      void Promise.resolve().then(() => quarantinedCount.setValue(countQuarantinedKeys()));
      return undefined;
    },
  };
}
