import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { ZakatService } from '../services/zakat-service';

export const ZakatContext = createContext<ZakatService | null>(null);

export function useZakatService(): ZakatService {
  return useRequiredContext(ZakatContext, 'ZakatContext');
}
