import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { RemindersService } from '../services/reminders-service';

export const RemindersContext = createContext<RemindersService | null>(null);

export function useRemindersService(): RemindersService {
  return useRequiredContext(RemindersContext, 'RemindersContext');
}
