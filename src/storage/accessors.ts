import type { LocalDate } from '../lib/calendar';
import type { ObservableValue, Subscribable } from '../lib/events';
import type { Dataset, LogEntry, StoredRecord } from './definitions';
import { DOCUMENT_ROW_KEY } from './generations';
import type { Table } from './table';
import type { TransactionManager } from './transactions';

/** Listeners run after each commit that changes the data, which also changes the revision. */
export interface StorageAccessor extends Subscribable {
  getRevision(): number;
}

export interface Collection<Row extends StoredRecord> extends StorageAccessor {
  getRecord(id: string): Row | undefined;
  /** Returns the records in id order, as the same array until the collection changes. */
  listRecords(): readonly Row[];
  putRecord(record: Row): void;
  /** Cascades, and returns every deleted row for `Database.restoreRows`. */
  deleteRecord(id: string): Dataset;
}

export interface Log<Row extends LogEntry> extends StorageAccessor {
  getEntries(date: LocalDate): readonly Row[];
  /** Returns the dates that have entries, in ascending order, without reading the entries. */
  listDates(): readonly LocalDate[];
  setEntries(date: LocalDate, entries: readonly Row[]): void;
}

export interface StoredDocument<Value> extends StorageAccessor, ObservableValue<Value> {
  setValue(value: Value): void;
}

const NO_ENTRIES: readonly never[] = [];

export function createCollection<Row extends StoredRecord>(
  table: Table,
  transactions: TransactionManager,
  deleteRecord: (id: string) => Dataset,
): Collection<Row> {
  return {
    subscribe: table.subscribe,
    getRevision: table.getRevision,
    getRecord: (id) => table.getValue(id) as Row | undefined,
    listRecords: () => table.listValues() as readonly Row[],
    putRecord: (record) => transactions.writeValue(table, record.id, record),
    deleteRecord,
  };
}

export function createLog<Row extends LogEntry>(
  table: Table,
  transactions: TransactionManager,
): Log<Row> {
  return {
    subscribe: table.subscribe,
    getRevision: table.getRevision,
    getEntries: (date) => (table.getValue(date) as Row[] | undefined) ?? NO_ENTRIES,
    listDates: table.listRowKeys,
    setEntries: (date, entries) =>
      transactions.writeValue(table, date, entries.length === 0 ? undefined : entries),
  };
}

export function createDocument<Value extends object | null>(
  table: Table,
  transactions: TransactionManager,
  defaultValue: Value,
): StoredDocument<Value> {
  return {
    subscribe: table.subscribe,
    getRevision: table.getRevision,
    getValue: () => (table.getValue(DOCUMENT_ROW_KEY) as Value | undefined) ?? defaultValue,
    setValue: (value) => transactions.writeValue(table, DOCUMENT_ROW_KEY, value ?? undefined),
  };
}
