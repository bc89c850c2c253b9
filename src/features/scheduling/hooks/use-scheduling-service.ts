import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { SchedulingService } from '../services/scheduling-service';

export const SchedulingContext = createContext<SchedulingService | null>(null);

export function useSchedulingService(): SchedulingService {
  return useRequiredContext(SchedulingContext, 'SchedulingContext');
}
