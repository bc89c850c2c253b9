import { createContext } from 'react';

import { useRequiredContext } from '../hooks';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_TINTS, LIGHT_TINTS } from './tints';

export type Theme = ReturnType<typeof createTheme>;

export function createTheme(scheme: 'light' | 'dark', direction: 'ltr' | 'rtl') {
  const isDark = scheme === 'dark';
  return {
    scheme,
    direction,
    isRtl: direction === 'rtl',
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    tints: isDark ? DARK_TINTS : LIGHT_TINTS,
    /** A `boxShadow` for floating elements. */
    shadow: isDark
      ? '0 6px 24px #00000088, 0 0 0 1px #FFFFFF12'
      : '0 6px 24px #3C1E1424, 0 1px 2px #3C1E1414',
  };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
