import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  title: 'العملات',
  qar: 'ر.ق',
  refresh: 'تحديث الأسعار',
  updating: 'جارٍ تحديث الأسعار…',
  ratesAsOf: 'آخر تحديث {{time}}',
  stale: 'غير محدّثة',
  failed: { title: 'تعذّر تحديث الأسعار', message: 'تحقّق من اتصالك.' },
  neverFetched: {
    title: 'اتصل بالإنترنت مرة واحدة لتنزيل الأسعار',
    message: 'بعدها يعمل المحوّل دون اتصال.',
  },
  noRate: 'لا يتوفر سعر صرف {{code}} حاليًا',
  search: 'ابحث بالاسم أو الرمز',
  groups: { gulf: 'الخليج', common: 'الأكثر استخدامًا', other: 'عملات أخرى' },
  favorites: 'العملات المفضلة',
  editFavorites: 'تعديل المفضلة',
  disclaimer: 'أسعار السوق، دون هامش البنك أو رسومه.',
  tile: {
    label: 'العملات',
    perUnit: 'لكل {{name}}',
    unusedValue: 'حوّل',
    unusedDetail: 'أسعار الصرف اليومية',
  },
};
