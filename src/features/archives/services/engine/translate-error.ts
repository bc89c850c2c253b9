import {
  ERR_ENCRYPTED,
  ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  ERR_INVALID_PASSWORD,
  ERR_UNSUPPORTED_ENCRYPTION,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { CodecError } from '../../../../lib/codecs';
import { FileSystemError } from '../../../../ports/file-system';
import { ArchiveError } from '../../domain/archive-error';

/** Returns `error` and its causes, outermost first. */
function listCauses(error: unknown): unknown[] {
  const cause = (error as Error | undefined)?.cause;
  return cause === undefined ? [error] : [error, ...listCauses(cause)];
}

export function hasErrorMessage(error: unknown, ...messages: string[]): boolean {
  return messages.includes((error as Error | undefined)?.message ?? '');
}

/** zip.js wraps the errors of the readers, writers and codecs that it is given. */
export function findOwnError(error: unknown, signal: AbortSignal | undefined): unknown {
  if (signal?.aborted) {
    return signal.reason;
  }
  return listCauses(error).find(
    (cause) => cause instanceof FileSystemError || cause instanceof ArchiveError,
  );
}

/** Returns the error to throw for a failure while reading the archive or entry `fileName`. */
export function translateReadError(
  error: unknown,
  { fileName, signal }: { fileName: string; signal?: AbortSignal },
): unknown {
  const ownError = findOwnError(error, signal);
  if (ownError !== undefined) {
    return ownError;
  }
  if (hasErrorMessage(error, ERR_ENCRYPTED)) {
    return new ArchiveError({ code: 'passwordRequired' });
  }
  if (hasErrorMessage(error, ERR_INVALID_PASSWORD)) {
    return new ArchiveError({ code: 'wrongPassword', fileName });
  }
  const feature = hasErrorMessage(
    error,
    ERR_UNSUPPORTED_ENCRYPTION,
    ERR_ENCRYPTED_CENTRAL_DIRECTORY,
  )
    ? 'PKWARE Strong Encryption'
    : listCauses(error).find((cause) => cause instanceof CodecError)?.unsupportedFeature;
  return new ArchiveError(
    feature ? { code: 'unsupported', fileName, feature } : { code: 'corrupt', fileName },
    { cause: error },
  );
}
