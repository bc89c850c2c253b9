import type { ArabicCatalog } from '../../../i18n';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  title: 'أسعار الذهب',
  refresh: 'تحديث الأسعار',
  updating: 'جارٍ تحديث الأسعار…',
  updated: 'آخر تحديث {{time}}',
  stale: 'غير محدّثة',
  failed: { title: 'تعذّر تحديث الأسعار', message: 'تحقّق من اتصالك.' },
  unavailable: {
    title: 'السعر غير متاح دون اتصال',
    message: 'اتصل بالإنترنت مرة واحدة، وسيبقى آخر سعر على هاتفك.',
  },
  perGramInQatar: 'جرام عيار {{karat}} في قطر',
  perGramOnDate: 'جرام عيار {{karat}} يوم {{date}}',
  karat: 'عيار {{karat}}',
  karats: 'العيار',
  change_zero: '{{change}} اليوم',
  change_one: '{{change}} خلال يوم',
  change_two: '{{change}} خلال يومين',
  change_few: '{{change}} خلال {{count}} أيام',
  change_many: '{{change}} خلال {{count}} يومًا',
  change_other: '{{change}} خلال {{count}} يوم',
  chartSummary: 'سعر الذهب منذ {{date}}: أدناه {{low}} وأعلاه {{high}} ريال للجرام',
  silver: 'جرام الفضة',
  nisabToday: 'النصاب بهذا السعر',
  nisab: { gold: 'نصاب الذهب', silver: 'نصاب الفضة' },
  nisabWeight: { gold: '{{grams}} جرامًا من عيار 24', silver: '{{grams}} جرامًا' },
  disclaimer: 'أسعار السوق العالمية، ولا تشمل المصنعية.',
  calculateZakat: 'احسب زكاتك',
  tile: {
    label: 'الذهب',
    unit: 'ر.ق/جم',
    unusedValue: 'سعر اليوم',
    unusedDetail: 'عيارات الذهب والفضة والنصاب',
  },
};
