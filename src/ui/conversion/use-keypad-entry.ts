import { useState } from 'react';

import { parseDecimal } from '../../lib/numbers';
import { applyKeypadKey, type KeypadKey } from '../../lib/numbers/keypad-entry';

const INITIAL_ENTRY = '1';

/** The amount starts at 1, which the first key replaces. `amount` is null without a digit. */
export function useKeypadEntry() {
  const [typedEntry, setTypedEntry] = useState<string | null>(null);
  const entry = typedEntry ?? INITIAL_ENTRY;
  return {
    entry,
    amount: parseDecimal(entry),
    pressKey: (key: KeypadKey) => setTypedEntry((previous) => applyKeypadKey(previous ?? '', key)),
    resetEntry: () => setTypedEntry(null),
  };
}
