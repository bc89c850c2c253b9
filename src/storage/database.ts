import { notifyDistinctListeners, type ObservableValue } from '../lib/events';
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
import { createGenerationManager, type DatabaseOptions } from './generation-manager';
import { getSchemaVersion, migrateDataset } from './migrations';
import { createJsonReader } from './quarantine';
import { createTable, type Table } from './table';
import { createTransactionManager } from './transactions';

type GenerationManager = ReturnType<typeof createGenerationManager>;

export interface Database extends Pick<
  GenerationManager,
  'replaceDataset' | 'getReplacedAtMs' | 'undoReplacement'
> {
  schemaVersion: number;
  backedUpDefinitions: readonly StorageDefinition[];
  /** Converts `dataset` from an earlier `schemaVersion` to the current one. */
  migrateDataset(dataset: Dataset, schemaVersion: number): Dataset;
  /** Returns every backed-up row, as one consistent snapshot. */
  exportDataset(): Dataset;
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

const VALUE_CHECKS: Record<StorageDefinition['kind'], (value: object) => boolean> = {
  collection: (value) => 'id' in value,
  log: Array.isArray,
  document: (value) => !Array.isArray(value),
};

/** Open once per process. Throws `NewerSchemaError` for data written by a later release. */
export function openDatabase(options: DatabaseOptions): Database {
  const { keyValueStore: store, idGenerator, definitions } = options;
  const reader = createJsonReader(store, idGenerator);
  const tables = new Map<string, Table>();
  const generations = createGenerationManager(options, reader, () => {
    tables.forEach((table) => table.clearCache());
    notifyDistinctListeners(tables.values());
  });
  const transactions = createTransactionManager(store, reader);
  for (const { name, kind } of definitions) {
    tables.set(
      name,
      createTable({
        store,
        reader,
        getKeyPrefix: () => generations.getKeyPrefix(name),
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
  const backedUpDefinitions = definitions.filter(({ isBackedUp }) => isBackedUp);
  return {
    schemaVersion: getSchemaVersion(options.migrations),
    backedUpDefinitions,
    migrateDataset: (dataset, version) => migrateDataset(dataset, version, options.migrations),
    replaceDataset: generations.replaceDataset,
    getReplacedAtMs: generations.getReplacedAtMs,
    undoReplacement: generations.undoReplacement,
    exportDataset: () =>
      Object.fromEntries(
        backedUpDefinitions.map(({ name }) => [name, getTable(name).listValues().flat()]),
      ),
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
