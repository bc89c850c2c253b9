import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { WaterService } from '../services/water-service';

export const WaterContext = createContext<WaterService | null>(null);

export function useWaterService(): WaterService {
  return useRequiredContext(WaterContext, 'WaterContext');
}
