import type { IconComponent } from '../primitives/icon';
import { useShowToast, useTrySave } from './toast';

interface UndoableSave {
  message: string;
  icon?: IconComponent;
  /** Writes the change, and returns a function that undoes it. */
  writeChanges: () => () => unknown;
}

/** Like `useTrySave`, and follows a successful write with a toast that offers Undo. */
export function useUndoableSave(): (save: UndoableSave) => boolean {
  const showToast = useShowToast();
  const trySave = useTrySave();
  return ({ writeChanges, ...toast }) =>
    trySave(() => showToast({ ...toast, onUndo: writeChanges() }));
}
