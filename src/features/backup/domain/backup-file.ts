import { instantSchema } from '../../../lib/calendar/schemas.ts';

export const BACKUP_FORMAT = 'reminders-toolbox-backup';
/** The name of the JSON file inside a password-protected ZIP. */
export const ZIP_ENTRY_NAME = 'reminders-toolbox.json';
export const MAX_BACKUP_BYTES = 100_000_000;

export interface BackupFile {
  schemaVersion: number;
  createdAt: string;
  /** Rows by collection name. They are unvalidated in the result of `parseBackupFile`. */
  data: Record<string, object[]>;
}

export type RowDefect =
  | { cause: 'invalidField' | 'danglingReference'; field: string }
  | { cause: 'invalidRow' | 'duplicateId' };

/** `rowNumber` counts from 1 within its collection. */
export type RowProblem = RowDefect & { collection: string; rowNumber: number };

export type BackupProblem =
  | { cause: 'empty' | 'tooLarge' | 'notUtf8' | 'incomplete' | 'invalidJson' }
  | { cause: 'notBackup' | 'newerVersion' }
  | { cause: 'invalidEnvelope'; field: string }
  | { cause: 'passwordRequired' | 'wrongPassword' }
  | { cause: 'missingCollection' | 'unknownCollection'; collection: string }
  | RowProblem;

export class InvalidBackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`backup was refused: ${JSON.stringify(problem)}`);
    this.name = 'InvalidBackupError';
    this.problem = problem;
  }
}

export function serializeBackupFile(backup: BackupFile): Uint8Array {
  const bytes = new TextEncoder().encode(JSON.stringify({ format: BACKUP_FORMAT, ...backup }));
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError({ cause: 'tooLarge' });
  }
  return bytes;
}

/** The decoder drops a byte order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidBackupError({ cause: 'notUtf8' });
  }
}

function getSyntaxErrorCause(text: string) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return 'empty';
  }
  if (trimmedText.startsWith('{') && !trimmedText.endsWith('}')) {
    return 'incomplete';
  }
  return text.includes(BACKUP_FORMAT) ? 'invalidJson' : 'notBackup';
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError({ cause: getSyntaxErrorCause(text) });
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createEnvelopeError(field: string): InvalidBackupError {
  return new InvalidBackupError({ cause: 'invalidEnvelope', field });
}

/** Checks the envelope only, and throws `InvalidBackupError`. */
export function parseBackupFile(bytes: Uint8Array, supportedVersion: number): BackupFile {
  const file = parseJson(decodeText(bytes));
  if (!isObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError({ cause: 'notBackup' });
  }
  const { schemaVersion, createdAt, data } = file;
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw createEnvelopeError('schemaVersion');
  }
  if (schemaVersion > supportedVersion) {
    throw new InvalidBackupError({ cause: 'newerVersion' });
  }
  if (!instantSchema.isValidSync(createdAt, { strict: true })) {
    throw createEnvelopeError('createdAt');
  }
  if (!isObject(data)) {
    throw createEnvelopeError('data');
  }
  const nonArrayName = Object.keys(data).find((name) => !Array.isArray(data[name]));
  if (nonArrayName !== undefined) {
    throw createEnvelopeError(nonArrayName);
  }
  return { schemaVersion, createdAt, data: data as BackupFile['data'] };
}
