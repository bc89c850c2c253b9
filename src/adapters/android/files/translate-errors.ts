import { FileSystemError, type FileErrorCode } from '../../../ports/file-system';

const NATIVE_ERROR_CODES: FileErrorCode[] = [
  'accessDenied',
  'alreadyExists',
  'crossVolume',
  'diskFull',
  'notEmpty',
  'notFound',
];

/** Turns a rejection of the native module into a `FileSystemError` for `path`. */
export async function translateErrors<Value>(path: string, call: Promise<Value>): Promise<Value> {
  try {
    return await call;
  } catch (cause) {
    const nativeCode = (cause as { code?: unknown } | null)?.code;
    const code = NATIVE_ERROR_CODES.find((candidate) => candidate === nativeCode) ?? 'unknown';
    throw new FileSystemError(code, path, { cause });
  }
}
