import { ValidationError } from 'yup';

import { runInBatches, type BatchOptions } from '../../../lib/async';
import type { Dataset, StorageDefinition } from '../../../storage';
import { InvalidBackupError, type RowLocation, type RowProblem } from '../domain/backup-file';

const VALIDATION_OPTIONS = { strict: true };

interface ValidationOptions extends BatchOptions {
  /** The row is left out of the result, unless this throws. */
  onProblem(problem: RowProblem): void;
}

/** A document is one row, so a second one duplicates the first. A log entry need not have an id. */
function getRowId(definition: StorageDefinition, row: object): unknown {
  return definition.kind === 'document' ? definition.name : Reflect.get(row, 'id');
}

function findSchemaProblem(
  definition: StorageDefinition,
  row: object,
  location: RowLocation,
): RowProblem | null {
  try {
    definition.schema.validateSync(row, VALIDATION_OPTIONS);
    return null;
  } catch (error) {
    const field = error instanceof ValidationError ? error.path : undefined;
    return field
      ? { ...location, cause: 'invalidField', field }
      : { ...location, cause: 'invalidRow' };
  }
}

function findRowProblem(
  definition: StorageDefinition,
  row: object,
  location: RowLocation,
  idsByCollection: Map<string, Set<unknown>>,
): RowProblem | null {
  const schemaProblem = findSchemaProblem(definition, row, location);
  if (schemaProblem !== null) {
    return schemaProblem;
  }
  const id = getRowId(definition, row);
  if (id !== undefined && idsByCollection.get(definition.name)?.has(id)) {
    return { ...location, cause: 'duplicateId' };
  }
  const danglingKey = definition.foreignKeys?.find(
    ({ field, collectionName }) =>
      !idsByCollection.get(collectionName)?.has(Reflect.get(row, field)),
  );
  return danglingKey ? { ...location, cause: 'danglingReference', field: danglingKey.field } : null;
}

function checkCollectionNames(dataset: Dataset, names: string[]): void {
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
  const names = definitions.map(({ name }) => name);
  checkCollectionNames(dataset, names);

  const validDataset: Dataset = Object.fromEntries(names.map((name) => [name, []]));
  const idsByCollection = new Map(names.map((name) => [name, new Set<unknown>()]));
  const entries = definitions.flatMap((definition) =>
    (dataset[definition.name] ?? []).map((row, index) => ({
      definition,
      row,
      rowNumber: index + 1,
    })),
  );
  await runInBatches(
    entries,
    ({ definition, row, rowNumber }) => {
      const problem = findRowProblem(
        definition,
        row,
        { collection: definition.name, rowNumber },
        idsByCollection,
      );
      if (problem === null) {
        validDataset[definition.name]?.push(row);
        idsByCollection.get(definition.name)?.add(getRowId(definition, row));
      } else {
        onProblem(problem);
      }
    },
    { onProgress },
  );
  return validDataset;
}
