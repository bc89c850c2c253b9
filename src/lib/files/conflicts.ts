export interface FileVersion {
  sizeBytes: number;
  modifiedAtMs?: number;
}

export interface NameConflict {
  name: string;
  /** `mismatch` is a file against a directory or link, which is never overwritten. */
  kind: 'file' | 'directory' | 'mismatch';
  existing?: FileVersion;
  incoming?: FileVersion;
}

/** Overwriting a directory merges into it. `cancel` ends the whole operation. */
export type ConflictChoice = 'overwrite' | 'keepBoth' | 'skip' | 'cancel';

export type ConflictResolver = (conflict: NameConflict) => Promise<ConflictChoice>;

export interface ConflictAnswer {
  choice: ConflictChoice;
  appliesToAll: boolean;
}

/**
 * Returns a resolver for one operation. An answer applies only to later conflicts of its own kind,
 * so that merging all directories does not overwrite the files in them.
 */
export function createConflictResolver(
  askUser: (conflict: NameConflict) => Promise<ConflictAnswer>,
): ConflictResolver {
  const choiceByKind = new Map<NameConflict['kind'], ConflictChoice>();
  return async (conflict) => {
    const rememberedChoice = choiceByKind.get(conflict.kind);
    if (rememberedChoice !== undefined) {
      return rememberedChoice;
    }
    const { choice, appliesToAll } = await askUser(conflict);
    if (appliesToAll) {
      choiceByKind.set(conflict.kind, choice);
    }
    return choice;
  };
}
