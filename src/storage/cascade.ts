import type { Dataset, LogEntry, StorageDefinition, StoredRecord } from './definitions';
import { DOCUMENT_ROW_KEY } from './generations';
import type { Table } from './table';
import type { TransactionManager } from './transactions';

export interface CascadeContext {
  definitions: readonly StorageDefinition[];
  getTable(name: string): Table;
  transactions: TransactionManager;
}

function deleteReferencingRows(
  context: CascadeContext,
  definition: StorageDefinition,
  isReferencing: (row: object) => boolean,
  deletedRows: Dataset,
): void {
  const table = context.getTable(definition.name);
  for (const rowKey of table.listRowKeys()) {
    const value = table.getValue(rowKey);
    if (Array.isArray(value) && value.some(isReferencing)) {
      (deletedRows[definition.name] ??= []).push(...value.filter(isReferencing));
      const remainingEntries = value.filter((entry) => !isReferencing(entry));
      const newValue = remainingEntries.length === 0 ? undefined : remainingEntries;
      context.transactions.writeValue(table, rowKey, newValue);
    } else if (value !== undefined && isReferencing(value)) {
      deleteRow(context, definition.name, rowKey, deletedRows);
    }
  }
}

function deleteRow(context: CascadeContext, name: string, rowKey: string, deletedRows: Dataset) {
  const table = context.getTable(name);
  const row = table.getValue(rowKey);
  if (row === undefined) {
    return;
  }
  (deletedRows[name] ??= []).push(row);
  context.transactions.writeValue(table, rowKey, undefined);
  for (const definition of context.definitions) {
    for (const { field, collectionName } of definition.foreignKeys ?? []) {
      if (collectionName === name) {
        const isReferencing = (child: object) => Reflect.get(child, field) === rowKey;
        deleteReferencingRows(context, definition, isReferencing, deletedRows);
      }
    }
  }
}

export function deleteWithCascade(context: CascadeContext, name: string, id: string): Dataset {
  const deletedRows: Dataset = {};
  context.transactions.runTransaction(() => deleteRow(context, name, id, deletedRows));
  return deletedRows;
}

export function restoreRows(context: CascadeContext, rows: Dataset): void {
  const { runTransaction, writeValue } = context.transactions;
  runTransaction(() => {
    for (const { kind, name } of context.definitions) {
      const table = context.getTable(name);
      for (const row of rows[name] ?? []) {
        if (kind === 'log') {
          const { date } = row as LogEntry;
          writeValue(table, date, [
            ...((table.getValue(date) as LogEntry[] | undefined) ?? []),
            row,
          ]);
        } else {
          writeValue(table, kind === 'document' ? DOCUMENT_ROW_KEY : (row as StoredRecord).id, row);
        }
      }
    }
  });
}
