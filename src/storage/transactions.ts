import { notifyDistinctListeners } from '../lib/events';
import type { KeyValueStore } from '../ports/key-value-store';
import { commitWrites, replayJournal } from './journal';
import type { JsonReader } from './quarantine';
import type { Table } from './table';
import { StorageWriteError } from './write-error';

export interface TransactionManager {
  runTransaction<Result>(applyChanges: () => Result): Result;
  /** Joins the open transaction, or commits at once. An undefined `value` deletes the row. */
  writeValue(table: Table, rowKey: string, value: object | undefined): void;
}

export function createTransactionManager(
  store: KeyValueStore,
  reader: JsonReader,
): TransactionManager {
  let changedTables: Set<Table> | null = null;

  function commitTables(tables: Set<Table>): void {
    const writes = [...tables].flatMap((table) => table.takeStagedWrites());
    try {
      // An earlier commit may have stopped after writing its journal.
      replayJournal(store, reader);
      commitWrites(store, writes);
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  function runTransaction<Result>(applyChanges: () => Result): Result {
    if (changedTables !== null) {
      return applyChanges();
    }
    const tables = new Set<Table>();
    changedTables = tables;
    let result: Result;
    try {
      result = applyChanges();
      if (tables.size > 0) {
        commitTables(tables);
      }
    } catch (error) {
      tables.forEach((table) => table.clearCache());
      throw error;
    } finally {
      changedTables = null;
    }
    notifyDistinctListeners(tables);
    return result;
  }

  return {
    runTransaction,
    writeValue(table, rowKey, value) {
      runTransaction(() => {
        changedTables?.add(table);
        table.stageValue(rowKey, value);
      });
    },
  };
}
