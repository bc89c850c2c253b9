import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { WidgetService } from '../services/widget-service';

export const WidgetContext = createContext<WidgetService | null>(null);

export function useWidgetService(): WidgetService {
  return useRequiredContext(WidgetContext, 'WidgetContext');
}
