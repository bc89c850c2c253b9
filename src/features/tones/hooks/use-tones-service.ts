import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { TonesService } from '../services/tones-service';

export const TonesContext = createContext<TonesService | null>(null);

export function useTonesService(): TonesService {
  return useRequiredContext(TonesContext, 'TonesContext');
}
