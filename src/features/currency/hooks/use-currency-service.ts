import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { CurrencyService } from '../services/currency-service';

export const CurrencyContext = createContext<CurrencyService | null>(null);

export function useCurrencyService(): CurrencyService {
  return useRequiredContext(CurrencyContext, 'CurrencyContext');
}
