import { FileSystemError, type FileErrorCode } from '../../src/ports/file-system';

/** Counts the mutating calls of a file system (create, write, close, rename, delete) and fails one. */
export function createWriteFaultInjector() {
  let writeCount = 0;
  let fault: { writeIndex: number; code: FileErrorCode } | null = null;
  return {
    getWriteCount: () => writeCount,
    /** Restarts the count, and fails the call with the zero-based `writeIndex`. */
    failWrite(writeIndex: number, code: FileErrorCode = 'diskFull') {
      writeCount = 0;
      fault = { writeIndex, code };
    },
    recordWrite(path: string) {
      writeCount += 1;
      if (fault?.writeIndex === writeCount - 1) {
        throw new FileSystemError(fault.code, path);
      }
    },
  };
}
