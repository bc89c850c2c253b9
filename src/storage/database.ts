import type { ObservableValue } from '../lib/events';
import type { Clock } from '../ports/clock';
import type { IdGenerator } from '../ports/id-generator';
import type { KeyValueStore } from '../ports/key-value-store';
import {
  createCollection,
  createDocument,
  createLog,
  type Collection,
  type Log,
  type StoredDocument,
} from './accessors';
import { deleteWithCascade, restoreRows } from './cascade';
import type {
  CollectionDefinition,
  Dataset,
  DocumentDefinition,
  LogDefinition,
  LogEntry,
  StorageDefinition,
  StoredRecord,
} from './definitions';
import {
  createGeneration,
  deleteUnreferencedGenerations,
  getGenerationSchemaVersion,
  getKeyPrefix,
  getRetainedPrevious,
  readGeneration,
  readPointer,
  writeGeneration,
  writePointer,
  type GenerationPointer,
} from './generations';
import { replayJournal } from './journal';
import { getSchemaVersion, migrateDataset, type Migration } from './migrations';
import { createJsonReader, type JsonReader } from './quarantine';
import { createTable, type Table } from './table';
import { createTransactionManager } from './transactions';

export interface Database {
  getCollection<Row extends StoredRecord>(definition: CollectionDefinition<Row>): Collection<Row>;
  getLog<Row extends LogEntry>(definition: LogDefinition<Row>): Log<Row>;
  /** The document reads as `defaultValue` until it is written. */
  getDocument<Row extends object>(
    definition: DocumentDefinition<Row>,
    defaultValue: NoInfer<Row>,
  ): StoredDocument<Row>;
  /** The document reads as null until it is written, and writing null deletes it. */
  getOptionalDocument<Row extends object>(
    definition: DocumentDefinition<Row>,
  ): StoredDocument<Row | null>;
  /**
   * Commits every write of the synchronous `applyChanges` atomically, or none if it throws. Reads
   * inside it see its writes, and a nested call joins it.
   */
  runTransaction<Result>(applyChanges: () => Result): Result;
  /** Undoes `Collection.deleteRecord`. */
  restoreRows(deletedRows: Dataset): void;
  /** How many unreadable values have been moved aside. */
  quarantinedCount: ObservableValue<number>;
}

export interface DatabaseOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
  idGenerator: IdGenerator;
  definitions: readonly StorageDefinition[];
  migrations: readonly Migration[];
}

const VALUE_CHECKS: Record<StorageDefinition['kind'], (value: object) => boolean> = {
  collection: (value) => 'id' in value,
  log: Array.isArray,
  document: (value) => !Array.isArray(value),
};

/** Returns the pointer to a generation in the current schema, migrating when there is none. */
function preparePointer(options: DatabaseOptions, reader: JsonReader): GenerationPointer {
  const { keyValueStore: store, clock, idGenerator, definitions, migrations } = options;
  const schemaVersion = getSchemaVersion(migrations);
  const pointer = readPointer(store, reader);
  if (pointer === null) {
    return { current: createGeneration(schemaVersion, idGenerator.createId()), previous: null };
  }
  const storedVersion = getGenerationSchemaVersion(pointer.current);
  if (storedVersion === schemaVersion) {
    return { ...pointer, previous: getRetainedPrevious(pointer, clock.getNowMs()) };
  }
  const storedDataset = readGeneration(store, reader, pointer.current);
  const dataset = migrateDataset(storedDataset, storedVersion, migrations);
  const current = createGeneration(schemaVersion, idGenerator.createId());
  writeGeneration(store, current, definitions, dataset);
  return {
    current,
    previous: { ...pointer.current, replacedAtMs: clock.getNowMs(), cause: 'migration' },
  };
}

/** Open once per process. Throws `NewerSchemaError` for data written by a later release. */
export function openDatabase(options: DatabaseOptions): Database {
  const { keyValueStore: store, idGenerator, definitions } = options;
  const reader = createJsonReader(store, idGenerator);
  replayJournal(store, reader);
  const pointer = preparePointer(options, reader);
  writePointer(store, pointer);
  deleteUnreferencedGenerations(store, pointer);

  const transactions = createTransactionManager(store, reader);
  const tables = new Map<string, Table>();
  for (const { name, kind } of definitions) {
    tables.set(
      name,
      createTable({
        store,
        reader,
        getKeyPrefix: () => getKeyPrefix(pointer.current, name),
        isValidValue: VALUE_CHECKS[kind],
      }),
    );
  }

  function getTable(name: string): Table {
    const table = tables.get(name);
    if (table === undefined) {
      throw new Error(`definitions passed to openDatabase must include "${name}"`);
    }
    return table;
  }

  const cascadeContext = { definitions, getTable, transactions };
  return {
    getCollection: ({ name }) =>
      createCollection(getTable(name), transactions, (id) =>
        deleteWithCascade(cascadeContext, name, id),
      ),
    getLog: ({ name }) => createLog(getTable(name), transactions),
    getDocument: ({ name }, defaultValue) =>
      createDocument(getTable(name), transactions, defaultValue),
    getOptionalDocument: <Row extends object>({ name }: DocumentDefinition<Row>) =>
      createDocument<Row | null>(getTable(name), transactions, null),
    runTransaction: transactions.runTransaction,
    restoreRows: (deletedRows) => restoreRows(cascadeContext, deletedRows),
    quarantinedCount: reader.quarantinedCount,
  };
}
