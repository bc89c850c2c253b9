import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { UnitsService } from '../services/units-service';

export const UnitsContext = createContext<UnitsService | null>(null);

export function useUnitsService(): UnitsService {
  return useRequiredContext(UnitsContext, 'UnitsContext');
}
