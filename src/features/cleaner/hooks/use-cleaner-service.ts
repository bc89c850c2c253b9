import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { CleanerService } from '../services/cleaner-service';

export const CleanerContext = createContext<CleanerService | null>(null);

export function useCleanerService(): CleanerService {
  return useRequiredContext(CleanerContext, 'CleanerContext');
}
