import type { TintName } from '../../../ui';
import type { Category } from '../domain/scan-result';

export const TINT_BY_CATEGORY: Record<Category, TintName> = {
  junk: 'cleaner',
  duplicates: 'water',
  large: 'metals',
};
