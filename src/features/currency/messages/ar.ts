import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {};
