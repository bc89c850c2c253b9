import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { DiagnosticsService } from '../services/diagnostics-service';

export const DiagnosticsContext = createContext<DiagnosticsService | null>(null);

export function useDiagnosticsService(): DiagnosticsService {
  return useRequiredContext(DiagnosticsContext, 'DiagnosticsContext');
}
