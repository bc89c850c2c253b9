import { createContext } from 'react';

import { useObservableValue, useRequiredContext } from '../../../ui/hooks';
import type { Preferences } from '../domain/preferences';
import type { PreferencesService } from '../services/preferences-service';

export const PreferencesContext = createContext<PreferencesService | null>(null);

export function usePreferencesService(): PreferencesService {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

export function usePreferences(): Preferences {
  return useObservableValue(usePreferencesService());
}
