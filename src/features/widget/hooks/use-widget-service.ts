import { createContext } from 'react';

import type { WidgetService } from '../services/widget-service';

export const WidgetContext = createContext<WidgetService | null>(null);
