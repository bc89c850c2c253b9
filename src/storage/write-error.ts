/** The key-value store refused a commit, as on a full disk. No stored value has changed. */
export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super(`keyValueStore refused a write: ${String(cause)}`, { cause });
    this.name = 'StorageWriteError';
  }
}
