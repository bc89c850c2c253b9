import type { Clock } from '../ports/clock';
import type { IdGenerator } from '../ports/id-generator';
import type { KeyValueStore } from '../ports/key-value-store';
import { runInBatches, type BatchOptions } from '../lib/async';
import type { Dataset, StorageDefinition } from './definitions';
import {
  createGeneration,
  deleteUnreferencedGenerations,
  getGenerationSchemaVersion,
  getKeyPrefix,
  getRetainedPrevious,
  listGenerationValues,
  readGeneration,
  readPointer,
  writePointer,
  type Generation,
  type GenerationPointer,
  type KeyedValue,
} from './generations';
import { replayJournal } from './journal';
import { getSchemaVersion, migrateDataset, type Migration } from './migrations';
import type { JsonReader } from './quarantine';

export interface DatabaseOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
  idGenerator: IdGenerator;
  definitions: readonly StorageDefinition[];
  migrations: readonly Migration[];
}

function survivesRestore({ isBackedUp, isResetByRestore }: StorageDefinition): boolean {
  return !isBackedUp && !isResetByRestore;
}

/** Owns the pointer to the current generation. Migrates at creation when that one is outdated. */
export function createGenerationManager(
  options: DatabaseOptions,
  reader: JsonReader,
  onSwitch: () => void,
) {
  const { keyValueStore: store, clock, idGenerator, definitions, migrations } = options;
  const schemaVersion = getSchemaVersion(migrations);
  const createEmptyGeneration = () => createGeneration(schemaVersion, idGenerator.createId());
  const writeValue = ([key, value]: KeyedValue) => store.setString(key, JSON.stringify(value));

  function loadPointer(): GenerationPointer {
    const stored = readPointer(store, reader) ?? {
      current: createEmptyGeneration(),
      previous: null,
    };
    const storedVersion = getGenerationSchemaVersion(stored.current);
    if (storedVersion === schemaVersion) {
      return { ...stored, previous: getRetainedPrevious(stored, clock.getNowMs()) };
    }
    const dataset = migrateDataset(
      readGeneration(store, reader, stored.current),
      storedVersion,
      migrations,
    );
    const current = createEmptyGeneration();
    listGenerationValues(current, definitions, dataset).forEach(writeValue);
    return {
      current,
      previous: { ...stored.current, replacedAtMs: clock.getNowMs(), cause: 'migration' },
    };
  }

  replayJournal(store, reader);
  let pointer = loadPointer();
  writePointer(store, pointer);
  deleteUnreferencedGenerations(store, pointer);

  /** Makes the keys of `target` that survive a restore equal to the current ones. */
  function copyDeviceData(target: Generation): void {
    const keys = store.listKeys();
    for (const { name } of definitions.filter(survivesRestore)) {
      const sourcePrefix = getKeyPrefix(pointer.current, name);
      const targetPrefix = getKeyPrefix(target, name);
      keys.filter((key) => key.startsWith(targetPrefix)).forEach((key) => store.removeKey(key));
      for (const key of keys.filter((candidate) => candidate.startsWith(sourcePrefix))) {
        store.setString(targetPrefix + key.slice(sourcePrefix.length), store.getString(key) ?? '');
      }
    }
  }

  function switchGeneration(newPointer: GenerationPointer): void {
    replayJournal(store, reader);
    copyDeviceData(newPointer.current);
    writePointer(store, newPointer);
    pointer = newPointer;
    onSwitch();
  }

  function getReplacedGeneration() {
    const previous = getRetainedPrevious(pointer, clock.getNowMs());
    return previous?.cause === 'restore' ? previous : null;
  }

  return {
    getKeyPrefix: (name: string) => getKeyPrefix(pointer.current, name),

    /**
     * Replaces all backed-up data with `dataset`, which must be valid and in the current schema.
     * Nothing changes until the last write, so a rejection or an interruption keeps the old data.
     */
    async replaceDataset(dataset: Dataset, batchOptions?: BatchOptions): Promise<void> {
      const current = createEmptyGeneration();
      const values = listGenerationValues(current, definitions, dataset);
      try {
        await runInBatches(values, writeValue, batchOptions);
        switchGeneration({
          current,
          previous: { ...pointer.current, replacedAtMs: clock.getNowMs(), cause: 'restore' },
        });
      } finally {
        // Frees the partial generation after a failure, and the earlier undo point after a success.
        deleteUnreferencedGenerations(store, pointer);
      }
    },

    /** Returns when the data was last replaced, or null when that can no longer be undone. */
    getReplacedAtMs: () => getReplacedGeneration()?.replacedAtMs ?? null,

    /** Returns to the data from before `replaceDataset`, discarding every change since. */
    undoReplacement(): void {
      const replaced = getReplacedGeneration();
      if (replaced !== null) {
        switchGeneration({ current: { id: replaced.id }, previous: null });
      }
    },
  };
}
