import { ValidationError } from 'yup';

import { runInBatches, type BatchOptions } from '../../../lib/async';
import type { Dataset, StorageDefinition } from '../../../storage';
import { InvalidBackupError, type RowDefect, type RowProblem } from '../domain/backup-file';
import { VALIDATION_OPTIONS, createEntryValidator } from './entry-validator';

interface ValidationOptions extends BatchOptions {
  /** The row is left out of the result, unless this throws. */
  onProblem(problem: RowProblem): void;
}

type Row = Record<string, unknown>;
type IdsByCollection = Map<string, Set<unknown>>;

function findSchemaDefect({ schema }: StorageDefinition, row: Row): RowDefect | null {
  try {
    schema.validateSync(row, VALIDATION_OPTIONS);
    return null;
  } catch (error) {
    const field = error instanceof ValidationError ? error.path : undefined;
    return field ? { cause: 'invalidField', field } : { cause: 'invalidRow' };
  }
}

function findDanglingReference(
  { foreignKeys }: StorageDefinition,
  row: Row,
  idsByCollection: IdsByCollection,
): RowDefect | null {
  const danglingKey = foreignKeys?.find(
    ({ field, collectionName }) => !idsByCollection.get(collectionName)?.has(row[field]),
  );
  return danglingKey ? { cause: 'danglingReference', field: danglingKey.field } : null;
}

/** Returns the valid `rows`, and adds their ids to `idsByCollection`. */
async function validateRows(
  definition: StorageDefinition,
  rows: Row[],
  idsByCollection: IdsByCollection,
  { onProblem, onProgress }: ValidationOptions,
): Promise<Row[]> {
  const validRows: Row[] = [];
  const ids = new Set<unknown>();
  idsByCollection.set(definition.name, ids);
  const isValidEntry = definition.kind === 'log' ? createEntryValidator(definition.schema) : null;

  /** A document is one row, so a second one duplicates the first. A log entry may have no id. */
  function registerId(row: Row): RowDefect | null {
    const id = definition.kind === 'document' ? definition.name : row.id;
    if (id !== undefined && ids.has(id)) {
      return { cause: 'duplicateId' };
    }
    ids.add(id);
    return null;
  }

  function validateRow(row: Row, index: number): void {
    const schemaDefect = isValidEntry?.(row) ? null : findSchemaDefect(definition, row);
    const defect =
      schemaDefect ?? findDanglingReference(definition, row, idsByCollection) ?? registerId(row);
    if (defect === null) {
      validRows.push(row);
    } else {
      onProblem({ ...defect, collection: definition.name, rowNumber: index + 1 });
    }
  }

  await runInBatches(rows, validateRow, { onProgress });
  return validRows;
}

function checkCollectionNames(dataset: Dataset, definitions: readonly StorageDefinition[]): void {
  const names = definitions.map(({ name }) => name);
  const missingName = names.find((name) => !Object.hasOwn(dataset, name));
  if (missingName !== undefined) {
    throw new InvalidBackupError({ cause: 'missingCollection', collection: missingName });
  }
  const unknownName = Object.keys(dataset).find((name) => !names.includes(name));
  if (unknownName !== undefined) {
    throw new InvalidBackupError({ cause: 'unknownCollection', collection: unknownName });
  }
}

/**
 * Returns the valid rows of `dataset`, checked in batches. A collection must precede, in
 * `definitions`, those that reference it.
 */
export async function validateDataset(
  dataset: Dataset,
  definitions: readonly StorageDefinition[],
  { onProblem, onProgress }: ValidationOptions,
): Promise<Dataset> {
  checkCollectionNames(dataset, definitions);

  const totalRowCount = Object.values(dataset).reduce((count, rows) => count + rows.length, 0);
  const validDataset: Dataset = {};
  const idsByCollection: IdsByCollection = new Map();
  let checkedRowCount = 0;
  for (const definition of definitions) {
    const rows = dataset[definition.name] as Row[];
    validDataset[definition.name] = await validateRows(definition, rows, idsByCollection, {
      onProblem,
      onProgress: (fraction) =>
        onProgress?.((checkedRowCount + fraction * rows.length) / Math.max(totalRowCount, 1)),
    });
    checkedRowCount += rows.length;
  }
  return validDataset;
}
