import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { HabitsService } from '../services/habits-service';

export const HabitsContext = createContext<HabitsService | null>(null);

export function useHabitsService(): HabitsService {
  return useRequiredContext(HabitsContext, 'HabitsContext');
}
