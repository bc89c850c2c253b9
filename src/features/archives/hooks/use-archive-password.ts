import { useState } from 'react';

import { hasFailureCode } from '../domain/archive-error';
import type { ArchiveEntry } from '../domain/archive-listing';
import type { OpenedArchive } from '../services/engine/types';

/** Resolves with `wrongPassword` when decryption showed that the header check was mistaken. */
export type ProtectedAction = (password: string | undefined) => Promise<'wrongPassword' | void>;

interface PasswordRequest {
  entries: ArchiveEntry[];
  runAction: ProtectedAction;
  isRetry: boolean;
}

/** Asks for the password until it fits, and keeps it in memory while the viewer is open. */
export function useArchivePassword(archive: OpenedArchive) {
  const [password, setPassword] = useState<string>();
  const [request, setRequest] = useState<PasswordRequest | null>(null);

  function isAccepted(entries: ArchiveEntry[], candidate: string | undefined) {
    return archive.verifyPassword(entries, { password: candidate }).then(
      () => true,
      // The action meets any other failure again, and reports it.
      (error: unknown) => !hasFailureCode(error, 'passwordRequired', 'wrongPassword'),
    );
  }

  function askAgain(failedRequest: PasswordRequest) {
    setRequest({ ...failedRequest, isRetry: true });
  }

  async function runRequest(acceptedRequest: PasswordRequest, candidate: string | undefined) {
    setRequest(null);
    setPassword(candidate);
    if ((await acceptedRequest.runAction(candidate)) === 'wrongPassword') {
      setPassword(undefined);
      askAgain(acceptedRequest);
    }
  }

  return {
    isUnlocked: password !== undefined,
    /** Null unless the password sheet is open. */
    request,
    async runWithPassword(entries: ArchiveEntry[], runAction: ProtectedAction) {
      const newRequest = { entries, runAction, isRetry: false };
      if (await isAccepted(entries, password)) {
        await runRequest(newRequest, password);
      } else {
        setRequest(newRequest);
      }
    },
    async submitPassword(candidate: string) {
      if (request === null) {
        return;
      }
      if (await isAccepted(request.entries, candidate)) {
        await runRequest(request, candidate);
      } else {
        askAgain(request);
      }
    },
    cancelRequest: () => setRequest(null),
  };
}
