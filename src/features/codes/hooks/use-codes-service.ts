import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { CodesService } from '../services/codes-service';

export const CodesContext = createContext<CodesService | null>(null);

export function useCodesService(): CodesService {
  return useRequiredContext(CodesContext, 'CodesContext');
}
