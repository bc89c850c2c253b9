import { useEffect, useRef, useState } from 'react';

import {
  createConflictResolver,
  type ConflictAnswer,
  type ConflictResolver,
  type NameConflict,
} from '../../lib/files';
import { ConflictDialog } from './conflict-dialog';

const CANCEL_ANSWER: ConflictAnswer = { choice: 'cancel', appliesToAll: false };

/**
 * Render `conflictDialog` in the screen, and call `createResolver` once per operation, because a
 * resolver remembers "apply to all". Unmounting answers an open dialog with `cancel`.
 */
export function useConflictDialog() {
  const [question, setQuestion] = useState<{ id: number; conflict: NameConflict } | null>(null);
  const questionCountRef = useRef(0);
  const resolveRef = useRef<((answer: ConflictAnswer) => void) | null>(null);
  useEffect(() => () => resolveRef.current?.(CANCEL_ANSWER), []);

  function askUser(conflict: NameConflict): Promise<ConflictAnswer> {
    questionCountRef.current += 1;
    setQuestion({ id: questionCountRef.current, conflict });
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function submitAnswer(answer: ConflictAnswer) {
    setQuestion(null);
    resolveRef.current?.(answer);
  }

  return {
    createResolver: (): ConflictResolver => createConflictResolver(askUser),
    conflictDialog: question && (
      <ConflictDialog key={question.id} conflict={question.conflict} onAnswer={submitAnswer} />
    ),
  };
}
