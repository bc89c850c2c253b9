import { createContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatter, Localizer } from '../../i18n';
import { useRequiredContext } from './use-required-context';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Re-renders when the language changes. */
export function useLocalizer(): Localizer {
  useTranslation();
  return useRequiredContext(LocalizerContext, 'LocalizerContext');
}

export function useFormatter(): Formatter {
  return useLocalizer().getFormatter();
}
