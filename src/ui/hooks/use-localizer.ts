import { createContext, useSyncExternalStore } from 'react';

import type { Formatter, Localizer } from '../../i18n';
import { useRequiredContext } from './use-required-context';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Re-renders when the language or the Hijri adjustment changes. */
export function useLocalizer(): Localizer {
  const localizer = useRequiredContext(LocalizerContext, 'LocalizerContext');
  useSyncExternalStore(localizer.subscribe, localizer.getFormatter);
  return localizer;
}

export function useFormatter(): Formatter {
  return useLocalizer().getFormatter();
}
