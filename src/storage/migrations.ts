import type { Dataset } from './definitions';

export type Migration = (dataset: Dataset) => Dataset;

/**
 * The migration at index `i` converts schema version `i + 1` to `i + 2`. Stored data and backups
 * share this list. Append to it; never change an entry that has been released.
 */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion must be at most ${supportedVersion}, received ${schemaVersion}`);
    this.name = 'NewerSchemaError';
  }
}

export function getSchemaVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function migrateDataset(
  dataset: Dataset,
  schemaVersion: number,
  migrations: readonly Migration[],
): Dataset {
  if (schemaVersion > getSchemaVersion(migrations)) {
    throw new NewerSchemaError(schemaVersion, getSchemaVersion(migrations));
  }
  let migratedDataset = dataset;
  for (const migrate of migrations.slice(schemaVersion - 1)) {
    migratedDataset = migrate(migratedDataset);
  }
  return migratedDataset;
}
