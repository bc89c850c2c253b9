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

/** `rowNumber` counts from 1 within its collection. */
export interface RowLocation {
  collection: string;
  rowNumber: number;
}

export type RowProblem = RowLocation &
  (
    | { cause: 'invalidField'; field: string }
    | { cause: 'invalidRow' | 'duplicateId' }
    | { cause: 'danglingReference'; field: string }
  );

export type BackupProblem =
  | { cause: 'empty' | 'tooLarge' | 'notUtf8' | 'incomplete' | 'notBackup' | 'newerVersion' }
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

function parseJson(text: string): unknown {
  if (text.trim() === '') {
    throw new InvalidBackupError({ cause: 'empty' });
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError({
      cause: text.trimStart().startsWith('{') ? 'incomplete' : 'notBackup',
    });
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Checks the envelope only, and throws `InvalidBackupError`. */
export function parseBackupFile(bytes: Uint8Array, supportedVersion: number): BackupFile {
  const file = parseJson(decodeText(bytes));
  if (!isObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError({ cause: 'notBackup' });
  }
  const { schemaVersion, createdAt, data } = file;
  if (typeof schemaVersion === 'number' && schemaVersion > supportedVersion) {
    throw new InvalidBackupError({ cause: 'newerVersion' });
  }
  const hasVersion =
    typeof schemaVersion === 'number' && Number.isInteger(schemaVersion) && schemaVersion >= 1;
  const hasCreationTime = typeof createdAt === 'string' && !Number.isNaN(Date.parse(createdAt));
  if (
    !hasVersion ||
    !hasCreationTime ||
    !isObject(data) ||
    !Object.values(data).every(Array.isArray)
  ) {
    throw new InvalidBackupError({ cause: 'incomplete' });
  }
  return { schemaVersion, createdAt, data: data as BackupFile['data'] };
}
