export type ArchiveFailure =
  | { code: 'notArchive' | 'tooManyEntries' | 'passwordRequired' | 'cancelled' }
  | {
      code: 'corrupt' | 'wrongPassword' | 'missingPart' | 'sourceChanged';
      /** The archive, part, entry or source file that failed. */
      fileName: string;
    }
  | { code: 'unsupported'; fileName: string; feature: string }
  | { code: 'notEnoughSpace'; requiredBytes: number; freeBytes: number };

/** An expected failure. Failures of the storage are `FileSystemError`s instead. */
export class ArchiveError extends Error {
  readonly failure: ArchiveFailure;

  constructor(failure: ArchiveFailure, options?: ErrorOptions) {
    super(`archive operation failed with ${JSON.stringify(failure)}`, options);
    this.name = 'ArchiveError';
    this.failure = failure;
  }
}

export function hasFailureCode(error: unknown, ...codes: ArchiveFailure['code'][]): boolean {
  return error instanceof ArchiveError && codes.includes(error.failure.code);
}
