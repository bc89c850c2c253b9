import { createContext } from 'react';

import type { ObservableValue } from '../../../lib/events';
import { useObservableValue, useRequiredContext } from '../../../ui/hooks';

export const QuarantineContext = createContext<ObservableValue<number> | null>(null);

export function useQuarantinedCount(): number {
  return useObservableValue(useRequiredContext(QuarantineContext, 'QuarantineContext'));
}
