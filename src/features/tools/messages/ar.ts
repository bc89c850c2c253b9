import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  money: 'المال',
  everyday: 'الحياة اليومية',
  codes: 'الرموز',
  phone: 'الهاتف',
};
