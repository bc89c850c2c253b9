import type { Lazy, Schema } from 'yup';

import type { LocalDate } from '../lib/calendar';

export interface StoredRecord {
  id: string;
}

export interface LogEntry {
  date: LocalDate;
}

/** Deleting a record of `collectionName` deletes the rows whose `field` holds its id. */
export interface ForeignKey {
  field: string;
  collectionName: string;
}

interface BaseDefinition<Row> {
  /** Part of storage keys and backup files, so a rename needs a migration. */
  name: string;
  /** Validates restored rows. Stored rows are trusted, which keeps yup off the startup path. */
  schema: Schema<Row> | Lazy<Row>;
  /** Data that is not backed up belongs to the device and survives a restore unchanged. */
  isBackedUp: boolean;
  /** For device data about the backed-up rows: a restore empties it, and its undo returns it. */
  isResetByRestore?: boolean;
  foreignKeys?: readonly ForeignKey[];
}

/** Stored as one key per record. */
export interface CollectionDefinition<Row extends StoredRecord> extends BaseDefinition<Row> {
  kind: 'collection';
}

/** Stored as one key per day. */
export interface LogDefinition<Row extends LogEntry> extends BaseDefinition<Row> {
  kind: 'log';
  /** Backups validate an entry field by field, so no rule may read more than one field. */
  schema: Schema<Row> & { fields: object };
}

/** Stored as a single key. */
export interface DocumentDefinition<Row extends object> extends BaseDefinition<Row> {
  kind: 'document';
}

export type StorageDefinition =
  CollectionDefinition<StoredRecord> | LogDefinition<LogEntry> | DocumentDefinition<object>;

/** Rows by definition name. A document contributes one row, or none when it was never written. */
export type Dataset = Record<string, object[]>;
