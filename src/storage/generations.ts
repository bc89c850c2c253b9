import { MS_PER_DAY } from '../lib/calendar';
import type { KeyValueStore } from '../ports/key-value-store';
import type { Dataset, LogEntry, StorageDefinition, StoredRecord } from './definitions';
import type { JsonReader } from './quarantine';

const POINTER_KEY = 'generation';
const DATA_PREFIX = 'data/';
const PREVIOUS_GENERATION_RETENTION_MS = 7 * MS_PER_DAY;

export const DOCUMENT_ROW_KEY = 'value';

/** One complete copy of the data, stored under `data/<id>/<definition name>/<row key>`. */
export interface Generation {
  /** `<schemaVersion>.<uuid>`, so that the keys alone identify their format. */
  id: string;
}

export interface GenerationPointer {
  current: Generation;
  /** The generation that a restore or migration replaced. */
  previous: (Generation & { replacedAtMs: number; cause: 'restore' | 'migration' }) | null;
}

export function createGeneration(schemaVersion: number, uuid: string): Generation {
  return { id: `${schemaVersion}.${uuid}` };
}

export function getGenerationSchemaVersion(generation: Generation): number {
  return Number.parseInt(generation.id, 10);
}

export function getKeyPrefix(generation: Generation, definitionName: string): string {
  return `${DATA_PREFIX}${generation.id}/${definitionName}/`;
}

function listDataKeys(store: KeyValueStore): string[] {
  return store.listKeys().filter((key) => key.startsWith(DATA_PREFIX));
}

function getGenerationId(dataKey: string): string {
  return dataKey.slice(DATA_PREFIX.length, dataKey.indexOf('/', DATA_PREFIX.length));
}

/** Adopts the generation with the most keys, so that losing the pointer does not lose the data. */
function recoverPointer(store: KeyValueStore): GenerationPointer | null {
  const keyCounts = new Map<string, number>();
  for (const id of listDataKeys(store).map(getGenerationId)) {
    keyCounts.set(id, (keyCounts.get(id) ?? 0) + 1);
  }
  const [largest] = [...keyCounts].sort((first, second) => second[1] - first[1]);
  return largest === undefined ? null : { current: { id: largest[0] }, previous: null };
}

export function readPointer(store: KeyValueStore, reader: JsonReader): GenerationPointer | null {
  const pointer = reader.readJson(POINTER_KEY, (value) => 'current' in value);
  return (pointer as GenerationPointer | undefined) ?? recoverPointer(store);
}

export function writePointer(store: KeyValueStore, pointer: GenerationPointer): void {
  const text = JSON.stringify(pointer);
  // Skipping an unchanged pointer lets the app start on a full disk.
  if (store.getString(POINTER_KEY) !== text) {
    store.setString(POINTER_KEY, text);
  }
}

export function getRetainedPrevious(pointer: GenerationPointer, nowMs: number) {
  const { previous } = pointer;
  return previous && nowMs - previous.replacedAtMs <= PREVIOUS_GENERATION_RETENTION_MS
    ? previous
    : null;
}

export function deleteUnreferencedGenerations(
  store: KeyValueStore,
  pointer: GenerationPointer,
): void {
  const currentPrefix = `${DATA_PREFIX}${pointer.current.id}/`;
  for (const key of store.listKeys()) {
    const isOtherGeneration = !key.startsWith(currentPrefix) && key.startsWith(DATA_PREFIX);
    if (isOtherGeneration && getGenerationId(key) !== pointer.previous?.id) {
      store.removeKey(key);
    }
  }
}

/** Reads without definitions, because an older generation may hold names that no longer exist. */
export function readGeneration(
  store: KeyValueStore,
  reader: JsonReader,
  generation: Generation,
): Dataset {
  const dataset: Dataset = {};
  for (const key of listDataKeys(store).sort()) {
    const [, generationId, name = ''] = key.split('/');
    const value = generationId === generation.id ? reader.readJson(key) : undefined;
    if (value !== undefined) {
      (dataset[name] ??= []).push(...(Array.isArray(value) ? (value as object[]) : [value]));
    }
  }
  return dataset;
}

function groupRowsByKey(definition: StorageDefinition, rows: object[]): Map<string, object> {
  switch (definition.kind) {
    case 'collection':
      return new Map((rows as StoredRecord[]).map((record) => [record.id, record]));
    case 'document':
      return new Map(rows.map((row) => [DOCUMENT_ROW_KEY, row]));
    case 'log': {
      const entriesByDate = new Map<string, LogEntry[]>();
      for (const entry of rows as LogEntry[]) {
        const entries = entriesByDate.get(entry.date) ?? [];
        entries.push(entry);
        entriesByDate.set(entry.date, entries);
      }
      return entriesByDate;
    }
  }
}

export type KeyedValue = [key: string, value: object];

/** Once written, the keys stay invisible until `writePointer` names `generation`. */
export function listGenerationValues(
  generation: Generation,
  definitions: readonly StorageDefinition[],
  dataset: Dataset,
): KeyedValue[] {
  return definitions.flatMap((definition) => {
    const keyPrefix = getKeyPrefix(generation, definition.name);
    const valuesByRowKey = groupRowsByKey(definition, dataset[definition.name] ?? []);
    return [...valuesByRowKey].map(([rowKey, value]): KeyedValue => [keyPrefix + rowKey, value]);
  });
}
