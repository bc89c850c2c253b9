import type { KeyValueStore } from '../ports/key-value-store';
import type { JsonReader } from './quarantine';

const JOURNAL_KEY = 'journal';

/** A null value removes the key. */
export type KeyWrite = [key: string, value: string | null];

function applyWrites(store: KeyValueStore, writes: readonly KeyWrite[]): void {
  for (const [key, value] of writes) {
    if (value === null) {
      store.removeKey(key);
    } else {
      store.setString(key, value);
    }
  }
}

/** Completes a commit that was interrupted after it wrote the journal. */
export function replayJournal(store: KeyValueStore, reader: JsonReader): void {
  const writes = reader.readJson(JOURNAL_KEY, Array.isArray) as KeyWrite[] | undefined;
  if (writes !== undefined) {
    applyWrites(store, writes);
    store.removeKey(JOURNAL_KEY);
  }
}

/** Commits all of `writes`, or throws and commits none. The journal must be empty. */
export function commitWrites(store: KeyValueStore, writes: readonly KeyWrite[]): void {
  if (writes.length <= 1) {
    applyWrites(store, writes);
    return;
  }
  store.setString(JOURNAL_KEY, JSON.stringify(writes));
  try {
    applyWrites(store, writes);
    store.removeKey(JOURNAL_KEY);
  } catch {
    // Writing the journal was the commit; `replayJournal` applies the rest before the next write.
  }
}
