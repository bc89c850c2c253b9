import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../../ports/key-value-store';

export function createMmkvKeyValueStore(): KeyValueStore {
  // The default strategy discards the whole store when its checksum fails.
  const mmkv = createMMKV({ id: 'reminders-toolbox', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => void mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
