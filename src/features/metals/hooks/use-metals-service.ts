import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { MetalsService } from '../services/metals-service';

export const MetalsContext = createContext<MetalsService | null>(null);

export function useMetalsService(): MetalsService {
  return useRequiredContext(MetalsContext, 'MetalsContext');
}
